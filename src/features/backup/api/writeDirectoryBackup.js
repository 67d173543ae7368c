import createProgressReporter from "../../../helpers/createProgressReporter.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";
import { getNextSequenceNo, listExpiredRecords, splitIntoVolumes } from "../lib/backupFiles.js";
import { createDirectoryError, rethrowAsDirectoryError } from "../lib/directoryErrors.js";
import { writeNamedArchive } from "./archiveFiles.js";
import {
  deleteIfIncomplete,
  indexUnknownVolumes,
  insertVolumeRow,
  listDirectoryFiles,
} from "./directoryFiles.js";
import { exportRecords, RECORDS_END } from "./exportRecords.js";
import { addMediaEntries, describeMissingFiles, sumEntryBytes } from "./mediaFiles.js";
import { readBusinessId } from "./tablePages.js";

const listNames = (files) => files.map(({ name }) => name);

/** Resolves to the `target` of writeDirectoryBackup, unless another business backs up there. */
export const openBackupDirectory = async (services, directory, progress) => {
  const businessId = await readBusinessId(services.database);
  const listing = await listDirectoryFiles(services, directory, createProgressReporter(progress));
  const foreignFile = listing.files.find((file) => file.businessId !== businessId);
  if (foreignFile) {
    const message = `${foreignFile.name} does not have businessId ${businessId}`;
    throw createDirectoryError("DIRECTORY_IN_USE", message);
  }
  return { ...listing, directory, businessId };
};

/**
 * Adds the media files that no complete volume holds, and last a ZIP of all records. It changes no
 * existing file, and deletes expired records only once the new ones are complete.
 */
export const writeDirectoryBackup = async (services, target, progress) => {
  const { directory, businessId, files, volumes } = target;
  const volumeNames = listNames(volumes);
  const missingNames = new Set();
  let sequenceNo = getNextSequenceNo(files, services.clock.getNow());

  const writeArchive = (kind, addEntries, storeFile) =>
    writeNamedArchive(
      services,
      { kind, businessId, sequenceNo: sequenceNo++ },
      addEntries,
      storeFile,
    );
  const copyToDirectory = (uri) =>
    services.externalStorage.copyToDirectory(uri, directory.uri).catch(rethrowAsDirectoryError);

  const writeVolume = async (mediaFiles, onFile) => {
    await requireFreeSpace(services, sumEntryBytes(mediaFiles), "This backup");
    const addEntries = async (addEntry) => {
      for (const name of await addMediaEntries(services, mediaFiles, addEntry, onFile))
        missingNames.add(name);
    };
    await writeArchive("photos", addEntries, async (uri, name) => {
      const fileNames = mediaFiles
        .map(({ fileName }) => fileName)
        .filter((fileName) => !missingNames.has(fileName));
      if (fileNames.length === 0) return;
      await copyToDirectory(uri);
      await insertVolumeRow(services, name, fileNames);
      volumeNames.push(name);
    });
  };

  const storeRecords = async (uri, name) => {
    await copyToDirectory(uri);
    const listing = await listDirectoryFiles(
      services,
      directory,
      createProgressReporter(progress, 1),
    );
    const completeNames = new Set(listNames([...listing.recordsFiles, ...listing.volumes]));
    const lostName = [name, ...volumeNames].find((other) => !completeNames.has(other));
    if (lostName)
      throw createDirectoryError(
        "DIRECTORY_UNAVAILABLE",
        `${lostName} is incomplete after its copy`,
      );
    for (const file of listExpiredRecords(listing.recordsFiles)) {
      // The backup is complete, and the next run tries the deletion again.
      await services.fileStore.deleteFile(file.uri).catch(() => {});
    }
  };

  for (const file of files.filter(({ isComplete }) => !isComplete)) {
    await deleteIfIncomplete(services, file).catch(rethrowAsDirectoryError);
  }
  await indexUnknownVolumes(services, volumes, createProgressReporter(progress));

  return exportRecords(services, { progress, volumeNames }, async (records) => {
    const groups = splitIntoVolumes(records.mediaFiles);
    const reportProgress = createProgressReporter(progress, RECORDS_END, 1);
    for (const [index, mediaFiles] of groups.entries()) {
      await writeVolume(mediaFiles, (fraction) =>
        reportProgress((index + fraction) / groups.length, "Copying your new photos"),
      );
    }
    const missingMedia = [...missingNames];
    const manifest = { isRecordsOnly: true, missingMedia, volumeNames };
    await writeArchive(
      "records",
      (addEntry, addStreamedEntry) => records.addDataEntry(addStreamedEntry, manifest),
      storeRecords,
    );
    return {
      createdAt: records.createdAt,
      ...(await describeMissingFiles(services.database, missingMedia)),
    };
  });
};
