const tablesSql = `
  CREATE TABLE timeEntries (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    -- NULL while the timer runs.
    endedAt INTEGER CHECK (endedAt >= startedAt)
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX timeEntriesByJob ON timeEntries (jobId, startedAt);
  CREATE UNIQUE INDEX runningTimeEntry ON timeEntries (endedAt IS NULL) WHERE endedAt IS NULL;
`;

export default { tablesSql, indexesSql };
