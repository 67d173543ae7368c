/** A single-event emitter. `subscribe` returns the function that unsubscribes. */
const createEmitter = () => {
  const listeners = new Set();
  return {
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args) => [...listeners].forEach((listener) => listener(...args)),
  };
};

export default createEmitter;
