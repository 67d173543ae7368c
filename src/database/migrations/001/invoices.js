export default `
  CREATE TABLE invoices (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id),
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    estimateId TEXT UNIQUE REFERENCES estimates (id) ON DELETE SET NULL,
    status TEXT NOT NULL DEFAULT 'draft'
      CHECK (status IN ('draft', 'issued', 'partly_paid', 'paid', 'void')),
    number TEXT UNIQUE,
    numberPrefix TEXT,
    sequenceNo INTEGER,
    discountType TEXT NOT NULL CHECK (discountType IN ('pct', 'amount')),
    discountValue REAL NOT NULL CHECK (discountValue >= 0),
    taxPct REAL NOT NULL CHECK (taxPct BETWEEN 0 AND 100),
    subtotalCents INTEGER NOT NULL,
    discountCents INTEGER NOT NULL,
    taxCents INTEGER NOT NULL,
    tipCents INTEGER NOT NULL CHECK (tipCents >= 0),
    totalCents INTEGER NOT NULL
      CHECK (totalCents = subtotalCents - discountCents + taxCents + tipCents),
    -- Payments less refunds.
    paidCents INTEGER NOT NULL DEFAULT 0 CHECK (paidCents >= 0),
    writeOffCents INTEGER NOT NULL DEFAULT 0 CHECK (writeOffCents >= 0),
    -- Negative for a credit; 0 when void.
    balanceCents INTEGER NOT NULL,
    issuedAt INTEGER,
    issueDate TEXT,
    dueDate TEXT NOT NULL,
    lastReminderAt INTEGER,
    createdAt INTEGER NOT NULL,
    searchText TEXT NOT NULL DEFAULT '',
    notes TEXT,
    linesJson TEXT NOT NULL CHECK (json_valid(linesJson)),
    -- The business and the client as they were at issue.
    partiesJson TEXT CHECK (partiesJson IS NULL OR json_valid(partiesJson)),
    logoFile TEXT,
    CHECK ((status = 'draft') = (number IS NULL))
  ) STRICT;
  CREATE INDEX invoicesByClient ON invoices (clientId, createdAt);
  CREATE INDEX invoicesByJob ON invoices (jobId);
  CREATE INDEX invoicesByStatus ON invoices (status, createdAt);
  CREATE INDEX invoicesByIssueDate ON invoices (issueDate);
  CREATE INDEX invoicesBySequence ON invoices (numberPrefix, sequenceNo);
  CREATE INDEX openInvoices ON invoices (dueDate, balanceCents)
    WHERE status IN ('issued', 'partly_paid');

  -- One row for each job that an invoice bills. amountCents weights the job's share of revenue.
  CREATE TABLE invoiceJobs (
    invoiceId TEXT NOT NULL REFERENCES invoices (id) ON DELETE CASCADE,
    jobId TEXT NOT NULL REFERENCES jobs (id) ON DELETE CASCADE,
    amountCents INTEGER NOT NULL,
    PRIMARY KEY (invoiceId, jobId)
  ) STRICT;
  CREATE INDEX invoiceJobsByJob ON invoiceJobs (jobId);

  CREATE TABLE payments (
    id TEXT PRIMARY KEY,
    invoiceId TEXT NOT NULL REFERENCES invoices (id),
    -- Negative for a refund.
    amountCents INTEGER NOT NULL CHECK (amountCents != 0),
    -- The parts of amountCents that are sales tax and tip. Revenue is amountCents - taxCents.
    taxCents INTEGER NOT NULL DEFAULT 0,
    tipCents INTEGER NOT NULL DEFAULT 0,
    method TEXT NOT NULL CHECK (method IN ('cash', 'zelle', 'venmo', 'check', 'card', 'other')),
    paidDate TEXT NOT NULL,
    note TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX paymentsByInvoice ON payments (invoiceId);
  CREATE INDEX paymentsByDate ON payments (paidDate, amountCents, taxCents);
`;
