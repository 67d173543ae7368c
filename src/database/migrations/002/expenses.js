const tablesSql = `
  CREATE TABLE expenses (
    id TEXT PRIMARY KEY,
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    -- The payment whose processing fee this is.
    paymentId TEXT REFERENCES payments (id) ON DELETE CASCADE,
    date TEXT NOT NULL,
    amountCents INTEGER NOT NULL CHECK (amountCents > 0),
    category TEXT NOT NULL,
    vendor TEXT,
    deductiblePct INTEGER NOT NULL CHECK (deductiblePct BETWEEN 0 AND 100),
    deductibleCents INTEGER NOT NULL,
    -- Not NULL for an expense that is billed to its job's client.
    markupPct REAL CHECK (markupPct >= 0),
    description TEXT,
    receiptFile TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX expensesByDate
    ON expenses (date, createdAt, amountCents, receiptFile, category, deductibleCents);
  CREATE INDEX expensesByJob ON expenses (jobId, amountCents);
  CREATE INDEX expensesByPayment ON expenses (paymentId) WHERE paymentId IS NOT NULL;
`;

export default { tablesSql, indexesSql };
