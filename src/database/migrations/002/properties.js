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
    defaultHourlyRateCents INTEGER CHECK (defaultHourlyRateCents > 0),
    defaultTemplateId TEXT,
    defaultStartMinute INTEGER CHECK (defaultStartMinute BETWEEN 0 AND 1439),
    defaultEndMinute INTEGER CHECK (defaultEndMinute BETWEEN defaultStartMinute + 1 AND 1439),
    isArchived INTEGER NOT NULL DEFAULT 0,
    searchText TEXT NOT NULL,
    createdAt INTEGER NOT NULL
  ) STRICT;

  -- A host's calendar that a property follows.
  CREATE TABLE calendarFeeds (
    id TEXT PRIMARY KEY,
    propertyId TEXT NOT NULL REFERENCES properties (id) ON DELETE CASCADE,
    -- Its id on this phone; NULL after a restore.
    calendarId TEXT,
    title TEXT NOT NULL,
    -- Whether each kind of event is a stay, by its digest: a title can be a guest's name.
    kindChoicesJson TEXT NOT NULL CHECK (json_type(kindChoicesJson) = 'object'),
    createdAt INTEGER NOT NULL
  ) STRICT;

  -- One row for each checkout day of a property.
  CREATE TABLE stays (
    id TEXT PRIMARY KEY,
    propertyId TEXT NOT NULL REFERENCES properties (id) ON DELETE CASCADE,
    -- NULL once its calendar is unfollowed.
    feedId TEXT REFERENCES calendarFeeds (id) ON DELETE CASCADE,
    eventId TEXT,
    checkInDate TEXT NOT NULL CHECK (checkInDate IS date(checkInDate)),
    checkoutDate TEXT NOT NULL CHECK (checkoutDate IS date(checkoutDate)),
    jobId TEXT UNIQUE REFERENCES jobs (id) ON DELETE SET NULL,
    -- False once its turnover was generated or skipped, so a deleted job does not return.
    isPending INTEGER NOT NULL DEFAULT 1,
    -- Its event is gone from the calendar, and the user has not decided about its job.
    isMissing INTEGER NOT NULL DEFAULT 0,
    movedAt INTEGER,
    createdAt INTEGER NOT NULL
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX propertiesByClient ON properties (clientId);
  CREATE INDEX calendarFeedsByProperty ON calendarFeeds (propertyId);
  CREATE INDEX staysByProperty ON stays (propertyId, checkoutDate);
  CREATE INDEX staysByCheckout ON stays (checkoutDate);
  CREATE INDEX staysByFeed ON stays (feedId);
`;

export default { tablesSql, indexesSql };
