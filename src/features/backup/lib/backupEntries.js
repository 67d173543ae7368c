import { MAX_BACKUP_DATA_BYTES, MAX_IMAGE_BYTES } from "../../../helpers/limits.js";
import { DATA_ENTRY_NAME, MEDIA_ENTRY_PREFIX } from "../constants.js";
import { createBackupError } from "./backupErrors.js";

const ESCAPING_PATH_PATTERN = /^\/|^[A-Za-z]:|(^|\/)\.\.(\/|$)/;
const DATA_PATH_PATTERN = /^(?!(?:.*\/)?__MACOSX\/)(?:.*\/)?data\.json$/;
const MEDIA_FILE_PATTERN = /^[\w-]+\.\w+$/;

// Some Windows tools write backslashes.
const getPath = (entry) => entry.name.replace(/\\/g, "/");

/** The entries of the media directory under `rootPath`, as a Map by file name. */
export const findMediaEntries = (entries, rootPath = "") => {
  const mediaPrefix = rootPath + MEDIA_ENTRY_PREFIX;
  const mediaEntries = new Map();
  for (const entry of entries) {
    const path = getPath(entry);
    const fileName = path.slice(mediaPrefix.length);
    if (!path.startsWith(mediaPrefix) || !MEDIA_FILE_PATTERN.test(fileName)) continue;
    if (entry.size > MAX_IMAGE_BYTES) {
      throw createBackupError("BACKUP_CORRUPT", `${path} has ${entry.size} bytes`);
    }
    mediaEntries.set(fileName, entry);
  }
  return mediaEntries;
};

/**
 * Finds a backup among ZIP entries, also inside a wrapping directory and beside the files that a
 * computer adds. Returns `{ dataEntry, mediaEntries }`, the latter a Map by file name.
 */
export const findBackupEntries = (entries) => {
  const paths = entries.map(getPath);
  const unsafePath = paths.find((path) => ESCAPING_PATH_PATTERN.test(path) && path !== "/");
  if (unsafePath) throw createBackupError("BACKUP_UNSAFE_PATH", `Unsafe entry path ${unsafePath}`);

  const dataPaths = paths.filter((path) => DATA_PATH_PATTERN.test(path));
  if (dataPaths.length !== 1) {
    const code = dataPaths.length === 0 ? "BACKUP_UNRECOGNIZED" : "BACKUP_AMBIGUOUS";
    throw createBackupError(code, `The archive has ${dataPaths.length} data.json entries`);
  }
  const dataEntry = entries[paths.indexOf(dataPaths[0])];
  if (dataEntry.size > MAX_BACKUP_DATA_BYTES) {
    throw createBackupError("BACKUP_TOO_LARGE", `data.json has ${dataEntry.size} bytes`);
  }

  const rootPath = dataPaths[0].slice(0, -DATA_ENTRY_NAME.length);
  return { dataEntry, mediaEntries: findMediaEntries(entries, rootPath) };
};
