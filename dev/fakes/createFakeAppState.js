import createEmitter from "../../src/helpers/createEmitter.js";

const createFakeAppState = () => {
  const emitter = createEmitter();
  let currentState = "active";
  return {
    getState: () => currentState,
    subscribe: emitter.subscribe,
    setState: (state) => {
      currentState = state;
      emitter.emit(state);
    },
  };
};

export default createFakeAppState;
