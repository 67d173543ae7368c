const createFakeBackButton = () => {
  let listeners = [];
  return {
    subscribe: (listener) => {
      listeners.push(listener);
      return () => {
        listeners = listeners.filter((other) => other !== listener);
      };
    },
    /** Returns whether a subscriber handled the press. */
    pressButton: () => {
      const listener = listeners.at(-1);
      listener?.();
      return Boolean(listener);
    },
  };
};

export default createFakeBackButton;
