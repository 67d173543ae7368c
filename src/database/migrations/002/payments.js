const tablesSql = `
  CREATE TABLE payments (
    id TEXT PRIMARY KEY,
    invoiceId TEXT NOT NULL REFERENCES invoices (id),
    -- A copy of the invoice's, which is fixed once it has a payment. Ranking clients needs no join.
    clientId TEXT NOT NULL,
    -- Negative for a refund.
    amountCents INTEGER NOT NULL CHECK (amountCents != 0),
    -- The parts of amountCents that are sales tax and tip. Revenue is amountCents - taxCents.
    taxCents INTEGER NOT NULL DEFAULT 0,
    tipCents INTEGER NOT NULL DEFAULT 0,
    -- The overpayment that was added to the invoice's tip. It is removed with the payment.
    addedTipCents INTEGER NOT NULL DEFAULT 0 CHECK (addedTipCents >= 0),
    -- The part of a refund that did not return credit.
    writeOffCents INTEGER NOT NULL DEFAULT 0 CHECK (writeOffCents >= 0),
    -- The invoice whose credit this payment was.
    sourceInvoiceId TEXT REFERENCES invoices (id),
    method TEXT NOT NULL CHECK (method IN ('cash', 'zelle', 'venmo', 'check', 'card', 'other')),
    paidDate TEXT NOT NULL,
    note TEXT,
    createdAt INTEGER NOT NULL
  ) STRICT;
`;

const indexesSql = `
  CREATE INDEX paymentsByInvoice ON payments (invoiceId, createdAt);
  CREATE INDEX paymentsBySourceInvoice ON payments (sourceInvoiceId)
    WHERE sourceInvoiceId IS NOT NULL;
  -- It covers the sums of Insights and of the tax summary.
  CREATE INDEX paymentsByDate
    ON payments (paidDate, amountCents, taxCents, tipCents, method, clientId);
`;

export default { tablesSql, indexesSql };
