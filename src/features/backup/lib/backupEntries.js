import { MAX_BACKUP_DATA_BYTES, MAX_IMAGE_BYTES } from "../../../helpers/limits.js";
import { DATA_ENTRY_NAME, MEDIA_ENTRY_PREFIX } from "../constants.js";
import { createBackupError } from "./backupErrors.js";

const ESCAPING_PATH_PATTERN = /^\/|^[A-Za-z]:|(^|\/)\.\.(\/|$)/;
const DATA_PATH_PATTERN = /^(?!(?:.*\/)?__MACOSX\/)(?:.*\/)?data\.json$/;

export const isMediaFileName = (fileName) => /^[\w-]+\.\w+$/.test(fileName);

/**
 * Finds a backup among ZIP entries, also inside a wrapping directory and beside the files that a
 * computer adds. Returns `{ dataEntry, mediaEntries }`, the latter a Map by file name.
 */
export const findBackupEntries = (entries) => {
  // Some Windows tools write backslashes.
  const entriesByPath = new Map(entries.map((entry) => [entry.name.replace(/\\/g, "/"), entry]));
  const paths = [...entriesByPath.keys()];

  const unsafePath = paths.find((path) => ESCAPING_PATH_PATTERN.test(path) && path !== "/");
  if (unsafePath) throw createBackupError("BACKUP_UNSAFE_PATH", `Unsafe entry path ${unsafePath}`);

  const dataPaths = paths.filter((path) => DATA_PATH_PATTERN.test(path));
  if (dataPaths.length !== 1) {
    const code = dataPaths.length === 0 ? "BACKUP_UNRECOGNIZED" : "BACKUP_AMBIGUOUS";
    throw createBackupError(code, `The archive has ${dataPaths.length} data.json entries`);
  }
  const dataEntry = entriesByPath.get(dataPaths[0]);
  if (dataEntry.size > MAX_BACKUP_DATA_BYTES) {
    throw createBackupError("BACKUP_TOO_LARGE", `data.json has ${dataEntry.size} bytes`);
  }

  const mediaPrefix = dataPaths[0].slice(0, -DATA_ENTRY_NAME.length) + MEDIA_ENTRY_PREFIX;
  const mediaEntries = new Map();
  for (const [path, entry] of entriesByPath) {
    const fileName = path.slice(mediaPrefix.length);
    if (!path.startsWith(mediaPrefix) || !isMediaFileName(fileName)) continue;
    if (entry.size > MAX_IMAGE_BYTES) {
      throw createBackupError("BACKUP_CORRUPT", `${path} has ${entry.size} bytes`);
    }
    mediaEntries.set(fileName, entry);
  }
  return { dataEntry, mediaEntries };
};
