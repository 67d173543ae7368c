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
    -- Both photos of a pair have the same value.
    sortIndex INTEGER NOT NULL,
    -- An estimate's photo reaches its job as a second row that names the same files.
    CHECK ((jobId IS NULL) != (estimateId IS NULL)),
    CHECK ((role = 'extra') = (pairId IS NULL)),
    UNIQUE (pairId, role)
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
    -- The digest of what the signer was shown. NULL for a signature of version 1.
    contentDigest TEXT,
    PRIMARY KEY (jobId, stage)
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX photosByJob ON photos (jobId, sortIndex);
  CREATE INDEX photosByEstimate ON photos (estimateId, sortIndex) WHERE estimateId IS NOT NULL;
  CREATE INDEX photosByProblem ON photos (problemId) WHERE problemId IS NOT NULL;
  CREATE INDEX jobProblemsByJob ON jobProblems (jobId, createdAt);
`;

export default { tablesSql, indexesSql };
