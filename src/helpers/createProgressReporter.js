import { throwIfAborted } from "./errors.js";

/**
 * Returns `reportProgress(fraction, detail)` for the phase from `start` to `end` of a task. The
 * first argument is the `progress` of runWithProgress. It rejects once `signal` is aborted.
 */
const createProgressReporter =
  ({ signal, onProgress }, start = 0, end = 1) =>
  async (fraction, detail) => {
    await onProgress?.(start + (end - start) * fraction, detail);
    throwIfAborted(signal);
  };

export default createProgressReporter;
