const tablesSql = `
  -- Only the years that the user entered or edited.
  CREATE TABLE mileageRates (
    effectiveDate TEXT PRIMARY KEY,
    ratePerMile REAL NOT NULL CHECK (ratePerMile >= 0)
  ) STRICT;

  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    date TEXT NOT NULL,
    miles REAL NOT NULL CHECK (miles >= 0),
    source TEXT NOT NULL CHECK (source IN ('gps', 'manual')),
    startedAt INTEGER,
    endedAt INTEGER,
    createdAt INTEGER NOT NULL,
    origin TEXT,
    destination TEXT,
    purpose TEXT NOT NULL,
    routePolyline TEXT
  ) STRICT;

  -- The trip between Start and Save. It belongs to this device and is not backed up.
  CREATE TABLE tripRecording (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    startedAt INTEGER NOT NULL,
    stoppedAt INTEGER,
    -- When it last went on after Stop.
    resumedAt INTEGER,
    -- The start of the first long interval without a usable fix.
    gapStartAt INTEGER,
    -- The unsaved fields of its form.
    draftJson TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(draftJson)),
    -- When the last fix arrived, usable or not.
    lastFixAt INTEGER,
    odometerJson TEXT NOT NULL CHECK (json_valid(odometerJson)),
    routePolyline TEXT NOT NULL DEFAULT ''
  ) STRICT;

  CREATE TABLE odometerReadings (
    year INTEGER PRIMARY KEY,
    startMiles REAL CHECK (startMiles >= 0),
    endMiles REAL CHECK (endMiles >= 0),
    commutingMiles REAL CHECK (commutingMiles >= 0)
  ) STRICT;
`;

const indexesSql = `
  -- It covers the sums, which then read no row with a route.
  CREATE INDEX tripsByDate ON trips (date, createdAt, miles);
  CREATE INDEX tripsByJob ON trips (jobId, purpose);
  CREATE INDEX tripsByEndpoints ON trips (
    lower(replace(replace(replace(replace(origin, ' ', ''), ',', ''), '.', ''), char(10), '')),
    lower(replace(replace(replace(replace(destination, ' ', ''), ',', ''), '.', ''), char(10), '')),
    date
  );
  CREATE INDEX tripRecordingByJob ON tripRecording (jobId);
`;

export default { tablesSql, indexesSql };
