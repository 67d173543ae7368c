import { Mutex } from "async-mutex";
import { computeChecksums } from "../helpers/checksums.js";
import { findMediaDirectoryUri } from "./storagePaths.js";

const CLEANUP_BATCH_SIZE = 200;

/**
 * Stores immutable media files under generated names. Rows hold only the name.
 *
 * `mediaCleanupQueue` lists the files that may have no reference: a name is queued before its file
 * is written, and by a trigger when a row drops it. Features therefore never delete a media file,
 * and a crash at any point leaves neither a dangling name nor a permanent orphan.
 */
const openMediaStore = async (services) => {
  const { database, fileStore, crypto } = services;
  const uncommittedFileNames = new Set();
  const cleanupMutex = new Mutex();
  const directoryUri = await findMediaDirectoryUri(services);
  let suspensionCount = 0;

  const getUri = (fileName) => directoryUri + fileName;
  const runSilently = (callback) => database.runTransaction(callback, { isSilent: true });
  // In a corrupt database, an index can miss a reference.
  const canDeleteFiles = () =>
    suspensionCount === 0 && !database.corruptionStore.getState().isCorrupt;

  const deleteQueuedBatch = async () => {
    // Taken before the query, which may run before the commit of a store that ends meanwhile.
    const excludedFileNames = JSON.stringify([...uncommittedFileNames]);
    const entries = await database.getAll(
      `SELECT id, fileName, isReferenced FROM mediaCleanupCandidates
       WHERE fileName NOT IN (SELECT value FROM json_each(?)) LIMIT ${CLEANUP_BATCH_SIZE}`,
      [excludedFileNames],
    );
    if (entries.length === 0) return false;
    const fileNames = entries.filter((entry) => !entry.isReferenced).map((entry) => entry.fileName);
    for (const fileName of fileNames) await fileStore.deleteFile(getUri(fileName));
    await runSilently(async (transaction) => {
      await transaction.run(
        `DELETE FROM mediaFiles WHERE fileName IN (SELECT value FROM json_each(?))
           AND fileName NOT IN (SELECT fileName FROM archivedPhotoFiles)`,
        [JSON.stringify(fileNames)],
      );
      await transaction.run(
        "DELETE FROM mediaCleanupQueue WHERE id IN (SELECT value FROM json_each(?))",
        [JSON.stringify(entries.map(({ id }) => id))],
      );
    });
    return entries.length === CLEANUP_BATCH_SIZE;
  };

  const deleteUnreferencedFiles = () =>
    cleanupMutex.runExclusive(async () => {
      while (canDeleteFiles() && (await deleteQueuedBatch()));
    });

  const registerFiles = async (fileNames, temporaryUris) => {
    const rows = [];
    for (const [index, uri] of temporaryUris.entries()) {
      const checksums = await computeChecksums(services, await fileStore.readBytes(uri));
      rows.push({ fileName: fileNames[index], ...checksums });
    }
    await runSilently(async (transaction) => {
      await transaction.insertRows("mediaFiles", rows);
      await transaction.insertRows(
        "mediaCleanupQueue",
        fileNames.map((fileName) => ({ fileName })),
      );
    });
    await fileStore.createDirectory(directoryUri);
  };

  /**
   * Stores temporary files with their checksums, then calls `commitRows(fileNames)`, which runs
   * the transaction that references them. Returns its result. On failure the files are deleted.
   */
  const storeFiles = async (temporaryUris, commitRows) => {
    const fileNames = temporaryUris.map((uri) => `${crypto.createId()}.${uri.split(".").pop()}`);
    const releaseFileNames = () => fileNames.forEach((name) => uncommittedFileNames.delete(name));
    fileNames.forEach((name) => uncommittedFileNames.add(name));
    try {
      if (fileNames.length > 0) await registerFiles(fileNames, temporaryUris);
      // Copied, not moved: after a failed save, a form can submit the same URIs again.
      for (const [index, uri] of temporaryUris.entries()) {
        await fileStore.copyFile(uri, getUri(fileNames[index]));
      }
      const result = await commitRows(fileNames);
      releaseFileNames();
      // The rows are committed, and the next launch deletes any temporary file that remains.
      await Promise.allSettled(temporaryUris.map((uri) => fileStore.deleteFile(uri)));
      return result;
    } catch (error) {
      releaseFileNames();
      // The names stay queued if this fails too.
      await deleteUnreferencedFiles().catch(() => {});
      throw error;
    }
  };

  /** Runs `callback` while no media file can be deleted. Calls can overlap. */
  const suspendCleanup = async (callback) => {
    suspensionCount++;
    try {
      await cleanupMutex.waitForUnlock();
      return await callback();
    } finally {
      suspensionCount--;
    }
  };

  return { getUri, storeFiles, deleteUnreferencedFiles, suspendCleanup };
};

export default openMediaStore;
