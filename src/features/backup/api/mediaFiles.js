import { computeChecksums, computeCrc32, computeSha256 } from "../../../helpers/checksums.js";
import { formatLongDate } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";
import { getPhotoName } from "../../photos/lib/photoLabels.js";
import { ENTRY_OVERHEAD_BYTES, MEDIA_ENTRY_PREFIX } from "../constants.js";

const CHECKSUM_BATCH_SIZE = 200;
const MAX_NAMED_FILE_COUNT = 10;

/**
 * Resolves to `[{ fileName, byteCount, crc32, sha256 }]` of the files that rows need, less those in
 * the volumes `volumeNames`. The checksums are null for a file that has never been readable.
 */
export const listMediaFiles = async (executor, volumeNames = []) =>
  JSON.parse(
    await executor.getValue(
      `SELECT json_group_array(json_object(
         'fileName', fileName, 'byteCount', byteCount, 'crc32', crc32, 'sha256', sha256))
       FROM (SELECT fileName FROM referencedMediaFiles
             EXCEPT SELECT value FROM backupVolumes, json_each(fileNamesJson)
             WHERE name IN (SELECT value FROM json_each(?)))
       LEFT JOIN mediaFiles USING (fileName)`,
      [JSON.stringify(volumeNames)],
    ),
  );

export const sumEntryBytes = (files) =>
  sumBy(files, (file) => file.byteCount + ENTRY_OVERHEAD_BYTES);

/** The slow CRC-32 runs only after a mismatch, where it shows that the digest is the damaged part. */
export const matchesChecksums = async (services, bytes, { sha256, crc32 }) =>
  (await computeSha256(services, bytes)) === sha256 || computeCrc32(bytes) === crc32;

const readNonEmptyFile = async ({ fileStore }, uri) => {
  const bytes = await fileStore.readBytes(uri).catch(() => null);
  return bytes?.length > 0 ? bytes : null;
};

/** Resolves to null when the file is missing, empty or differs from `checksums`. */
export const readIntactFile = async (services, uri, checksums) => {
  const bytes = checksums.sha256 && (await readNonEmptyFile(services, uri));
  return bytes && (await matchesChecksums(services, bytes, checksums)) ? bytes : null;
};

/** Takes the checksums of the files that version 1 stored. */
export const addMissingChecksums = async (services, reportProgress) => {
  const { database, mediaStore } = services;
  const files = await database.getAll(
    "SELECT fileName FROM referencedMediaFiles EXCEPT SELECT fileName FROM mediaFiles",
  );
  const rows = [];
  for (const [index, { fileName }] of files.entries()) {
    await reportProgress(index / files.length, "Checking your photos");
    const bytes = await readNonEmptyFile(services, mediaStore.getUri(fileName));
    if (bytes) rows.push({ fileName, ...(await computeChecksums(services, bytes)) });
    if (rows.length < CHECKSUM_BATCH_SIZE && index < files.length - 1) continue;
    await database.runTransaction(
      (transaction) => transaction.insertRows("mediaFiles", rows.splice(0)),
      { isSilent: true },
    );
  }
};

/**
 * Adds each intact file to a ZIP, as `file.entryName` or in the media directory, and awaits
 * `onFile(fraction)` before each. Resolves to the names of the others.
 */
export const addMediaEntries = async (services, files, addEntry, onFile) => {
  const missingFileNames = [];
  for (const [index, file] of files.entries()) {
    await onFile(index / files.length);
    const { fileName, entryName = MEDIA_ENTRY_PREFIX + fileName, crc32 } = file;
    const bytes = await readIntactFile(services, services.mediaStore.getUri(fileName), file);
    if (bytes) await addEntry(entryName, bytes, crc32);
    else missingFileNames.push(fileName);
  }
  return missingFileNames;
};

const describeFile = async (executor, fileName) => {
  const photo = await executor.getFirst(
    `SELECT photos.*, title, (SELECT name FROM clients WHERE id = jobs.clientId) AS clientName
     FROM photos LEFT JOIN jobs ON jobs.id = jobId
     WHERE originalFile = ? OR markedFile = ? OR thumbnailFile = ? LIMIT 1`,
    [fileName, fileName, fileName],
  );
  if (photo) {
    const name = getPhotoName(photo) + (photo.thumbnailFile === fileName ? " (preview)" : "");
    return [name, photo.title, photo.clientName, formatLongDate(photo.takenAt)];
  }
  const expense = await executor.getFirst(
    "SELECT vendor, date FROM expenses JOIN expenseReceipts ON expenseId = expenses.id WHERE receiptFile = ? LIMIT 1",
    [fileName],
  );
  if (expense) return ["Receipt", expense.vendor, formatLongDate(expense.date)];
  return [{ svg: "A signature", png: "A logo" }[fileName.split(".").at(-1)] ?? "An image"];
};

/** Resolves to `{ missingFileCount, missingFileLabels }`, which names the first few for the user. */
export const describeMissingFiles = async (executor, fileNames) => {
  const missingFileLabels = [];
  for (const fileName of fileNames.slice(0, MAX_NAMED_FILE_COUNT)) {
    missingFileLabels.push((await describeFile(executor, fileName)).filter(Boolean).join(", "));
  }
  return { missingFileCount: fileNames.length, missingFileLabels };
};
