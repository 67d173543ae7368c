import { Mutex } from "async-mutex";

const CLEANUP_BATCH_SIZE = 200;

/**
 * Stores immutable media files under generated names. Rows hold only the name.
 *
 * `mediaCleanupQueue` lists the files that may have no reference: a name is queued before its file
 * is written, and by a trigger when a row drops it. Features therefore never delete a media file,
 * and a crash at any point leaves neither a dangling name nor a permanent orphan.
 */
const openMediaStore = async ({ database, fileStore, crypto }) => {
  const uncommittedFileNames = new Set();
  const cleanupMutex = new Mutex();
  let directoryName = await database.getValue("SELECT mediaDirectory FROM storageState");

  const getDirectoryUri = (name) => `${fileStore.documentDirectoryUri}${name}/`;
  const getUri = (fileName) => getDirectoryUri(directoryName) + fileName;
  const runSilently = (callback) => database.runTransaction(callback, { isSilent: true });

  const deleteUnusedDirectories = async () => {
    for (const { name } of await database.getAll("SELECT name FROM unusedMediaDirectories")) {
      await fileStore.deleteDirectory(getDirectoryUri(name));
      await runSilently((transaction) =>
        transaction.run("DELETE FROM unusedMediaDirectories WHERE name = ?", [name]),
      );
    }
  };

  const deleteQueuedBatch = async () => {
    // Taken before the query, which may run before the commit of a store that ends meanwhile.
    const excludedFileNames = JSON.stringify([...uncommittedFileNames]);
    const entries = await database.getAll(
      `SELECT id, fileName, isReferenced FROM mediaCleanupCandidates
       WHERE fileName NOT IN (SELECT value FROM json_each(?)) LIMIT ${CLEANUP_BATCH_SIZE}`,
      [excludedFileNames],
    );
    if (entries.length === 0) return false;
    for (const { fileName, isReferenced } of entries) {
      if (!isReferenced) await fileStore.deleteFile(getUri(fileName));
    }
    await runSilently((transaction) =>
      transaction.run(
        "DELETE FROM mediaCleanupQueue WHERE id IN (SELECT value FROM json_each(?))",
        [JSON.stringify(entries.map(({ id }) => id))],
      ),
    );
    return entries.length === CLEANUP_BATCH_SIZE;
  };

  const deleteUnreferencedFiles = () =>
    cleanupMutex.runExclusive(async () => {
      while (await deleteQueuedBatch());
      await deleteUnusedDirectories();
    });

  /**
   * Stores temporary files, then calls `commitRows(fileNames)`, which runs the
   * transaction that references them. Returns its result. On failure the files are deleted.
   */
  const storeFiles = async (temporaryUris, commitRows) => {
    const fileNames = temporaryUris.map((uri) => `${crypto.createId()}.${uri.split(".").pop()}`);
    const releaseFileNames = () => fileNames.forEach((name) => uncommittedFileNames.delete(name));
    fileNames.forEach((name) => uncommittedFileNames.add(name));
    try {
      if (fileNames.length > 0) {
        const queueRows = fileNames.map((fileName) => ({ fileName }));
        await runSilently((transaction) => transaction.insertRows("mediaCleanupQueue", queueRows));
        await fileStore.createDirectory(getDirectoryUri(directoryName));
      }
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

  /**
   * Replaces all media and all rows at once. `writeFiles(directoryUri)` fills a new directory,
   * whose name is committed in the transaction of `replaceRows`. Returns that function's result.
   */
  const replaceDirectory = async (writeFiles, replaceRows) => {
    const newName = `media-${crypto.createId()}`;
    const markUnused = (transaction, name) =>
      transaction.insertRow("unusedMediaDirectories", { name });

    const commitDirectory = async (transaction) => {
      await transaction.run("DELETE FROM unusedMediaDirectories");
      const result = await replaceRows(transaction);
      await transaction.updateRow("storageState", 1, { mediaDirectory: newName });
      await markUnused(transaction, directoryName);
      return result;
    };

    return cleanupMutex.runExclusive(async () => {
      await deleteUnusedDirectories();
      await runSilently((transaction) => markUnused(transaction, newName));
      try {
        await fileStore.createDirectory(getDirectoryUri(newName));
        await writeFiles(getDirectoryUri(newName));
        const result = await database.runSchemaTransaction(commitDirectory);
        directoryName = newName;
        return result;
      } finally {
        // The directory stays listed if this fails, and a later cleanup deletes it.
        await deleteUnusedDirectories().catch(() => {});
      }
    });
  };

  return {
    getUri,
    storeFiles,
    deleteUnreferencedFiles,
    /** Runs `callback` while no media file can be deleted. */
    suspendCleanup: (callback) => cleanupMutex.runExclusive(callback),
    replaceDirectory,
  };
};

export default openMediaStore;
