const tablesSql = `
  CREATE TABLE jobs (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    propertyId TEXT REFERENCES properties (id) ON DELETE SET NULL,
    title TEXT NOT NULL,
    -- NULL follows the property's or the client's address. Starting the job stores that address.
    address TEXT,
    startAt INTEGER NOT NULL,
    -- At most 30 days, so that a range query can bound startAt on both sides.
    endAt INTEGER NOT NULL CHECK (endAt - startAt BETWEEN 1 AND 30 * 86400000),
    status TEXT NOT NULL DEFAULT 'scheduled'
      CHECK (status IN ('scheduled', 'in_progress', 'completed', 'cancelled')),
    priceCents INTEGER CHECK (priceCents >= 0),
    -- Not NULL for a job that is billed by its time entries.
    hourlyRateCents INTEGER CHECK (hourlyRateCents >= 0),
    -- The base charge while the job is cancelled.
    cancellationFeeCents INTEGER CHECK (cancellationFeeCents > 0),
    templateId TEXT,
    recurrenceId TEXT REFERENCES recurrences (id) ON DELETE SET NULL,
    occurrenceDate TEXT,
    notes TEXT,
    startedAt INTEGER,
    completedAt INTEGER,
    -- True while an invoice that is not void bills the job.
    isInvoiced INTEGER NOT NULL DEFAULT 0,
    -- The user marked the job as needing no invoice.
    isInvoiceSkipped INTEGER NOT NULL DEFAULT 0,
    -- The user marked the job as needing no trip.
    isTripSkipped INTEGER NOT NULL DEFAULT 0,
    searchText TEXT NOT NULL,
    createdAt INTEGER NOT NULL,
    UNIQUE (recurrenceId, occurrenceDate)
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX jobsByStart ON jobs (startAt, endAt);
  CREATE INDEX jobsByClient ON jobs (clientId, startAt);
  CREATE INDEX openJobs ON jobs (startAt, endAt, status)
    WHERE status IN ('scheduled', 'in_progress');
  CREATE INDEX uninvoicedJobsByClient ON jobs (clientId, startAt)
    WHERE status = 'completed' AND isInvoiced = 0 AND isInvoiceSkipped = 0;
  CREATE INDEX uninvoicedJobs ON jobs (startAt, priceCents)
    WHERE status = 'completed' AND isInvoiced = 0 AND isInvoiceSkipped = 0;
  CREATE INDEX jobsByProperty ON jobs (propertyId, startAt) WHERE propertyId IS NOT NULL;
  CREATE INDEX jobsForSearch ON jobs (startAt, clientId, searchText);
`;

const convertRows = (transaction) =>
  transaction.executeScript(`
    UPDATE jobs SET address = NULL
    WHERE status IN ('scheduled', 'cancelled') AND startedAt IS NULL
      AND address = (SELECT address FROM clients WHERE id = clientId);
    UPDATE jobs SET address = (SELECT address FROM clients WHERE id = clientId)
    WHERE address IS NULL AND (status IN ('in_progress', 'completed') OR startedAt IS NOT NULL);
  `);

export default { tablesSql, convertRows, indexesSql };
