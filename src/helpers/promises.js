import { createAbortError } from "./errors.js";

// Both end only the wait: the operation behind `promise` continues.

/** Settles as `promise` does, or rejects with ABORTED when the optional `signal` aborts first. */
export const rejectOnAbort = (promise, signal) =>
  new Promise((resolve, reject) => {
    signal?.addEventListener("abort", () => reject(createAbortError()));
    promise.then(resolve, reject);
  });

/** Settles as `promise` does, or rejects when `timeoutMs` passes first. */
export const rejectOnTimeout = (promise, timeoutMs) => {
  let timeoutId;
  return new Promise((resolve, reject) => {
    timeoutId = setTimeout(() => reject(new Error(`Timeout: exceeded ${timeoutMs} ms`)), timeoutMs);
    promise.then(resolve, reject);
  }).finally(() => clearTimeout(timeoutId));
};
