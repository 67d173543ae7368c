import { computeTotals } from "../../src/features/pricing/lib/computeTotals.js";
import { sumBy } from "../../src/helpers/numbers.js";

const sumColumn = (rows, column) => sumBy(rows, (row) => row[column]);

const getExpectedStatus = ({ status, balanceCents, paidCents }) => {
  if (["draft", "void"].includes(status) && paidCents === 0) return status;
  if (balanceCents <= 0) return "paid";
  return paidCents > 0 ? "partly_paid" : "issued";
};

const expectConsistentInvoice = (invoice, payments) => {
  const totals = computeTotals({ ...invoice, lines: JSON.parse(invoice.linesJson) });
  const paidCents = sumColumn(payments, "amountCents");
  const owedCents = totals.totalCents - paidCents - invoice.writeOffCents;
  expect(invoice).toMatchObject({
    ...totals,
    paidCents,
    balanceCents: invoice.status === "void" ? 0 : owedCents,
    status: getExpectedStatus(invoice),
  });
  const refundedCents = sumBy(payments, ({ amountCents }) => Math.max(0, -amountCents));
  const refundWriteOffCents = sumColumn(payments, "writeOffCents");
  expect(refundWriteOffCents).toBeLessThanOrEqual(refundedCents);
  expect(invoice.writeOffCents).toBe(refundWriteOffCents + invoice.balanceWriteOffCents);
  // A written-off balance never turns into credit, and needs an invoice that can be owed.
  if (invoice.balanceCents < 0 || ["draft", "void"].includes(invoice.status)) {
    expect(invoice.balanceWriteOffCents).toBe(0);
  }
  // Credit is money that the business still holds.
  expect(-invoice.balanceCents).toBeLessThanOrEqual(paidCents);

  const billCents = totals.totalCents - invoice.tipCents;
  const coveredCents = Math.min(paidCents, billCents);
  const expectedTaxCents = billCents && Math.round((totals.taxCents * coveredCents) / billCents);
  expect(sumColumn(payments, "taxCents")).toBe(expectedTaxCents);
  expect(sumColumn(payments, "tipCents")).toBe(
    Math.min(paidCents - coveredCents, invoice.tipCents),
  );
};

/** `tables` is the result of readAllTables. */
export const expectConsistentTables = (tables) => {
  const { invoices, payments, invoiceJobs, invoiceStatusCounts } = tables;
  const numbers = invoices.map(({ number }) => number).filter(Boolean);
  expect(new Set(numbers).size).toBe(numbers.length);
  for (const invoice of invoices) {
    expectConsistentInvoice(
      invoice,
      payments.filter(({ invoiceId }) => invoiceId === invoice.id),
    );
  }

  expect(sumColumn(invoiceStatusCounts, "invoiceCount")).toBe(invoices.length);
  for (const { status, invoiceCount } of invoiceStatusCounts) {
    expect(invoices.filter((invoice) => invoice.status === status)).toHaveLength(invoiceCount);
  }
  const voidIds = invoices.filter(({ status }) => status === "void").map(({ id }) => id);
  for (const job of tables.jobs) {
    const links = invoiceJobs.filter(
      (link) => link.jobId === job.id && !voidIds.includes(link.invoiceId),
    );
    expect(links).toHaveLength(Number(job.isInvoiced));
  }
  for (const { id, status } of tables.estimates) {
    const linkedInvoices = invoices.filter(({ estimateId }) => estimateId === id);
    expect(linkedInvoices).toHaveLength(Number(status === "converted"));
  }
};
