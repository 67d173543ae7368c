const tablesSql = `
  CREATE TABLE clients (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    phone TEXT,
    email TEXT,
    address TEXT,
    notes TEXT,
    sortName TEXT NOT NULL,
    searchText TEXT NOT NULL,
    -- The words under which a possible duplicate finds it.
    lookupText TEXT NOT NULL DEFAULT '',
    isTaxExempt INTEGER NOT NULL DEFAULT 0,
    -- NULL follows businessProfile.defaultDueDays.
    dueDays INTEGER CHECK (dueDays >= 0),
    reviewRequestedAt INTEGER,
    -- The one client that takes payments from people who are not saved as clients.
    isWalkIn INTEGER NOT NULL DEFAULT 0,
    -- What the user chose last time on the sheet that follows completing a job.
    closeoutChoicesJson TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(closeoutChoicesJson)),
    isArchived INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  ) STRICT;

  -- When to book a client, or one of its properties, again after its last job.
  CREATE TABLE rebookRules (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    propertyId TEXT UNIQUE REFERENCES properties (id) ON DELETE CASCADE,
    interval INTEGER NOT NULL CHECK (interval BETWEEN 1 AND 104),
    unit TEXT NOT NULL CHECK (unit IN ('week', 'month')),
    snoozeDate TEXT,
    -- When the rule was set or snoozed.
    updatedAt INTEGER NOT NULL,
    contactedAt INTEGER
  ) STRICT;
`;

const indexesSql = `
  -- It covers the search.
  CREATE INDEX clientsBySortName ON clients (isArchived, sortName, searchText, id);
  CREATE UNIQUE INDEX walkInClient ON clients (isWalkIn) WHERE isWalkIn;
  CREATE UNIQUE INDEX rebookRulesByOwner ON rebookRules (clientId, coalesce(propertyId, ''));
`;

export default { tablesSql, indexesSql };
