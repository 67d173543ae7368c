import { buildSearchText } from "../../../helpers/searchText.js";

const tablesSql = `
  -- Each month, it adds a copy of its newest expense.
  CREATE TABLE expenseRecurrences (
    id TEXT PRIMARY KEY,
    monthDay INTEGER NOT NULL CHECK (monthDay BETWEEN 1 AND 31),
    nextDate TEXT NOT NULL
  ) STRICT;

  CREATE TABLE expenses (
    id TEXT PRIMARY KEY,
    jobId TEXT REFERENCES jobs (id) ON DELETE SET NULL,
    -- The payment whose processing fee this is.
    paymentId TEXT REFERENCES payments (id) ON DELETE CASCADE,
    recurrenceId TEXT REFERENCES expenseRecurrences (id) ON DELETE SET NULL,
    date TEXT NOT NULL,
    amountCents INTEGER NOT NULL CHECK (amountCents > 0),
    category TEXT NOT NULL,
    vendor TEXT,
    deductiblePct INTEGER NOT NULL CHECK (deductiblePct BETWEEN 0 AND 100),
    deductibleCents INTEGER NOT NULL,
    -- Not NULL for an expense that is billed to its job's client.
    markupPct REAL CHECK (markupPct >= 0),
    -- What the client's invoice calls it.
    description TEXT,
    -- Kept by triggers of billedSources.
    isInvoiced INTEGER NOT NULL DEFAULT 0,
    searchText TEXT NOT NULL DEFAULT '',
    createdAt INTEGER NOT NULL
  ) STRICT;

  CREATE TABLE expenseReceipts (
    expenseId TEXT NOT NULL REFERENCES expenses (id) ON DELETE CASCADE,
    sortIndex INTEGER NOT NULL,
    -- A JPEG or a PDF.
    receiptFile TEXT NOT NULL,
    PRIMARY KEY (expenseId, sortIndex)
  ) STRICT;
`;

const indexesSql = `
  -- It covers the sums and the search.
  CREATE INDEX expensesByDate
    ON expenses (date, createdAt, amountCents, category, deductibleCents, searchText, id);
  CREATE INDEX expensesByJob ON expenses (jobId, amountCents);
  CREATE INDEX unbilledExpenses ON expenses (jobId) WHERE markupPct IS NOT NULL AND isInvoiced = 0;
  CREATE INDEX expensesByPayment ON expenses (paymentId) WHERE paymentId IS NOT NULL;
  CREATE INDEX expensesByRecurrence ON expenses (recurrenceId, date)
    WHERE recurrenceId IS NOT NULL;
`;

const convertRows = async (transaction) => {
  await transaction.run(
    `INSERT INTO expenseReceipts (expenseId, sortIndex, receiptFile)
     SELECT id, 0, receiptFile FROM old_expenses WHERE receiptFile IS NOT NULL`,
  );
  const rows = await transaction.getAll("SELECT DISTINCT vendor FROM expenses");
  await transaction.run(
    `WITH texts AS MATERIALIZED (SELECT value ->> 0 AS name, value ->> 1 AS text FROM json_each(?))
     UPDATE expenses SET searchText = text FROM texts WHERE vendor = name`,
    [JSON.stringify(rows.map(({ vendor }) => [vendor, buildSearchText(vendor)]))],
  );
};

export default { tablesSql, indexesSql, convertRows };
