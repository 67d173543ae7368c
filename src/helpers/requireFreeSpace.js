import { formatByteCount } from "./bytes.js";
import { AppError } from "./errors.js";
import { BYTES_PER_MEGABYTE } from "./limits.js";

// Left free for the database and the operating system.
const RESERVED_BYTES = 20 * BYTES_PER_MEGABYTE;

/** `subject` starts the user's message, for example "This backup". */
const requireFreeSpace = async ({ fileStore }, byteCount, subject) => {
  const requiredBytes = byteCount + RESERVED_BYTES;
  const freeBytes = await fileStore.getFreeBytes();
  if (freeBytes >= requiredBytes) return;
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
