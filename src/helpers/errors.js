const DISK_FULL_PATTERN = /disk is full|SQLITE_FULL|ENOSPC|no space|out of space|enough space/i;

/**
 * An expected rejection. `message` is for programmers, `userMessage` is shown on screen, and
 * `field` names the form field that displays it.
 */
export class AppError extends Error {
  constructor(code, message, { userMessage, field, details, cause } = {}) {
    super(message, { cause });
    this.name = "AppError";
    this.code = code;
    this.userMessage = userMessage;
    this.field = field;
    this.details = details;
  }
}

/** Returns `record`, or throws NOT_FOUND. `recordType` is a lowercase noun such as "job". */
export const requireRecord = (record, recordType, id) => {
  if (record) return record;
  throw new AppError("NOT_FOUND", `No ${recordType} has id "${id}"`, {
    userMessage: `This ${recordType} no longer exists.`,
  });
};

export const isDiskFullError = (error) =>
  DISK_FULL_PATTERN.test(`${error.message} ${error.cause?.message}`);

export const createAbortError = () => new AppError("ABORTED", "signal is aborted");

/** React Native's AbortSignal has no throwIfAborted method. */
export const throwIfAborted = (signal) => {
  if (signal?.aborted) throw createAbortError();
};
