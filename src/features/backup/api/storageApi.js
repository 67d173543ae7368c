import { getYear, getYearRange, toLocalDate } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";
import { ARCHIVE_NAME_SQL } from "../../photos/api/photoRows.js";
import {
  buildArchiveEntries,
  getMonthBounds,
  isArchivableMonth,
  listMonthKeys,
} from "../lib/photoArchive.js";
import { updateBackupState } from "./backupState.js";
import { runOperation } from "./operationQueue.js";
import { readDatabaseBytes } from "./tablePages.js";
import writePhotoArchive from "./writePhotoArchive.js";

const IS_ARCHIVED_SQL = `${ARCHIVE_NAME_SQL} IS NOT NULL`;
const IS_FINISHED_SQL = "jobs.status IN ('completed', 'cancelled')";
const MONTH_PHOTOS_SQL = "jobs JOIN photos ON jobId = jobs.id WHERE startAt >= ? AND startAt < ?";

// Resolves to `byteCount` and the aggregates `columnsSql` of the rows of `filesSql`, each with a
// fileName. A file of version 1 has no stored size until it has checksums.
const measureFiles = async (
  { database, fileStore, mediaStore },
  { filesSql, columnsSql },
  params,
) => {
  const { unmeasuredJson, ...usage } = await database.getFirst(
    `SELECT ${columnsSql}, TOTAL(byteCount) AS byteCount,
       json_group_array(fileName) FILTER (WHERE byteCount IS NULL) AS unmeasuredJson
     FROM (${filesSql}) LEFT JOIN mediaFiles USING (fileName) WHERE fileName IS NOT NULL`,
    params,
  );
  for (const fileName of JSON.parse(unmeasuredJson)) {
    usage.byteCount += await fileStore.getFileSize(mediaStore.getUri(fileName));
  }
  return usage;
};

// Only a thumbnail's row carries its photo's flags, so that each photo counts once.
const PHOTO_USAGE = {
  filesSql: `WITH monthPhotos AS MATERIALIZED (
      SELECT originalFile, markedFile, thumbnailFile, ${IS_ARCHIVED_SQL} AS isArchived,
        ${IS_FINISHED_SQL} AS isFinished FROM ${MONTH_PHOTOS_SQL})
    SELECT thumbnailFile AS fileName, isArchived, isFinished FROM monthPhotos
    UNION ALL SELECT originalFile, NULL, NULL FROM monthPhotos WHERE NOT isArchived
    UNION ALL SELECT markedFile, NULL, NULL FROM monthPhotos WHERE NOT isArchived`,
  columnsSql: `COUNT(isArchived) AS photoCount, TOTAL(isArchived) AS archivedCount,
    TOTAL(isFinished AND NOT isArchived) AS finishedCount`,
};

const RECEIPT_USAGE = {
  filesSql: `SELECT receiptFile AS fileName
    FROM expenses JOIN expenseReceipts ON expenseId = expenses.id WHERE date BETWEEN ? AND ?`,
  columnsSql: "COUNT(*) AS fileCount",
};

const readMonthUsage = async (services, monthKey) => {
  const { finishedCount, ...usage } = await measureFiles(
    services,
    PHOTO_USAGE,
    getMonthBounds(monthKey),
  );
  const removableCount = isArchivableMonth(monthKey, services.clock.getNow()) ? finishedCount : 0;
  return { monthKey, ...usage, removableCount };
};

const listYears = async ({ database, clock }) => {
  const firstRecord = await database.getFirst(
    "SELECT (SELECT MIN(startAt) FROM jobs) AS startAt, (SELECT MIN(date) FROM expenses) AS date",
  );
  const years = [clock.getNow(), ...Object.values(firstRecord)]
    .filter(Boolean)
    .map((value) => getYear(toLocalDate(value)));
  return [...Array(years[0] - Math.min(...years) + 1).keys()].map((index) => years[0] - index);
};

const storageApi = {
  /**
   * Resolves to `{ year, years, months, receipts, recordBytes, freeBytes }`. `months` has those of
   * `year` with photos: `{ monthKey, photoCount, archivedCount, removableCount, byteCount }`.
   */
  getUsage: async (services, year) => {
    const months = await Promise.all(
      listMonthKeys(year).map((monthKey) => readMonthUsage(services, monthKey)),
    );
    return {
      year,
      years: await listYears(services),
      months: months.filter(({ photoCount }) => photoCount > 0),
      receipts: await measureFiles(services, RECEIPT_USAGE, getYearRange(year)),
      recordBytes: await readDatabaseBytes(services.database),
      freeBytes: await services.fileStore.getFreeBytes(),
    };
  },

  /** Writes the photos of a month's finished jobs. Resolves to the argument of removePhotos. */
  createMonthArchive: async (services, monthKey, progress = {}) => {
    const photos = await services.database.getAll(
      `SELECT photos.*, title, startAt,
         (SELECT name FROM clients WHERE id = jobs.clientId) AS clientName
       FROM ${MONTH_PHOTOS_SQL} AND ${IS_FINISHED_SQL} AND NOT ${IS_ARCHIVED_SQL}
       ORDER BY startAt, jobId, sortIndex, role DESC`,
      getMonthBounds(monthKey),
    );
    if (photos.length === 0 || !isArchivableMonth(monthKey, services.clock.getNow())) {
      throw new AppError("NOT_ARCHIVABLE", `monthKey (${monthKey}) has no removable photo`, {
        userMessage: "This month has no photos that can be removed.",
      });
    }
    const entries = buildArchiveEntries(photos);
    return {
      entries,
      ...(await writePhotoArchive(services, `Job photos ${monthKey}`, entries, progress)),
    };
  },

  /**
   * Deletes the full-size files of each photo that `archive` holds whole. Its row, checksums and
   * thumbnail stay. Resolves to the count of those photos.
   */
  removePhotos: (services, { entries, archiveName, missingFileNames }) =>
    runOperation(async () => {
      const keptPhotoIds = entries
        .filter(({ fileName }) => missingFileNames.includes(fileName))
        .map(({ photoId }) => photoId);
      const savedEntries = entries.filter(({ photoId }) => !keptPhotoIds.includes(photoId));
      await services.database.runTransaction(async (transaction) => {
        await transaction.run(
          `INSERT OR REPLACE INTO archivedPhotoFiles (photoId, fileName, archiveName)
           SELECT photos.id, value ->> 'fileName', ?
           FROM json_each(?) CROSS JOIN photos ON photos.id = value ->> 'photoId'`,
          [archiveName, JSON.stringify(savedEntries)],
        );
        await transaction.insertRows(
          "mediaCleanupQueue",
          savedEntries.map(({ fileName }) => ({ fileName })),
        );
      });
      // The names stay queued if this fails.
      await services.mediaStore.deleteUnreferencedFiles().catch(() => {});
      // The next daily run tries again, in the freed space.
      await updateBackupState(services, { isLowOnSpace: false, lastCheckDate: null });
      return new Set(savedEntries.map(({ photoId }) => photoId)).size;
    }),
};

export default storageApi;
