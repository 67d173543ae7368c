import { MEDIA_ENTRY_PREFIX } from "../constants.js";

const BATCH_SIZE = 200;
const FILE_NAME_CONDITION = "fileName IN (SELECT value FROM json_each(?))";

const readCacheEntries = async (database, fileNames) => {
  const rows = await database.getAll(
    `SELECT * FROM backupEntryCache WHERE ${FILE_NAME_CONDITION}`,
    [JSON.stringify(fileNames)],
  );
  return new Map(rows.map((row) => [row.fileName, row]));
};

const writeCacheEntries = (database, entries) =>
  database.runTransaction(
    async (transaction) => {
      await transaction.run(`DELETE FROM backupEntryCache WHERE ${FILE_NAME_CONDITION}`, [
        JSON.stringify(entries.map(({ fileName }) => fileName)),
      ]);
      await transaction.insertRows("backupEntryCache", entries);
    },
    { isSilent: true },
  );

/**
 * Adds each file with `addEntry`, and awaits `onFile(fileCount)` for each.
 * Resolves to the names of the files that could not be read, which must not block the rest.
 *
 * CRC-32 takes about a minute per gigabyte on the phone's interpreter, so each header is cached.
 * Its key is a native digest of the bytes being written: a file damaged since the last backup never
 * goes out under its old CRC.
 */
const archiveMediaFiles = async (services, fileNames, addEntry, onFile) => {
  const { database, fileStore, mediaStore, crypto } = services;
  const unreadableFiles = [];
  const newCacheEntries = [];
  let fileCount = 0;

  while (fileCount < fileNames.length) {
    const batch = fileNames.slice(fileCount, fileCount + BATCH_SIZE);
    const cacheEntries = await readCacheEntries(database, batch);
    for (const fileName of batch) {
      await onFile(++fileCount);
      const bytes = await fileStore.readBytes(mediaStore.getUri(fileName)).catch(() => null);
      if (!bytes) {
        unreadableFiles.push(fileName);
        continue;
      }
      const digest = await crypto.computeDigest(bytes);
      const cached = cacheEntries.get(fileName);
      const isCached = digest.every((byte, index) => byte === cached?.digest[index]);
      const header = await addEntry(
        MEDIA_ENTRY_PREFIX + fileName,
        bytes,
        isCached ? cached.header : null,
      );
      if (!isCached) newCacheEntries.push({ fileName, digest, header });
    }
    // Each commit waits for a disk sync behind the archive's own writes, so there are few of them.
    if (newCacheEntries.length >= BATCH_SIZE)
      await writeCacheEntries(database, newCacheEntries.splice(0));
  }
  await writeCacheEntries(database, newCacheEntries);
  return unreadableFiles;
};

export default archiveMediaFiles;
