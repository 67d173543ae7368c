const tablesSql = `
  CREATE TABLE timeEntries (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    startedAt INTEGER NOT NULL,
    -- NULL while the timer runs.
    endedAt INTEGER CHECK (endedAt >= startedAt),
    -- When a timer stopped far past its expected end, which endedAt holds until the user answers.
    overrunAt INTEGER,
    -- Kept by triggers of billedSources.
    isInvoiced INTEGER NOT NULL DEFAULT 0
  ) STRICT;
`;

const buildTriggerSql = (name, event, row) => `
  CREATE TRIGGER timeEntries_${name} AFTER ${event} ON timeEntries BEGIN
    UPDATE jobs SET hasUnbilledTime = EXISTS (
      SELECT 1 FROM timeEntries WHERE jobId = jobs.id AND NOT timeEntries.isInvoiced)
    WHERE id = ${row}.jobId;
  END;`;

const indexesSql = `
  CREATE INDEX timeEntriesByJob ON timeEntries (jobId, startedAt, endedAt);
  CREATE INDEX timeEntriesByStart ON timeEntries (startedAt, endedAt, jobId);
  CREATE UNIQUE INDEX runningTimeEntry ON timeEntries (endedAt IS NULL) WHERE endedAt IS NULL;
  CREATE INDEX overrunTimeEntries ON timeEntries (overrunAt) WHERE overrunAt IS NOT NULL;

  ${buildTriggerSql("insert", "INSERT", "NEW")}
  ${buildTriggerSql("update", "UPDATE OF isInvoiced", "NEW")}
  ${buildTriggerSql("delete", "DELETE", "OLD")}
`;

export default { tablesSql, indexesSql };
