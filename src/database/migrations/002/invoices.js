const IS_OPEN_SQL = "status IN ('issued', 'partly_paid')";
// List order: open invoices by due date, then drafts, then paid and void ones, newest first.
const SORT_GROUP_SQL = `CASE WHEN ${IS_OPEN_SQL} THEN 0 WHEN status = 'draft' THEN 1 ELSE 2 END`;
const OPEN_DUE_DATE_SQL = `CASE WHEN ${IS_OPEN_SQL} THEN dueDate END`;

const INCREMENT_COUNT_SQL = `
  INSERT INTO invoiceStatusCounts VALUES (NEW.status, 1)
    ON CONFLICT (status) DO UPDATE SET invoiceCount = invoiceCount + 1;`;
const DECREMENT_COUNT_SQL = `
  UPDATE invoiceStatusCounts SET invoiceCount = invoiceCount - 1 WHERE status = OLD.status;
  DELETE FROM invoiceStatusCounts WHERE invoiceCount = 0;`;

const tablesSql = `
  CREATE TABLE invoices (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id),
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    status TEXT NOT NULL DEFAULT 'draft'
      CHECK (status IN ('draft', 'issued', 'partly_paid', 'paid', 'void')),
    number TEXT UNIQUE,
    numberPrefix TEXT,
    sequenceNo INTEGER,
    discountType TEXT NOT NULL CHECK (discountType IN ('pct', 'amount')),
    discountValue REAL NOT NULL CHECK (discountValue >= 0),
    taxPct REAL NOT NULL CHECK (taxPct BETWEEN 0 AND 100),
    isTaxIncluded INTEGER NOT NULL DEFAULT 0,
    -- Created for the exact amount of one payment.
    isSale INTEGER NOT NULL DEFAULT 0,
    subtotalCents INTEGER NOT NULL,
    discountCents INTEGER NOT NULL,
    taxCents INTEGER NOT NULL,
    tipCents INTEGER NOT NULL CHECK (tipCents >= 0),
    totalCents INTEGER NOT NULL
      CHECK (totalCents = subtotalCents - discountCents + iif(isTaxIncluded, 0, taxCents) + tipCents),
    -- The sum of its allocations. Negative when a payment is returned after a refund from it.
    paidCents INTEGER NOT NULL DEFAULT 0,
    -- The write-offs of its refunds, plus balanceWriteOffCents.
    writeOffCents INTEGER NOT NULL DEFAULT 0 CHECK (writeOffCents >= 0),
    -- The unpaid amount that the user wrote off.
    balanceWriteOffCents INTEGER NOT NULL DEFAULT 0
      CHECK (balanceWriteOffCents BETWEEN 0 AND writeOffCents),
    -- 0 when void. An overpayment is payments.creditCents.
    balanceCents INTEGER NOT NULL,
    issuedAt INTEGER,
    issueDate TEXT,
    -- The issue date chosen for a draft. NULL follows the day on which it is issued.
    draftIssueDate TEXT,
    voidDate TEXT,
    dueDate TEXT NOT NULL,
    -- False while a draft follows the default terms, which count from its issue date.
    hasCustomDueDate INTEGER NOT NULL DEFAULT 0,
    lastReminderAt INTEGER,
    createdAt INTEGER NOT NULL,
    searchText TEXT NOT NULL DEFAULT '',
    notes TEXT,
    terms TEXT,
    linesJson TEXT NOT NULL CHECK (json_valid(linesJson)),
    -- The business and the client as they were at issue.
    partiesJson TEXT CHECK (partiesJson IS NULL OR json_valid(partiesJson)),
    logoFile TEXT,
    CHECK ((status = 'draft') = (number IS NULL))
  ) STRICT;

  -- Derived by the triggers below, so counting does not read every paid invoice.
  CREATE TABLE invoiceStatusCounts (
    status TEXT PRIMARY KEY,
    invoiceCount INTEGER NOT NULL
  ) STRICT, WITHOUT ROWID;

  -- One row for each job that an invoice bills. amountCents weights the job's share of revenue.
  CREATE TABLE invoiceJobs (
    invoiceId TEXT NOT NULL REFERENCES invoices (id) ON DELETE CASCADE,
    -- NULL for a deleted job, whose share must not pass to the invoice's other jobs.
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    amountCents INTEGER NOT NULL,
    UNIQUE (invoiceId, jobId)
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX invoicesByListOrder
    ON invoices (${SORT_GROUP_SQL}, ${OPEN_DUE_DATE_SQL}, issuedAt DESC, createdAt DESC);
  CREATE INDEX invoicesByClient
    ON invoices (clientId, ${SORT_GROUP_SQL}, ${OPEN_DUE_DATE_SQL}, issuedAt DESC, createdAt DESC);
  CREATE INDEX voidInvoices
    ON invoices (${SORT_GROUP_SQL}, ${OPEN_DUE_DATE_SQL}, issuedAt DESC, createdAt DESC)
    WHERE status = 'void';
  CREATE INDEX invoicesForSearch ON invoices (createdAt, clientId, searchText);
  CREATE INDEX invoicesByJob ON invoices (jobId);
  CREATE INDEX invoicesByIssueDate ON invoices (issueDate, clientId, totalCents, tipCents);
  CREATE INDEX voidInvoicesByClient ON invoices (clientId, voidDate) WHERE voidDate IS NOT NULL;
  CREATE INDEX invoicesBySequence ON invoices (numberPrefix, sequenceNo);
  CREATE INDEX openInvoices ON invoices (dueDate, balanceCents, status) WHERE ${IS_OPEN_SQL};
  CREATE INDEX invoiceBalancesByClient ON invoices (clientId, balanceCents, dueDate)
    WHERE balanceCents != 0 AND status != 'draft';

  CREATE VIEW invoiceListItems AS
    SELECT id, clientId, status, number, totalCents, paidCents, writeOffCents, balanceCents,
      balanceWriteOffCents, issueDate, dueDate, issuedAt, createdAt,
      (SELECT name FROM clients WHERE clients.id = clientId) AS clientName,
      (SELECT coalesce(sum(creditCents), 0) FROM payments
       WHERE invoiceId = invoices.id AND creditCents > 0 AND balanceCents = 0) AS creditCents,
      ${SORT_GROUP_SQL} AS sortGroup, ${OPEN_DUE_DATE_SQL} AS openDueDate
    FROM invoices;

  CREATE TRIGGER invoices_status_insert AFTER INSERT ON invoices BEGIN ${INCREMENT_COUNT_SQL} END;
  CREATE TRIGGER invoices_status_delete AFTER DELETE ON invoices BEGIN ${DECREMENT_COUNT_SQL} END;
  CREATE TRIGGER invoices_status_update AFTER UPDATE OF status ON invoices
    WHEN OLD.status != NEW.status
    BEGIN ${DECREMENT_COUNT_SQL} ${INCREMENT_COUNT_SQL} END;

  CREATE INDEX invoiceJobsByJob ON invoiceJobs (jobId);
`;

export default { tablesSql, indexesSql };
