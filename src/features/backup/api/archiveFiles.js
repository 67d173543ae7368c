import { toLocalDate } from "../../../helpers/dates.js";
import writeZipArchive from "../../../helpers/zip/writeZipArchive.js";
import { createTemporaryUri, runWithTemporaryFiles } from "../../media/api/temporaryFiles.js";
import { rethrowAsBackupError } from "../lib/backupErrors.js";
import { formatBackupFileName } from "../lib/backupFiles.js";

// The latest shared ZIP of this launch. It can be gigabytes, so the next one deletes it first.
const sharedUris = new WeakMap();

/** The URI for a ZIP that goes to the share sheet. */
export const createSharedArchiveUri = async (services, fileName) => {
  const { fileStore } = services;
  if (sharedUris.has(fileStore)) await fileStore.deleteFile(sharedUris.get(fileStore));
  sharedUris.set(fileStore, await createTemporaryUri(services, fileName));
  return sharedUris.get(fileStore);
};

/**
 * Writes a ZIP in the cache, names it after `file` (`{ kind, businessId, sequenceNo }`) and its
 * size, awaits `storeFile(uri, name)`, and deletes it.
 */
export const writeNamedArchive = (services, file, addEntries, storeFile) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const { fileStore, clock } = services;
    const unnamedUri = trackUri(await createTemporaryUri(services, "archive.zip"));
    await writeZipArchive(services, unnamedUri, addEntries);
    const byteCount = await fileStore.getFileSize(unnamedUri);
    const name = formatBackupFileName({ ...file, date: toLocalDate(clock.getNow()), byteCount });
    const uri = trackUri(await createTemporaryUri(services, name));
    await fileStore.moveFile(unnamedUri, uri);
    await storeFile(uri, name);
  });

/** Runs `callback(reader)` on a ZIP in the app's own directories. */
export const readArchive = async ({ fileStore }, uri, callback) => {
  const reader = await fileStore.openReader(uri);
  // A failed close must not turn a committed restore into a reported failure.
  const closeReader = () => reader.close().catch(() => {});
  return callback(reader).catch(rethrowAsBackupError).finally(closeReader);
};
