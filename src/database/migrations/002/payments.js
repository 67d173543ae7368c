import convertPayments from "./convertPayments.js";

const tablesSql = `
  CREATE TABLE payments (
    id TEXT PRIMARY KEY,
    clientId TEXT NOT NULL REFERENCES clients (id),
    -- The invoice that shows a payment's credit, or on which a refund was recorded.
    invoiceId TEXT REFERENCES invoices (id),
    -- Negative for a refund.
    amountCents INTEGER NOT NULL CHECK (amountCents != 0),
    -- The unallocated part. Negative for a refund of credit whose payment was returned: a debt.
    creditCents INTEGER NOT NULL,
    method TEXT NOT NULL CHECK (method IN ('cash', 'zelle', 'venmo', 'check', 'card', 'other')),
    paidDate TEXT NOT NULL,
    returnedDate TEXT CHECK (returnedDate >= paidDate),
    note TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT;

  -- A dated movement of a payment's money to an invoice, to a refund that it funds or, with neither,
  -- to its credit. The rows with one paymentId, kind and date are an event, and sum to its cash flow.
  CREATE TABLE paymentAllocations (
    paymentId TEXT NOT NULL REFERENCES payments (id),
    -- A copy of the payment's, so ranking clients needs no join.
    clientId TEXT NOT NULL REFERENCES clients (id),
    invoiceId TEXT REFERENCES invoices (id),
    refundId TEXT REFERENCES payments (id),
    kind TEXT NOT NULL CHECK (kind IN ('payment', 'refund', 'return', 'credit', 'void')),
    date TEXT NOT NULL,
    -- The order of entry among the rows of an invoice, and among those of a payment.
    sequenceNo INTEGER NOT NULL,
    amountCents INTEGER NOT NULL,
    -- The parts of amountCents that are sales tax, tip and taxable sales.
    taxCents INTEGER NOT NULL DEFAULT 0,
    tipCents INTEGER NOT NULL DEFAULT 0,
    taxableCents INTEGER NOT NULL DEFAULT 0,
    -- The overpayment that was added to the invoice's tip. It is removed with the payment.
    addedTipCents INTEGER NOT NULL DEFAULT 0,
    -- The part of a refund that is no longer owed.
    writeOffCents INTEGER NOT NULL DEFAULT 0 CHECK (writeOffCents >= 0),
    isTipRefund INTEGER NOT NULL DEFAULT 0,
    CHECK (invoiceId IS NULL OR refundId IS NULL)
  ) STRICT;

  -- The change of invoices.balanceWriteOffCents on each date.
  CREATE TABLE invoiceWriteOffs (
    invoiceId TEXT NOT NULL REFERENCES invoices (id),
    date TEXT NOT NULL,
    amountCents INTEGER NOT NULL CHECK (amountCents != 0),
    UNIQUE (invoiceId, date)
  ) STRICT;

  -- The latest export of each tax year, with the figures that it reported.
  CREATE TABLE taxExports (
    year INTEGER PRIMARY KEY,
    exportedAt INTEGER NOT NULL,
    figuresJson TEXT NOT NULL CHECK (json_valid(figuresJson))
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX paymentsByClient ON payments (clientId, paidDate, createdAt);
  CREATE INDEX paymentsByDate ON payments (paidDate);
  CREATE INDEX returnedPayments ON payments (returnedDate) WHERE returnedDate IS NOT NULL;
  CREATE INDEX paymentsByInvoice ON payments (invoiceId, creditCents);
  CREATE INDEX paymentCreditsByClient ON payments (clientId, creditCents) WHERE creditCents != 0;

  CREATE INDEX allocationsByPayment ON paymentAllocations (paymentId);
  CREATE INDEX allocationsByInvoice ON paymentAllocations (invoiceId);
  CREATE INDEX allocationsByClient ON paymentAllocations (clientId, date);
  CREATE INDEX allocationsByRefund ON paymentAllocations (refundId) WHERE refundId IS NOT NULL;
  -- It covers the sums of Insights and of the tax periods.
  CREATE INDEX allocationsByDate
    ON paymentAllocations (date, kind, amountCents, taxCents, tipCents, taxableCents, clientId);

  CREATE INDEX writeOffsByDate ON invoiceWriteOffs (date);

  CREATE VIEW incomeEvents AS
    SELECT date, sequenceNo, kind, clientId, invoiceId, paymentId, amountCents, taxCents, tipCents,
      taxableCents, amountCents - taxCents AS revenueCents
    FROM paymentAllocations;
`;

export default {
  tablesSql,
  indexesSql,
  convertedTables: ["payments"],
  convertRows: convertPayments,
};
