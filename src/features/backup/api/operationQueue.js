// Backups and restores run one at a time. An automatic run gives way to what the user starts.
import { Mutex } from "async-mutex";

const mutex = new Mutex();
let automaticController = null;

export const runOperation = (operation) => {
  automaticController?.abort();
  return mutex.runExclusive(operation);
};

/** Runs `operation(progress)` unless another is running. It yields to the screen at each step. */
export const runAutomaticOperation = async (operation) => {
  if (mutex.isLocked()) return;
  automaticController = new AbortController();
  const progress = {
    signal: automaticController.signal,
    onProgress: () => new Promise((resolve) => setTimeout(resolve)),
  };
  try {
    await mutex.runExclusive(() => operation(progress));
  } catch (error) {
    if (error.code !== "ABORTED") throw error;
  }
};
