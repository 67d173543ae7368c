import { throwIfAborted } from "../../../helpers/errors.js";

/**
 * Returns `reportProgress(fraction, detail)` for one phase, which spans `start` to `end` of the
 * whole task. It rejects once `signal` is aborted.
 */
const createProgressReporter =
  ({ signal, onProgress }, start, end) =>
  async (fraction, detail) => {
    await onProgress?.(start + (end - start) * fraction, detail);
    throwIfAborted(signal);
  };

export default createProgressReporter;
