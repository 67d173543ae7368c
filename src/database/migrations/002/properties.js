const tablesSql = `
  CREATE TABLE properties (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    kind TEXT NOT NULL CHECK (kind IN ('site', 'vehicle')),
    name TEXT NOT NULL,
    address TEXT,
    plate TEXT,
    accessNotes TEXT,
    -- The usual title, price, checklist and times of its jobs.
    defaultTitle TEXT,
    defaultPriceCents INTEGER CHECK (defaultPriceCents >= 0),
    defaultTemplateId TEXT,
    defaultStartMinute INTEGER CHECK (defaultStartMinute BETWEEN 0 AND 1439),
    defaultEndMinute INTEGER CHECK (defaultEndMinute BETWEEN defaultStartMinute + 1 AND 1439),
    rebookInterval INTEGER CHECK (rebookInterval >= 1),
    rebookUnit TEXT CHECK (rebookUnit IN ('week', 'month')),
    rebookSnoozeDate TEXT,
    isArchived INTEGER NOT NULL DEFAULT 0,
    searchText TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX propertiesByClient ON properties (clientId);
`;

export default { tablesSql, indexesSql };
