import { formatByteCount } from "../../../helpers/bytes.js";
import { AppError } from "../../../helpers/errors.js";
import { MAX_BACKUP_DATA_BYTES } from "../../../helpers/limits.js";

const NOT_A_BACKUP = "This file isn't a Doneslip backup. Choose the ZIP that Back up now made.";
const DAMAGED = "This backup is damaged. Try another copy of it.";

const USER_MESSAGES = {
  ZIP_UNRECOGNIZED: NOT_A_BACKUP,
  ZIP_TRUNCATED: "This backup is incomplete. Download or copy it again.",
  ZIP_ENCRYPTED: "This ZIP has a password. Zip it again without one.",
  ZIP_UNSUPPORTED:
    "Doneslip can't read this ZIP's compression. Zip it again with the standard one, Deflate.",
  ZIP_CORRUPT: DAMAGED,
  BACKUP_UNRECOGNIZED: NOT_A_BACKUP,
  BACKUP_AMBIGUOUS: "This ZIP holds more than one backup. Zip only the one you want.",
  BACKUP_CORRUPT: DAMAGED,
  BACKUP_MEDIA_MISSING: "This backup is damaged: some of its photos are gone. Try another copy.",
  BACKUP_UNSAFE_PATH: "This backup points to files outside its media folder, so it isn't safe.",
  BACKUP_NOT_IN_DIRECTORY:
    "This folder has no Doneslip backup. Choose the one that you back up to.",
  BACKUP_NEWER: "This backup is from a newer Doneslip. Update the app, then restore it.",
  BACKUP_TOO_LARGE: `The records are over the backup limit of ${formatByteCount(MAX_BACKUP_DATA_BYTES)}.`,
};

// SQLITE_FULL, SQLITE_IOERR, SQLITE_NOMEM and SQLITE_BUSY, and a failed read of a file.
const DEVICE_ERROR_PATTERN = /disk is full|I\/O error|out of memory|database is locked/i;

/** Whether `error` says nothing about the data. Called damaged, intact data could be discarded. */
export const isTransientError = (error) =>
  error.code === "ABORTED" || DEVICE_ERROR_PATTERN.test(error.message);

/** Whether `error` describes the content of a backup file. */
export const isArchiveError = (error) => Object.hasOwn(USER_MESSAGES, error.code);

export const createBackupError = (code, message, cause) =>
  new AppError(code, message, {
    userMessage: `${USER_MESSAGES[code]} Nothing was changed.`,
    cause,
  });

/** Rethrows `error`, with a user message when it describes the backup file. */
export const rethrowAsBackupError = (error) => {
  throw isArchiveError(error) ? createBackupError(error.code, error.message, error.cause) : error;
};
