export default `
  -- Custom templates only: the built-in ones are constants.
  CREATE TABLE checklistTemplates (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    itemsJson TEXT NOT NULL CHECK (json_valid(itemsJson)),
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    title TEXT NOT NULL,
    address TEXT,
    startAt INTEGER NOT NULL,
    endAt INTEGER NOT NULL CHECK (endAt > startAt),
    status TEXT NOT NULL DEFAULT 'scheduled'
      CHECK (status IN ('scheduled', 'in_progress', 'completed', 'cancelled')),
    priceCents INTEGER CHECK (priceCents >= 0),
    templateId TEXT,
    recurrenceId TEXT REFERENCES recurrences (id) ON DELETE SET NULL,
    occurrenceDate TEXT,
    notes TEXT,
    startedAt INTEGER,
    completedAt INTEGER,
    -- True while an invoice that is not void bills the job.
    isInvoiced INTEGER NOT NULL DEFAULT 0,
    searchText TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    UNIQUE (recurrenceId, occurrenceDate)
  ) STRICT;
  CREATE INDEX jobsByStart ON jobs (startAt);
  CREATE INDEX jobsByClient ON jobs (clientId, startAt);
  CREATE INDEX uninvoicedJobs ON jobs (startAt) WHERE status = 'completed' AND isInvoiced = 0;

  CREATE TABLE checklistItems (
    id TEXT PRIMARY KEY,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    text TEXT NOT NULL,
    isRequired INTEGER NOT NULL,
    isDone INTEGER NOT NULL DEFAULT 0,
    sortIndex INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX checklistItemsByJob ON checklistItems (jobId, sortIndex);
`;
