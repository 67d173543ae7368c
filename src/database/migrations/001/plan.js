export default `
  CREATE TABLE entitlement (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    plan TEXT NOT NULL CHECK (plan IN ('free', 'monthly', 'yearly', 'lifetime')),
    isActive INTEGER NOT NULL,
    expiresAt INTEGER,
    isInTrial INTEGER NOT NULL
  ) STRICT;
  INSERT INTO entitlement VALUES (1, 'free', 0, NULL, 0);

  CREATE TABLE usageCounters (
    monthKey TEXT PRIMARY KEY,
    jobsCreated INTEGER NOT NULL DEFAULT 0 CHECK (jobsCreated >= 0),
    pdfsGenerated INTEGER NOT NULL DEFAULT 0 CHECK (pdfsGenerated >= 0)
  ) STRICT;
`;
