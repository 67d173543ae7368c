import { listZipEntries, readUnverifiedZipEntry } from "../../../helpers/zip/readZipArchive.js";
import { createTemporaryUri, runWithTemporaryFiles } from "../../media/api/temporaryFiles.js";
import { findMediaEntries } from "../lib/backupEntries.js";
import { isArchiveError } from "../lib/backupErrors.js";
import { parseBackupFiles } from "../lib/backupFiles.js";
import { rethrowAsDirectoryError } from "../lib/directoryErrors.js";
import { readArchive } from "./archiveFiles.js";
import { matchesChecksums } from "./mediaFiles.js";

/**
 * Resolves to the backup files of a directory, newest first: `files` has all of them, and
 * `recordsFiles` and `volumes` the complete ones.
 */
export const listDirectoryFiles = async (
  { externalStorage, fileStore },
  directory,
  reportProgress,
) => {
  const files = parseBackupFiles(
    await externalStorage.listFiles(directory.uri).catch(rethrowAsDirectoryError),
  );
  for (const file of files) {
    file.isComplete = (await fileStore.getFileSize(file.uri)) === file.byteCount;
    await reportProgress(0, "Checking the folder");
  }
  const listComplete = (kind) => files.filter((file) => file.kind === kind && file.isComplete);
  return { files, recordsFiles: listComplete("records"), volumes: listComplete("photos") };
};

// A file outside the app has no reliable reader.
const runWithLocalCopy = (services, file, callback) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const uri = trackUri(await createTemporaryUri(services, file.name));
    await services.fileStore.copyFile(file.uri, uri);
    return callback(uri);
  });

/** A provider can report a wrong size, so the content decides whether `file` is deleted. */
export const deleteIfIncomplete = async (services, file) => {
  const byteCount = await runWithLocalCopy(services, file, services.fileStore.getFileSize);
  if (byteCount < file.byteCount) await services.fileStore.deleteFile(file.uri);
};

/** Runs `callback(reader, mediaEntries)` on a volume. */
export const readVolume = (services, volume, callback) =>
  runWithLocalCopy(services, volume, (uri) =>
    readArchive(services, uri, async (reader) =>
      callback(reader, findMediaEntries(await listZipEntries(reader))),
    ),
  );

export const insertVolumeRow = ({ database }, name, fileNames) =>
  database.runTransaction(
    (transaction) =>
      transaction.run("INSERT OR REPLACE INTO backupVolumes (name, fileNamesJson) VALUES (?, ?)", [
        name,
        JSON.stringify(fileNames),
      ]),
    { isSilent: true },
  );

/** Records the intact files of each volume that this database did not write, as after a restore. */
export const indexUnknownVolumes = async (services, volumes, reportProgress) => {
  const { database } = services;
  const knownNames = new Set(
    (await database.getAll("SELECT name FROM backupVolumes")).map(({ name }) => name),
  );

  for (const volume of volumes.filter(({ name }) => !knownNames.has(name))) {
    const fileNames = [];
    const collectIntactFiles = async (reader, entries) => {
      for (const [fileName, entry] of entries) {
        await reportProgress(0, "Checking the folder");
        const file = await database.getFirst("SELECT * FROM mediaFiles WHERE fileName = ?", [
          fileName,
        ]);
        if (!file) continue;
        const bytes = await readUnverifiedZipEntry(reader, entry);
        if (await matchesChecksums(services, bytes, file)) fileNames.push(fileName);
      }
    };
    // The files of a damaged volume are written again.
    await readVolume(services, volume, collectIntactFiles).catch((error) => {
      if (!isArchiveError(error)) throw error;
    });
    await insertVolumeRow(services, volume.name, fileNames);
  }
};
