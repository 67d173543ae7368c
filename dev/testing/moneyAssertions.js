import { computeTotals } from "../../src/features/pricing/lib/computeTotals.js";
import { sumBy } from "../../src/helpers/numbers.js";

const sumColumn = (rows, column) => sumBy(rows, (row) => row[column]);

const getExpectedStatus = ({ status, balanceCents, paidCents }) => {
  if (["draft", "void"].includes(status) && paidCents === 0) return status;
  if (balanceCents <= 0) return "paid";
  return paidCents > 0 ? "partly_paid" : "issued";
};

const expectConsistentInvoice = (invoice, allocations, writeOffs) => {
  const totals = computeTotals({ ...invoice, lines: JSON.parse(invoice.linesJson) });
  const paidCents = sumColumn(allocations, "amountCents");
  const owedCents = totals.totalCents - paidCents - invoice.writeOffCents;
  expect(invoice).toMatchObject({
    ...totals,
    paidCents,
    balanceCents: invoice.status === "void" ? 0 : owedCents,
    balanceWriteOffCents: sumColumn(writeOffs, "amountCents"),
    writeOffCents: sumColumn(allocations, "writeOffCents") + invoice.balanceWriteOffCents,
    status: getExpectedStatus(invoice),
  });
  expect(invoice.balanceCents).toBeGreaterThanOrEqual(0);
  if (["draft", "void"].includes(invoice.status)) expect(invoice.balanceWriteOffCents).toBe(0);

  const billCents = totals.totalCents - invoice.tipCents;
  const paidTipCents = sumColumn(allocations, "tipCents");
  const coveredCents = Math.max(0, paidCents - paidTipCents);
  const expectedTaxCents = billCents && Math.round((totals.taxCents * coveredCents) / billCents);
  expect(coveredCents).toBeLessThanOrEqual(billCents);
  expect(paidTipCents).toBeLessThanOrEqual(invoice.tipCents);
  expect(sumColumn(allocations, "taxCents")).toBe(expectedTaxCents);
  if (invoice.status === "void") expect([expectedTaxCents, paidTipCents]).toEqual([0, 0]);
  // Until money goes back, payments cover the bill before the tip.
  if (allocations.every(({ amountCents }) => amountCents > 0)) {
    expect(coveredCents).toBe(Math.min(paidCents, billCents));
  }
};

const expectConsistentPayment = (payment, ownRows, fundingRows) => {
  const heldCents = payment.returnedDate ? 0 : payment.amountCents;
  const allocations = ownRows.filter(({ invoiceId, refundId }) => invoiceId ?? refundId);
  expect(sumColumn(ownRows, "amountCents")).toBe(heldCents);
  expect(sumColumn(allocations, "amountCents") + payment.creditCents).toBe(
    heldCents + sumColumn(fundingRows, "amountCents"),
  );
  expect(payment.creditCents * payment.amountCents).toBeGreaterThanOrEqual(0);
};

export const expectConsistentPayments = ({ payments, paymentAllocations }) => {
  for (const payment of payments) {
    expectConsistentPayment(
      payment,
      paymentAllocations.filter(({ paymentId }) => paymentId === payment.id),
      paymentAllocations.filter(({ refundId }) => refundId === payment.id),
    );
  }
};

/** `tables` is the result of readAllTables. */
export const expectConsistentTables = (tables) => {
  const { invoices, paymentAllocations, invoiceWriteOffs, invoiceStatusCounts } = tables;
  const numbers = invoices.map(({ number }) => number).filter(Boolean);
  expect(new Set(numbers).size).toBe(numbers.length);
  for (const invoice of invoices) {
    expectConsistentInvoice(
      invoice,
      paymentAllocations.filter(({ invoiceId }) => invoiceId === invoice.id),
      invoiceWriteOffs.filter(({ invoiceId }) => invoiceId === invoice.id),
    );
  }
  expectConsistentPayments(tables);

  expect(sumColumn(invoiceStatusCounts, "invoiceCount")).toBe(invoices.length);
  for (const { status, invoiceCount } of invoiceStatusCounts) {
    expect(invoices.filter((invoice) => invoice.status === status)).toHaveLength(invoiceCount);
  }
  const listInvoicesWith = (matchesSource) =>
    invoices.filter(
      ({ status, linesJson }) =>
        status !== "void" &&
        JSON.parse(linesJson).some(({ source }) => source && matchesSource(source)),
    );
  for (const { id, isInvoiced } of tables.jobs) {
    expect(
      listInvoicesWith(({ jobId, isBaseCharge }) => isBaseCharge && jobId === id),
    ).toHaveLength(Number(isInvoiced));
  }
  for (const { id, isInvoiced } of tables.estimates) {
    expect(listInvoicesWith(({ estimateId }) => estimateId === id)).toHaveLength(
      Number(isInvoiced),
    );
  }
};
