import { copyRows } from "../replaceSchema.js";

const tablesSql = `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    jobId TEXT REFERENCES jobs (id) ON DELETE CASCADE,
    estimateId TEXT REFERENCES estimates (id) ON DELETE CASCADE,
    problemId TEXT REFERENCES jobProblems (id) ON DELETE CASCADE,
    pairId TEXT,
    role TEXT NOT NULL CHECK (role IN ('before', 'after', 'extra')),
    originalFile TEXT NOT NULL,
    markedFile TEXT,
    thumbnailFile TEXT NOT NULL,
    annotationsJson TEXT CHECK (annotationsJson IS NULL OR json_valid(annotationsJson)),
    width INTEGER NOT NULL,
    height INTEGER NOT NULL,
    caption TEXT,
    takenAt INTEGER NOT NULL,
    -- The in-app camera's zoom, which it repeats for the After.
    zoomLevel INTEGER NOT NULL DEFAULT 0,
    -- Both photos of a pair have the same value.
    sortIndex INTEGER NOT NULL,
    -- An estimate's photo reaches its job as a second row that names the same files.
    CHECK ((jobId IS NULL) != (estimateId IS NULL)),
    CHECK ((role = 'extra') = (pairId IS NULL)),
    CHECK (problemId IS NULL OR role = 'extra'),
    UNIQUE (pairId, role)
  ) STRICT;

  -- Camera files that are not photos yet. It has no foreign keys, because a backup excludes it.
  CREATE TABLE pendingShots (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL,
    replacedPhotoId TEXT,
    columnsJson TEXT NOT NULL CHECK (json_valid(columnsJson))
  ) STRICT;

  CREATE TABLE jobProblems (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('damage', 'supplies', 'left_behind', 'other')),
    note TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE jobSignOffs (
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    stage TEXT NOT NULL DEFAULT 'after' CHECK (stage IN ('before', 'after')),
    signatureFile TEXT NOT NULL,
    signerName TEXT NOT NULL,
    signedAt INTEGER NOT NULL,
    waiverText TEXT,
    -- What the signer was shown, as arrays of entries by part.
    contentJson TEXT NOT NULL CHECK (json_valid(contentJson)),
    PRIMARY KEY (jobId, stage)
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX photosByJob ON photos (jobId, sortIndex);
  CREATE INDEX photosByEstimate ON photos (estimateId, sortIndex) WHERE estimateId IS NOT NULL;
  CREATE INDEX photosByProblem ON photos (problemId) WHERE problemId IS NOT NULL;
  CREATE INDEX jobProblemsByJob ON jobProblems (jobId, createdAt);
`;

// A sign-off of version 1 covers its job as it is at the upgrade.
const CONTENT_SQL = `json_object(
  'checklist', (
    SELECT json_group_array(json_array(NULL, text, isDone, NULL))
    FROM old_checklistItems WHERE jobId = old_jobSignOffs.jobId),
  'notes', (
    SELECT json_group_array(notes) FROM old_jobs
    WHERE id = old_jobSignOffs.jobId AND notes != ''),
  'problems', json_array(),
  'photos', (
    SELECT json_group_array(json_array(
      originalFile, role, caption,
      (SELECT json_group_array(json(value)) FROM json_each(annotationsJson)
       WHERE value ->> 'type' != 'blur'),
      pairId))
    FROM old_photos WHERE jobId = old_jobSignOffs.jobId))`;

const convertRows = async (transaction) => {
  // They are dropped with their tables.
  await transaction.executeScript(`
    CREATE INDEX oldChecklistItemsByJob ON old_checklistItems (jobId);
    CREATE INDEX oldPhotosByJob ON old_photos (jobId);`);
  await copyRows(transaction, "jobSignOffs", { contentJson: CONTENT_SQL });
};

export default { tablesSql, indexesSql, convertedTables: ["jobSignOffs"], convertRows };
