export default `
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
    lastGeneratedUntil TEXT NOT NULL
  ) STRICT;
  CREATE INDEX recurrencesByClient ON recurrences (clientId);

  -- No foreign key: the row outlives its job until the event is deleted.
  CREATE TABLE calendarEvents (
    jobId TEXT PRIMARY KEY,
    eventId TEXT NOT NULL
  ) STRICT;
`;
