// Keeps a deposit's unpaid invoice due after its job: the default due days, and at least one day,
// after the job ends. It never makes a due date earlier. It runs in triggers because the jobs and
// recurrence features, which move jobs, cannot import the estimates feature.
const buildDepositDueDateSql = (estimateConditionSql) => `
  UPDATE invoices SET dueDate = deposits.minDueDate, hasCustomDueDate = 1
  FROM (
    SELECT estimates.id,
      date(endAt / 1000, 'unixepoch', 'localtime', max(defaultDueDays, 1) || ' days') AS minDueDate
    FROM estimates CROSS JOIN jobs ON jobs.id = estimates.jobId CROSS JOIN businessProfile
    WHERE ${estimateConditionSql} AND depositCents > 0
  ) AS deposits
  WHERE estimateId = deposits.id AND +dueDate < deposits.minDueDate
    AND status NOT IN ('paid', 'void');
`;

export default `
  CREATE TABLE savedLineItems (
    id TEXT PRIMARY KEY,
    description TEXT NOT NULL,
    unitPriceCents INTEGER NOT NULL CHECK (unitPriceCents >= 0),
    isTaxable INTEGER NOT NULL,
    searchText TEXT NOT NULL
  ) STRICT;
  CREATE INDEX savedLineItemsBySearchText ON savedLineItems (searchText);

  CREATE TABLE estimates (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id) ON DELETE CASCADE,
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    status TEXT NOT NULL DEFAULT 'draft'
      CHECK (status IN ('draft', 'sent', 'accepted', 'declined', 'converted')),
    number TEXT NOT NULL UNIQUE,
    discountType TEXT NOT NULL CHECK (discountType IN ('pct', 'amount')),
    discountValue REAL NOT NULL CHECK (discountValue >= 0),
    taxPct REAL NOT NULL CHECK (taxPct BETWEEN 0 AND 100),
    subtotalCents INTEGER NOT NULL,
    discountCents INTEGER NOT NULL,
    taxCents INTEGER NOT NULL,
    totalCents INTEGER NOT NULL CHECK (totalCents = subtotalCents - discountCents + taxCents),
    depositType TEXT NOT NULL DEFAULT 'pct' CHECK (depositType IN ('pct', 'amount')),
    depositValue REAL NOT NULL DEFAULT 0 CHECK (depositValue >= 0),
    depositCents INTEGER NOT NULL DEFAULT 0,
    signerName TEXT,
    signedAt INTEGER,
    createdAt INTEGER NOT NULL,
    searchText TEXT NOT NULL,
    notes TEXT,
    linesJson TEXT NOT NULL CHECK (json_valid(linesJson)),
    -- The business and the client as they were at signing.
    partiesJson TEXT CHECK (partiesJson IS NULL OR json_valid(partiesJson)),
    logoFile TEXT,
    signatureFile TEXT
  ) STRICT;
  CREATE INDEX estimatesByClient ON estimates (clientId, createdAt);
  CREATE INDEX estimatesByJob ON estimates (jobId, createdAt);
  CREATE INDEX estimatesByStatus ON estimates (status, createdAt);
  CREATE INDEX estimatesByCreation ON estimates (createdAt);

  CREATE TRIGGER estimates_invoiceDelete AFTER DELETE ON invoices
    WHEN OLD.estimateId IS NOT NULL
    BEGIN UPDATE estimates SET status = 'accepted' WHERE id = OLD.estimateId; END;
  CREATE TRIGGER depositDueDate_estimateUpdate AFTER UPDATE OF status, jobId ON estimates
    WHEN NEW.status = 'converted'
    BEGIN ${buildDepositDueDateSql("estimates.id = NEW.id")} END;
  CREATE TRIGGER depositDueDate_jobUpdate AFTER UPDATE OF endAt ON jobs
    WHEN date(NEW.endAt / 1000, 'unixepoch', 'localtime')
      > date(OLD.endAt / 1000, 'unixepoch', 'localtime')
    BEGIN ${buildDepositDueDateSql("estimates.jobId = NEW.id")} END;

  CREATE TABLE jobSignOffs (
    jobId TEXT PRIMARY KEY REFERENCES jobs (id) ON DELETE CASCADE,
    signatureFile TEXT NOT NULL,
    signerName TEXT NOT NULL,
    signedAt INTEGER NOT NULL
  ) STRICT;
`;
