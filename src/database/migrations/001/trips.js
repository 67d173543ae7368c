export default `
  -- Only the years that the user entered or edited. Read rates from mileageRatePeriods.
  CREATE TABLE mileageRates (
    effectiveDate TEXT PRIMARY KEY,
    ratePerMile REAL NOT NULL CHECK (ratePerMile >= 0)
  ) STRICT;

  -- The user's rates, plus the IRS rates of every other year while the region is the US.
  -- A period ends on December 31 at the latest, so a year never inherits a rate.
  CREATE VIEW mileageRatePeriods AS
    WITH irsRates (effectiveDate, ratePerMile) AS (
      VALUES ('2020-01-01', 0.575), ('2021-01-01', 0.56), ('2022-01-01', 0.585),
        ('2022-07-01', 0.625), ('2023-01-01', 0.655), ('2024-01-01', 0.67), ('2025-01-01', 0.7),
        ('2026-01-01', 0.725), ('2026-07-01', 0.76)
    ), rates AS (
      SELECT effectiveDate, ratePerMile, 0 AS isPrefilled FROM mileageRates
      UNION ALL
      SELECT effectiveDate, ratePerMile, 1 FROM irsRates
      WHERE (SELECT countryCode FROM businessProfile) = 'US'
        AND substr(effectiveDate, 1, 4) NOT IN (SELECT substr(effectiveDate, 1, 4) FROM mileageRates)
    )
    SELECT effectiveDate, ratePerMile, isPrefilled,
      coalesce(
        date(lead(effectiveDate) OVER yearRates, '-1 day'),
        substr(effectiveDate, 1, 4) || '-12-31'
      ) AS lastDate
    FROM rates
    WINDOW yearRates AS (PARTITION BY substr(effectiveDate, 1, 4) ORDER BY effectiveDate);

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
  -- It covers the sums, which then read no row with a route.
  CREATE INDEX tripsByDate ON trips (date, createdAt, miles);
  CREATE INDEX tripsByJob ON trips (jobId);

  -- valueCents is NULL when the date has no rate. It is not stored, so a new rate rewrites no trip.
  -- Miles have 1 decimal and rates 4, so integer arithmetic rounds half-up exactly.
  CREATE VIEW valuedTrips AS
    SELECT trips.*,
      (CAST(round(miles * 10) * round(ratePerMile * 10000) AS INTEGER) + 500) / 1000 AS valueCents
    FROM trips LEFT JOIN mileageRatePeriods ON date BETWEEN effectiveDate AND lastDate;

  -- The trip between Start and Save. It belongs to this device and is not backed up.
  CREATE TABLE tripRecording (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    startedAt INTEGER NOT NULL,
    stoppedAt INTEGER,
    -- When the last fix arrived, usable or not.
    lastFixAt INTEGER,
    odometerJson TEXT NOT NULL CHECK (json_valid(odometerJson)),
    routePolyline TEXT NOT NULL DEFAULT ''
  ) STRICT;
  CREATE INDEX tripRecordingByJob ON tripRecording (jobId);
`;
