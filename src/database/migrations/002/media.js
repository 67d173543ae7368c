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
  ["recoveredPhotos", "imageFile"],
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

// A photo does not keep a file that the user has archived.
const buildRowsSql = (table, column) =>
  `${table} WHERE ${column} IS NOT NULL` +
  (table === "photos"
    ? ` AND NOT EXISTS (SELECT 1 FROM archivedPhotoFiles AS archived
        WHERE photoId = photos.id AND archived.fileName = ${column})`
    : "");

const buildReferenceSql = ([table, column]) =>
  `EXISTS (SELECT 1 FROM ${buildRowsSql(table, column)} AND ${column} = mediaCleanupQueue.fileName)`;

const buildFileNamesSql = ([table, column]) =>
  `SELECT ${column} AS fileName FROM ${buildRowsSql(table, column)}`;

const tablesSql = `
  CREATE TABLE storageState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    -- True from the commit of an upgrade until its result has passed the integrity check.
    isUpgradeUnverified INTEGER NOT NULL DEFAULT 0,
    schemaText TEXT
  ) STRICT;

  -- What an interrupted restore of version 1 left. The upgrade deletes these directories.
  CREATE TABLE unusedMediaDirectories (name TEXT PRIMARY KEY) STRICT;

  CREATE TABLE mediaCleanupQueue (id INTEGER PRIMARY KEY, fileName TEXT NOT NULL) STRICT;

  -- A file of version 1 has no row until its checksums are first needed.
  CREATE TABLE mediaFiles (
    fileName TEXT PRIMARY KEY,
    byteCount INTEGER NOT NULL,
    crc32 INTEGER NOT NULL,
    sha256 TEXT NOT NULL
  ) STRICT;

  -- The files that a restore wrote, until the next launch has checked them.
  CREATE TABLE unverifiedMediaFiles (fileName TEXT NOT NULL, byteCount INTEGER NOT NULL) STRICT;

  -- A photo's file that the user saved in the ZIP archiveName and removed from the phone.
  CREATE TABLE archivedPhotoFiles (
    photoId TEXT NOT NULL REFERENCES photos (id) ON DELETE CASCADE,
    fileName TEXT NOT NULL,
    archiveName TEXT NOT NULL,
    PRIMARY KEY (photoId, fileName)
  ) STRICT;

  -- An image that a recovery found without a record, until the user assigns or deletes it.
  CREATE TABLE recoveredPhotos (imageFile TEXT NOT NULL) STRICT;

  -- The intact media files of each known volume of a backup directory.
  CREATE TABLE backupVolumes (name TEXT PRIMARY KEY, fileNamesJson TEXT NOT NULL) STRICT;

  -- The next document numbers of each business whose data was replaced on this phone.
  CREATE TABLE retainedNumberings (
    businessId INTEGER NOT NULL,
    invoicePrefix TEXT NOT NULL,
    nextInvoiceNo INTEGER NOT NULL,
    nextEstimateNo INTEGER NOT NULL
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX archivedPhotoFilesByName ON archivedPhotoFiles (fileName);
  ${MEDIA_COLUMNS.map(buildColumnSql).join("")}
  CREATE VIEW mediaCleanupCandidates AS
    SELECT id, fileName, ${MEDIA_COLUMNS.map(buildReferenceSql).join(" OR ")} AS isReferenced
    FROM mediaCleanupQueue;
  CREATE VIEW referencedMediaFiles AS ${MEDIA_COLUMNS.map(buildFileNamesSql).join(" UNION ")};
`;

export default { tablesSql, convertedTables: ["backupEntryCache"], indexesSql };
