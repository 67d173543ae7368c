import createEmitter from "./createEmitter.js";

/** An observable object for useSyncExternalStore. `updateState` merges its argument. */
const createStore = (initialState) => {
  const emitter = createEmitter();
  let state = initialState;
  return {
    subscribe: emitter.subscribe,
    getState: () => state,
    updateState: (changes) => {
      state = { ...state, ...changes };
      emitter.emit(state);
    },
  };
};

export default createStore;
