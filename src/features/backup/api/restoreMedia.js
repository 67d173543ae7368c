import { computeChecksums } from "../../../helpers/checksums.js";
import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { AppError } from "../../../helpers/errors.js";
import { sumBy } from "../../../helpers/numbers.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";
import { assertEntryCrc32, readUnverifiedZipEntry } from "../../../helpers/zip/readZipArchive.js";
import { createBackupError, isArchiveError } from "../lib/backupErrors.js";
import { readVolume } from "./directoryFiles.js";
import { listMediaFiles, matchesChecksums, readIntactFile } from "./mediaFiles.js";

// Resolves to a Set of the names of those `files` that the phone does not have intact.
const findNeededNames = async (services, mediaUri, files, mediaEntries, reportProgress) => {
  const { fileStore } = services;
  const storedNames = new Set(await fileStore.listDirectory(mediaUri));
  // A file without checksums cannot be compared, so the backup's copy is preferred.
  const isUsable = async (file) =>
    file.sha256
      ? readIntactFile(services, mediaUri + file.fileName, file)
      : !mediaEntries.get(file.fileName)?.size && fileStore.getFileSize(mediaUri + file.fileName);

  const neededNames = new Set();
  for (const [index, file] of files.entries()) {
    await reportProgress(index / files.length, "Checking the photos on this phone");
    if (!storedNames.has(file.fileName) || !(await isUsable(file))) neededNames.add(file.fileName);
  }
  return neededNames;
};

const computeRequiredBytes = ({ mediaEntries, volumes }, neededFiles) => {
  if (!volumes) return sumBy(neededFiles, ({ fileName }) => mediaEntries.get(fileName)?.size ?? 0);
  const mediaBytes = sumBy(neededFiles, ({ byteCount }) => byteCount);
  // One volume at a time is copied to the cache.
  return mediaBytes && mediaBytes + Math.max(0, ...volumes.map(({ byteCount }) => byteCount));
};

const assertEntriesPresent = ({ manifest, mediaEntries }, files) => {
  if (manifest.isRecordsOnly) return;
  const declaredNames = new Set(manifest.missingMedia);
  const lostName = files
    .map(({ fileName }) => fileName)
    .find((name) => !mediaEntries.has(name) && !declaredNames.has(name));
  if (lostName)
    throw createBackupError("BACKUP_MEDIA_MISSING", `The archive lacks media/${lostName}`);
};

const rethrowWithVolumeName = (error, { name }) => {
  if (!isArchiveError(error)) throw error;
  throw new AppError("VOLUME_CORRUPT", `Volume ${name} is invalid: ${error.message}`, {
    userMessage: `“${name}” is damaged. Move it out of the folder to restore without its photos. Nothing was changed.`,
    cause: error,
  });
};

/**
 * Writes the media files that the phone lacks to `stagingUri`, from the archive of `backup.reader`
 * or from `backup.volumes`. Every file of an archive that it reads is verified. Resolves to the
 * names that stay missing.
 */
const restoreMedia = async (services, { database, mediaUri, stagingUri }, backup, progress) => {
  const { reader, mediaEntries, volumes = [] } = backup;
  const files = await listMediaFiles(database);
  assertEntriesPresent(backup, files);
  const neededNames = await findNeededNames(
    services,
    mediaUri,
    files,
    mediaEntries,
    createProgressReporter(progress, 0.3, 0.4),
  );
  const neededFiles = files.filter(({ fileName }) => neededNames.has(fileName));
  await requireFreeSpace(
    services,
    computeRequiredBytes(backup, neededFiles),
    "Restoring this backup",
  );

  const unreadFiles = new Map(files.map((file) => [file.fileName, file]));
  const reportProgress = createProgressReporter(progress, 0.4, 1);
  const checksumRows = [];
  const writtenRows = [];
  const extractFiles = async (archiveReader, entries) => {
    for (const [fileName, entry] of entries) {
      const file = unreadFiles.get(fileName);
      if (!unreadFiles.delete(fileName)) continue;
      await reportProgress(1 - unreadFiles.size / files.length, "Checking and copying photos");
      const bytes = await readUnverifiedZipEntry(archiveReader, entry);
      if (!file.sha256) {
        const checksums = await computeChecksums(services, bytes);
        assertEntryCrc32(entry, checksums.crc32);
        // Version 1 backed up empty files.
        if (bytes.length === 0) continue;
        checksumRows.push({ fileName, ...checksums });
      } else if (!(await matchesChecksums(services, bytes, file))) {
        throw createBackupError("BACKUP_CORRUPT", `${entry.name} lacks digest ${file.sha256}`);
      }
      if (!neededNames.delete(fileName)) continue;
      await services.fileStore.writeBytes(stagingUri + fileName, bytes);
      writtenRows.push({ fileName, byteCount: bytes.length });
    }
  };

  await extractFiles(reader, mediaEntries);
  for (const volume of volumes) {
    if (neededNames.size === 0) break;
    await readVolume(services, volume, extractFiles).catch((error) =>
      rethrowWithVolumeName(error, volume),
    );
  }
  await database.runTransaction(async (transaction) => {
    // These files were awaiting their cleanup when the backup was made.
    await transaction.run(
      `DELETE FROM mediaFiles WHERE fileName NOT IN referencedMediaFiles
         AND fileName NOT IN (SELECT fileName FROM archivedPhotoFiles)`,
    );
    await transaction.insertRows("mediaFiles", checksumRows);
    await transaction.insertRows("unverifiedMediaFiles", writtenRows);
  });
  return [...neededNames];
};

export default restoreMedia;
