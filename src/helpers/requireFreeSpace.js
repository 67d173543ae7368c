import { formatByteCount } from "./bytes.js";
import { AppError, isDiskFullError } from "./errors.js";
import { BYTES_PER_MEGABYTE } from "./limits.js";

// Left free for the database and the operating system.
const RESERVED_BYTES = 20 * BYTES_PER_MEGABYTE;

/** Whether requireFreeSpace rejected a task, or the disk filled up during it. */
export const isLowSpaceError = (error) => error.code === "LOW_SPACE" || isDiskFullError(error);

/**
 * `subject` starts the user's message, for example "This backup". `ignoresFreeSpace` is the user's
 * "Try anyway": iOS does not count the space that it can purge.
 */
const requireFreeSpace = async ({ fileStore, ignoresFreeSpace }, byteCount, subject) => {
  const requiredBytes = byteCount + RESERVED_BYTES;
  const freeBytes = await fileStore.getFreeBytes();
  if (ignoresFreeSpace || freeBytes >= requiredBytes) return;
  throw new AppError(
    "LOW_SPACE",
    `freeBytes (${freeBytes}) is below requiredBytes (${requiredBytes})`,
    {
      userMessage:
        `${subject} needs ${formatByteCount(requiredBytes)} of free space. ` +
        `Free up ${formatByteCount(requiredBytes - freeBytes)} more and try again.`,
    },
  );
};

export default requireFreeSpace;
