export default `
  CREATE TABLE mileageRates (
    effectiveDate TEXT PRIMARY KEY,
    ratePerMile REAL NOT NULL CHECK (ratePerMile >= 0)
  ) STRICT;

  CREATE TABLE trips (
    id TEXT PRIMARY KEY,
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    date TEXT NOT NULL,
    miles REAL NOT NULL CHECK (miles >= 0),
    -- Miles at the rate in effect on the date, rounded; NULL when there is no rate.
    valueCents INTEGER,
    source TEXT NOT NULL CHECK (source IN ('gps', 'manual')),
    startedAt INTEGER,
    endedAt INTEGER,
    createdAt INTEGER NOT NULL,
    origin TEXT,
    destination TEXT,
    purpose TEXT NOT NULL,
    routePolyline TEXT
  ) STRICT;
  CREATE INDEX tripsByDate ON trips (date, createdAt);
  CREATE INDEX tripsByJob ON trips (jobId);
`;
