/** Resolves once the queries that are fetching have settled, or after `timeoutMs`. */
const waitForQueries = (queryClient, timeoutMs) =>
  new Promise((resolve) => {
    const timeoutId = setTimeout(resolve, timeoutMs);
    const queries = queryClient.getQueryCache().findAll({ fetchStatus: "fetching" });
    Promise.allSettled(queries.map(({ promise }) => promise)).then(() => {
      clearTimeout(timeoutId);
      resolve();
    });
  });

export default waitForQueries;
