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
    isTaxExempt INTEGER NOT NULL DEFAULT 0,
    -- NULL follows businessProfile.defaultDueDays.
    dueDays INTEGER CHECK (dueDays >= 0),
    rebookInterval INTEGER CHECK (rebookInterval >= 1),
    rebookUnit TEXT CHECK (rebookUnit IN ('week', 'month')),
    rebookSnoozeDate TEXT,
    reviewRequestedAt INTEGER,
    isWalkIn INTEGER NOT NULL DEFAULT 0,
    closeoutChoicesJson TEXT NOT NULL DEFAULT '{}' CHECK (json_valid(closeoutChoicesJson)),
    isArchived INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX clientsBySortName ON clients (isArchived, sortName);
  CREATE INDEX clientsForSearch ON clients (searchText, id);
`;

export default { tablesSql, indexesSql };
