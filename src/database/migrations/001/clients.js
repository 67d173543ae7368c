export default `
  CREATE TABLE clients (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    phone TEXT,
    email TEXT,
    address TEXT,
    notes TEXT,
    sortName TEXT NOT NULL,
    searchText TEXT NOT NULL,
    nameKey TEXT NOT NULL,
    phoneKey TEXT,
    emailKey TEXT,
    isArchived INTEGER NOT NULL DEFAULT 0,
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX clientsBySortName ON clients (isArchived, sortName);
`;
