import { groupBy } from "../../src/helpers/arrays.js";
import { sumBy } from "../../src/helpers/numbers.js";

const SEARCH_TEXTS_SQL = ["jobs", "invoices", "estimates", "expenses"]
  .map((table) => `SELECT '${table}' AS tableName, searchText FROM ${table}`)
  .join(" UNION ALL ");

const computeSearchWords = async (database) => {
  const entries = (await database.getAll(SEARCH_TEXTS_SQL)).flatMap(({ tableName, searchText }) =>
    searchText.split(" ").map((word) => [tableName, word.replace(/\d/g, "0")]),
  );
  return groupBy(entries, String).map(([, group]) => [...group[0], group.length]);
};

const computeLookupWords = async (database) =>
  (await database.getAll("SELECT id, lookupText FROM clients")).flatMap(({ id, lookupText }) =>
    [...new Set(lookupText.split(" "))].map((word) => [word, id]),
  );

const computePhotoUsage = async (database) => {
  const files = await database.getAll("SELECT fileName, byteCount FROM mediaFiles");
  const byteCounts = new Map(files.map(Object.values));
  const photos = await database.getAll(
    `SELECT *, (id, originalFile) IN (SELECT photoId, fileName FROM archivedPhotoFiles) AS isArchived
     FROM photos WHERE jobId IS NOT NULL`,
  );
  return groupBy(photos, ({ jobId }) => jobId).map(([jobId, jobPhotos]) => {
    const fileNames = jobPhotos.flatMap(
      ({ isArchived, thumbnailFile, originalFile, markedFile }) =>
        isArchived ? thumbnailFile : [thumbnailFile, originalFile, markedFile],
    );
    const archivedCount = jobPhotos.filter(({ isArchived }) => isArchived).length;
    const byteCount = sumBy(fileNames, (fileName) => byteCounts.get(fileName) ?? 0);
    return [jobId, jobPhotos.length, archivedCount, byteCount];
  });
};

const DERIVED_TABLES = [
  ["SELECT * FROM searchWords", computeSearchWords],
  ["SELECT * FROM clientLookupWords", computeLookupWords],
  [
    "SELECT jobId, photoCount, archivedCount, coalesce(byteCount, 0) FROM jobPhotoUsage",
    computePhotoUsage,
  ],
];

/** Compares each table that triggers keep with one that is computed from the records. */
const expectDerivedTables = async (database) => {
  for (const [sql, computeRows] of DERIVED_TABLES) {
    const rows = (await database.getAll(sql)).map(Object.values);
    expect(rows.map(String).sort()).toEqual((await computeRows(database)).map(String).sort());
  }
};

export default expectDerivedTables;
