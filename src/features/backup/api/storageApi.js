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

const MONTH_USAGE_SQL = `
  SELECT value ->> 0 AS monthKey, (
    SELECT json_object('photoCount', sum(photoCount), 'archivedCount', sum(archivedCount),
      'finishedCount', total(photoCount - archivedCount) FILTER (WHERE ${IS_FINISHED_SQL}),
      'byteCount', total(byteCount), 'unmeasuredNames', group_concat(unmeasuredNames))
    FROM jobs CROSS JOIN jobPhotoUsage ON jobId = jobs.id
    WHERE startAt >= value ->> 1 AND startAt < value ->> 2) AS usageJson
  FROM json_each(?)`;

const RECEIPT_USAGE_SQL = `
  SELECT count(*) AS fileCount, total(byteCount) AS byteCount,
    group_concat(receiptFile) FILTER (WHERE byteCount IS NULL) AS unmeasuredNames
  FROM expenses CROSS JOIN expenseReceipts ON expenseId = expenses.id
    LEFT JOIN mediaFiles ON fileName = receiptFile
  WHERE date BETWEEN ? AND ?`;

// A file of version 1 has no stored size until it has checksums.
const addUnmeasuredFiles = async ({ fileStore, mediaStore }, { unmeasuredNames, ...usage }) => {
  for (const fileName of unmeasuredNames?.split(",") ?? []) {
    usage.byteCount += await fileStore.getFileSize(mediaStore.getUri(fileName));
  }
  return usage;
};

const readMonths = async (services, year) => {
  const bounds = listMonthKeys(year).map((monthKey) => [monthKey, ...getMonthBounds(monthKey)]);
  const rows = await services.database.getAll(MONTH_USAGE_SQL, [JSON.stringify(bounds)]);
  const months = rows.flatMap(({ monthKey, usageJson }) => {
    const { finishedCount, ...usage } = JSON.parse(usageJson);
    if (!usage.photoCount) return [];
    const removableCount = isArchivableMonth(monthKey, services.clock.getNow()) ? finishedCount : 0;
    return { monthKey, ...usage, removableCount };
  });
  return Promise.all(months.map((month) => addUnmeasuredFiles(services, month)));
};

const readReceipts = async (services, year) =>
  addUnmeasuredFiles(
    services,
    await services.database.getFirst(RECEIPT_USAGE_SQL, getYearRange(year)),
  );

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
    const [years, months, receipts, recordBytes, freeBytes] = await Promise.all([
      listYears(services),
      readMonths(services, year),
      readReceipts(services, year),
      readDatabaseBytes(services.database),
      services.fileStore.getFreeBytes(),
    ]);
    return { year, years, months, receipts, recordBytes, freeBytes };
  },

  /** Writes the photos of a month's finished jobs. Resolves to the argument of removePhotos. */
  createMonthArchive: async (services, monthKey, progress = {}) => {
    const photos = await services.database.getAll(
      `SELECT photos.*, title, startAt,
         (SELECT name FROM clients WHERE id = jobs.clientId) AS clientName
       FROM jobs JOIN photos ON jobId = jobs.id
       WHERE startAt >= ? AND startAt < ? AND ${IS_FINISHED_SQL} AND NOT ${IS_ARCHIVED_SQL}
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
