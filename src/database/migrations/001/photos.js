export default `
  CREATE TABLE photos (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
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
    CHECK ((role = 'extra') = (pairId IS NULL)),
    UNIQUE (pairId, role)
  ) STRICT;
  CREATE INDEX photosByJob ON photos (jobId, sortIndex);
`;
