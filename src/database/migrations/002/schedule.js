import convertRecurrenceChains from "./convertRecurrenceChains.js";

const tablesSql = `
  CREATE TABLE recurrences (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    endDate TEXT CHECK (endDate IS date(endDate))
  ) STRICT;

  -- The first revision holds the pattern and every job field; a later one, only what it changes.
  CREATE TABLE recurrenceRevisions (
    recurrenceId TEXT NOT NULL REFERENCES recurrences (id) ON DELETE CASCADE,
    effectiveDate TEXT NOT NULL CHECK (effectiveDate IS date(effectiveDate)),
    changesJson TEXT NOT NULL CHECK (
      changesJson ->> '$.pattern.rule' IN ('weekly', 'nweekly', 'monthly')
      AND changesJson ->> '$.pattern.interval' BETWEEN 1 AND 52
      AND changesJson ->> 'endDayOffset' BETWEEN 0 AND 30
    ),
    PRIMARY KEY (recurrenceId, effectiveDate)
  ) STRICT;

  -- Dates that have no job and must not get one.
  CREATE TABLE recurrenceExceptions (
    recurrenceId TEXT NOT NULL REFERENCES recurrences (id) ON DELETE CASCADE,
    occurrenceDate TEXT NOT NULL CHECK (occurrenceDate IS date(occurrenceDate)),
    PRIMARY KEY (recurrenceId, occurrenceDate)
  ) STRICT;

  CREATE TABLE timeOffPeriods (
    id TEXT PRIMARY KEY,
    startDate TEXT NOT NULL CHECK (startDate IS date(startDate)),
    endDate TEXT NOT NULL CHECK (endDate IS date(endDate) AND endDate >= startDate),
    -- The keys of the skipped occurrences whose clients have been told.
    notifiedKeysJson TEXT NOT NULL DEFAULT '[]' CHECK (json_type(notifiedKeysJson) = 'array'),
    createdAt INTEGER NOT NULL
  ) STRICT;

  -- No foreign key: the row outlives its job until the event is deleted.
  CREATE TABLE calendarEvents (
    jobId TEXT PRIMARY KEY,
    eventId TEXT NOT NULL,
    -- Lets the sync find a changed or deleted job of any age without a scan.
    pendingChangeCount INTEGER NOT NULL DEFAULT 0
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX recurrencesByClient ON recurrences (clientId);
  CREATE INDEX recurrencesByEndDate ON recurrences (endDate);
  CREATE INDEX timeOffPeriodsByEndDate ON timeOffPeriods (endDate);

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

export default {
  tablesSql,
  convertedTables: ["recurrences"],
  convertRows: convertRecurrenceChains,
  indexesSql,
};
