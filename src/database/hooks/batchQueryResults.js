import { notifyManager } from "@tanstack/react-query";

/** The longest time for which a slow query delays the results of the others. */
export const BATCH_TIMEOUT_MS = 150;

/**
 * Makes queries that load together render together. Otherwise each result would render and lay out
 * the screen again, and move the sections below it. Returns the function that unsubscribes.
 */
const batchQueryResults = (queryClient) => {
  const callbacks = [];
  let timeoutId;
  const flushCallbacks = () => {
    clearTimeout(timeoutId);
    callbacks.splice(0).forEach((callback) => callback());
  };
  const flushWhenIdle = () => {
    if (callbacks.length > 0 && queryClient.isFetching() === 0) queueMicrotask(flushCallbacks);
  };

  notifyManager.setScheduler((callback) => {
    if (callbacks.push(callback) === 1) timeoutId = setTimeout(flushCallbacks, BATCH_TIMEOUT_MS);
    flushWhenIdle();
  });
  // A query whose data is unchanged ends without a callback.
  return queryClient.getQueryCache().subscribe(flushWhenIdle);
};

export default batchQueryResults;
