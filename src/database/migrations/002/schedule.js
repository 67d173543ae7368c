const tablesSql = `
  -- Changing the dates of a recurrence ends its row and adds one, so a job's recurrenceId and
  -- occurrenceDate never change.
  CREATE TABLE recurrences (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    jobTemplateJson TEXT NOT NULL CHECK (json_valid(jobTemplateJson)),
    rule TEXT NOT NULL CHECK (rule IN ('weekly', 'nweekly', 'monthly')),
    interval INTEGER NOT NULL CHECK (interval >= 1),
    weekday INTEGER CHECK (weekday BETWEEN 0 AND 6),
    monthDay INTEGER CHECK (monthDay BETWEEN 1 AND 31),
    startDate TEXT NOT NULL,
    endDate TEXT,
    lastGeneratedUntil TEXT NOT NULL,
    -- Dates that generation omits: skipped, or covered by a job of an earlier row.
    excludedDatesJson TEXT NOT NULL DEFAULT '[]' CHECK (json_valid(excludedDatesJson)),
    -- The latest row of the same recurrence set; NULL in that row itself.
    successorId TEXT
  ) STRICT;

  -- No foreign key: the row outlives its job until the event is deleted.
  CREATE TABLE calendarEvents (
    jobId TEXT PRIMARY KEY,
    eventId TEXT NOT NULL,
    -- Lets the sync find a changed or deleted job of any age without a scan.
    pendingChangeCount INTEGER NOT NULL DEFAULT 0
  ) STRICT;

  CREATE TABLE timeOffPeriods (
    id TEXT PRIMARY KEY,
    startDate TEXT NOT NULL,
    endDate TEXT NOT NULL CHECK (endDate >= startDate),
    createdAt INTEGER NOT NULL
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX recurrencesByClient ON recurrences (clientId);
  CREATE INDEX recurrencesByEndDate ON recurrences (endDate);
  CREATE INDEX recurrencesBySuccessor ON recurrences (successorId);

  CREATE INDEX changedCalendarEvents ON calendarEvents (pendingChangeCount)
    WHERE pendingChangeCount > 0;

  CREATE TRIGGER calendarEvents_jobUpdate
    AFTER UPDATE OF clientId, propertyId, title, address, startAt, endAt, status ON jobs
    BEGIN
      UPDATE calendarEvents SET pendingChangeCount = pendingChangeCount + 1 WHERE jobId = OLD.id;
    END;
  CREATE TRIGGER calendarEvents_jobDelete AFTER DELETE ON jobs
    BEGIN
      UPDATE calendarEvents SET pendingChangeCount = pendingChangeCount + 1 WHERE jobId = OLD.id;
    END;
`;

export default { tablesSql, indexesSql };
