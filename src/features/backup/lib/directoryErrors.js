import { AppError, isDiskFullError } from "../../../helpers/errors.js";

const USER_MESSAGES = {
  DIRECTORY_UNAVAILABLE:
    "Doneslip can't reach the backup folder. Connect its drive, or choose the folder again.",
  DIRECTORY_FULL:
    "The backup folder's drive is full. Free up room on it, or choose another folder.",
  DIRECTORY_IN_USE:
    "This folder holds another business's backup, so Doneslip left it alone. Choose another folder, or restore from this one.",
};

export const createDirectoryError = (code, message) =>
  new AppError(code, message, { userMessage: USER_MESSAGES[code] });

/** Rethrows the failure of an operation on a backup directory, with a user message. */
export const rethrowAsDirectoryError = (error) => {
  if (error instanceof AppError) throw error;
  // Without the original message, which showError would take for a full phone.
  if (isDiskFullError(error))
    throw createDirectoryError("DIRECTORY_FULL", "The drive is at capacity");
  throw createDirectoryError("DIRECTORY_UNAVAILABLE", error.message);
};
