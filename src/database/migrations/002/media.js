// Every column whose name ends in "File" holds the name of a media file.
const MEDIA_COLUMNS = [
  ["businessProfile", "logoFile"],
  ["photos", "originalFile"],
  ["photos", "markedFile"],
  ["photos", "thumbnailFile"],
  ["invoices", "logoFile"],
  ["estimates", "logoFile"],
  ["estimates", "signatureFile"],
  ["jobSignOffs", "signatureFile"],
  ["expenseReceipts", "receiptFile"],
];

const buildColumnSql = ([table, column]) => `
  CREATE INDEX ${table}_${column} ON ${table} (${column}) WHERE ${column} IS NOT NULL;
  CREATE TRIGGER ${table}_${column}_delete AFTER DELETE ON ${table}
    WHEN OLD.${column} IS NOT NULL
    BEGIN INSERT INTO mediaCleanupQueue (fileName) VALUES (OLD.${column}); END;
  CREATE TRIGGER ${table}_${column}_update AFTER UPDATE OF ${column} ON ${table}
    WHEN OLD.${column} IS NOT NULL AND OLD.${column} IS NOT NEW.${column}
    BEGIN INSERT INTO mediaCleanupQueue (fileName) VALUES (OLD.${column}); END;
`;

const buildReferenceSql = ([table, column]) =>
  `EXISTS (SELECT 1 FROM ${table} WHERE ${column} = mediaCleanupQueue.fileName)`;

const buildFileNamesSql = ([table, column]) =>
  `SELECT ${column} AS fileName FROM ${table} WHERE ${column} IS NOT NULL`;

const tablesSql = `
  CREATE TABLE storageState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    mediaDirectory TEXT NOT NULL,
    -- True from the commit of an upgrade until its result has passed the integrity check.
    isUpgradeUnverified INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE unusedMediaDirectories (name TEXT PRIMARY KEY) STRICT;

  CREATE TABLE mediaCleanupQueue (id INTEGER PRIMARY KEY, fileName TEXT NOT NULL) STRICT;

  -- The ZIP header of each media file in the last backup, valid while its digest matches.
  CREATE TABLE backupEntryCache (
    fileName TEXT PRIMARY KEY,
    digest BLOB NOT NULL,
    header BLOB NOT NULL
  ) STRICT, WITHOUT ROWID;

  -- A file of version 1 has no row until its checksums are first needed.
  CREATE TABLE mediaFiles (
    fileName TEXT PRIMARY KEY,
    byteCount INTEGER NOT NULL,
    crc32 INTEGER NOT NULL,
    sha256 TEXT NOT NULL
  ) STRICT;
`;

const indexesSql = `
  ${MEDIA_COLUMNS.map(buildColumnSql).join("")}
  CREATE VIEW mediaCleanupCandidates AS
    SELECT id, fileName, ${MEDIA_COLUMNS.map(buildReferenceSql).join(" OR ")} AS isReferenced
    FROM mediaCleanupQueue;
  CREATE VIEW referencedMediaFiles AS ${MEDIA_COLUMNS.map(buildFileNamesSql).join(" UNION ")};
`;

export default { tablesSql, indexesSql };
