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
  ["expenses", "receiptFile"],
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

export default `
  CREATE TABLE storageState (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    mediaDirectory TEXT NOT NULL
  ) STRICT;
  INSERT INTO storageState VALUES (1, 'media');

  CREATE TABLE mediaCleanupQueue (id INTEGER PRIMARY KEY, fileName TEXT NOT NULL) STRICT;
  ${MEDIA_COLUMNS.map(buildColumnSql).join("")}
  CREATE VIEW mediaCleanupCandidates AS
    SELECT id, fileName, ${MEDIA_COLUMNS.map(buildReferenceSql).join(" OR ")} AS isReferenced
    FROM mediaCleanupQueue;
`;
