export default `
  CREATE TABLE expenses (
    id TEXT PRIMARY KEY,
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    date TEXT NOT NULL,
    amountCents INTEGER NOT NULL CHECK (amountCents > 0),
    category TEXT NOT NULL,
    vendor TEXT,
    deductiblePct INTEGER NOT NULL CHECK (deductiblePct BETWEEN 0 AND 100),
    deductibleCents INTEGER NOT NULL,
    receiptFile TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT;
  CREATE INDEX expensesByDate
    ON expenses (date, createdAt, amountCents, receiptFile, category, deductibleCents);
  CREATE INDEX expensesByJob ON expenses (jobId, amountCents);
`;
