/** Wraps each method of `adapter`, and of the handles that its `open…` methods resolve to. */
const interceptMethods = (adapter, beforeOperation) => {
  const interceptMethod =
    (name) =>
    async (...args) => {
      if (name !== "close") beforeOperation(name);
      const result = await adapter[name](...args);
      return name.startsWith("open") ? interceptMethods(result, beforeOperation) : result;
    };
  return Object.fromEntries(
    Object.entries(adapter).map(([name, value]) => [
      name,
      typeof value === "function" ? interceptMethod(name) : value,
    ]),
  );
};

export default interceptMethods;
