const FILE_COLUMNS = ["thumbnailFile", "originalFile", "markedFile"];

const tablesSql = `
  -- The sums of each job's photos, kept by triggers. An archived photo has only its thumbnail.
  CREATE TABLE jobPhotoUsage (
    jobId TEXT PRIMARY KEY,
    photoCount INTEGER NOT NULL,
    archivedCount INTEGER NOT NULL,
    byteCount INTEGER,
    -- The comma-separated names of the files that have no row in mediaFiles.
    unmeasuredNames TEXT
  ) STRICT, WITHOUT ROWID;
`;

const IS_ARCHIVED_SQL = `EXISTS (SELECT 1 FROM archivedPhotoFiles AS archived
  WHERE photoId = photos.id AND archived.fileName = originalFile)`;

// Key 0 is the thumbnail, which every photo has once.
const buildInsertSql = (conditionSql) => `
  INSERT INTO jobPhotoUsage
  SELECT jobId, sum(key = 0), sum(iif(key = 0, ${IS_ARCHIVED_SQL}, 0)), sum(byteCount),
    group_concat(value) FILTER (WHERE byteCount IS NULL)
  FROM photos CROSS JOIN json_each(json_array(${FILE_COLUMNS}))
    LEFT JOIN mediaFiles ON mediaFiles.fileName = value
  WHERE ${conditionSql} AND value IS NOT NULL AND (key = 0 OR NOT ${IS_ARCHIVED_SQL})
  GROUP BY jobId;`;

const selectFileJobs = (row) =>
  FILE_COLUMNS.map((column) => `SELECT jobId FROM photos WHERE ${column} = ${row}.fileName`).join(
    " UNION ",
  );

// Each is `[table, event, a query of the jobs that the event changes]`.
const TRIGGERS = [
  ["photos", "INSERT", "SELECT NEW.jobId"],
  ["photos", "DELETE", "SELECT OLD.jobId"],
  ["photos", `UPDATE OF jobId, ${FILE_COLUMNS}`, "SELECT OLD.jobId UNION SELECT NEW.jobId"],
  ["archivedPhotoFiles", "INSERT", "SELECT jobId FROM photos WHERE id = NEW.photoId"],
  ["archivedPhotoFiles", "DELETE", "SELECT jobId FROM photos WHERE id = OLD.photoId"],
  ["mediaFiles", "INSERT", selectFileJobs("NEW")],
  ["mediaFiles", "DELETE", selectFileJobs("OLD")],
];

const buildTriggerSql = ([table, event, jobIdsSql]) => `
  CREATE TRIGGER ${table}_usage_${event.split(" ")[0].toLowerCase()} AFTER ${event} ON ${table} BEGIN
    DELETE FROM jobPhotoUsage WHERE jobId IN (${jobIdsSql});
    ${buildInsertSql(`jobId IN (${jobIdsSql})`)}
  END;`;

const indexesSql = buildInsertSql("jobId IS NOT NULL") + TRIGGERS.map(buildTriggerSql).join("");

export default { tablesSql, indexesSql };
