import { getMaxDate } from "../../../../helpers/dates.js";
import { clampNumber } from "../../../../helpers/numbers.js";
import { settleInvoice } from "../settleInvoice.js";
import {
  addAllocation,
  computeCreditCents,
  computePayableCents,
  coverDebts,
  findById,
  listAllocations,
  sumCents,
  upsertRecord,
} from "./ledger.js";
import splitAllocations from "./splitAllocations.js";

// Lowers `field` of the latest `allocations` by `excessCents`. Only a correction causes an excess:
// a lowered tip, or an undone return whose invoice has been paid since.
const trimAllocations = (account, allocations, field, excessCents) => {
  if (excessCents <= 0) return account;
  let remainingCents = excessCents;
  const replacements = new Map();
  for (const allocation of allocations.toReversed()) {
    if (findById(account.payments, allocation.paymentId).returnedDate) continue;
    const cents = Math.min(remainingCents, allocation[field]);
    if (cents <= 0) continue;
    remainingCents -= cents;
    const row = { ...allocation, [field]: allocation[field] - cents };
    replacements.set(allocation, row.amountCents || row.addedTipCents ? [row] : []);
  }
  return {
    ...account,
    allocations: account.allocations.flatMap((row) => replacements.get(row) ?? row),
  };
};

const trimOverpayment = (account, invoice) => {
  const listOwn = (source) => listAllocations(source, "invoiceId", invoice.id);
  const excessTipCents = sumCents(listOwn(account), "addedTipCents") - invoice.tipCents;
  const next = trimAllocations(account, listOwn(account), "addedTipCents", excessTipCents);
  return trimAllocations(next, listOwn(next), "amountCents", -computePayableCents(next, invoice));
};

const trimRefundFunding = (account, refund) => {
  const allocations = listAllocations(account, "refundId", refund.id);
  return trimAllocations(account, allocations, "amountCents", computeCreditCents(account, refund));
};

// A void invoice holds no money, so each payment's part returns to its credit.
const reverseAllocations = (account, { id: invoiceId, voidDate }) => {
  const allocations = listAllocations(account, "invoiceId", invoiceId);
  if (sumCents(allocations) === 0) return account;
  const date = getMaxDate(voidDate, allocations.at(-1).date);
  return account.payments.reduce((nextAccount, { id: paymentId }) => {
    const amountCents = -sumCents(listAllocations({ allocations }, "paymentId", paymentId));
    return addAllocation(nextAccount, { paymentId, invoiceId, kind: "void", date, amountCents });
  }, account);
};

// Changes of one date are merged, so a write-off that is undone on the same day leaves no row.
const recordWriteOffChange = (writeOffs, invoice, eventDate) => {
  const ownRows = writeOffs.filter(({ invoiceId }) => invoiceId === invoice.id);
  const date = getMaxDate(eventDate, ...ownRows.map((row) => row.date));
  const earlierRows = ownRows.filter((row) => row.date < date);
  const amountCents = invoice.balanceWriteOffCents - sumCents(earlierRows);
  return [
    ...writeOffs.filter((row) => row.invoiceId !== invoice.id || row.date < date),
    ...(amountCents === 0 ? [] : [{ invoiceId: invoice.id, date, amountCents }]),
  ];
};

const settleInvoiceAllocations = (previousAccount, account, invoice, date) => {
  const previousRows = listAllocations(previousAccount, "invoiceId", invoice.id);
  const rows = listAllocations(account, "invoiceId", invoice.id);
  const changeIndex = rows.findIndex((row, index) => row !== previousRows[index]);
  const hasSameRows = changeIndex < 0 && rows.length === previousRows.length;
  if (hasSameRows && previousAccount.invoices.includes(invoice)) return account;

  // When the tip is lowered below what was paid toward it, that money goes to the bill.
  const isTipLowered = changeIndex < 0 && sumCents(rows, "tipCents") > invoice.tipCents;
  const startIndex = isTipLowered ? rows.findIndex(({ tipCents }) => tipCents > 0) : changeIndex;
  const allocations = startIndex < 0 ? rows : splitAllocations(invoice, rows, startIndex);
  // A later payment or a lower total shrinks the write-off, so that it does not turn into credit.
  const payableCents = computePayableCents(account, invoice);
  const balanceWriteOffCents = clampNumber(payableCents, 0, invoice.balanceWriteOffCents);
  const settledInvoice = settleInvoice({
    ...invoice,
    paidCents: sumCents(allocations),
    writeOffCents: sumCents(allocations, "writeOffCents") + balanceWriteOffCents,
    balanceWriteOffCents,
  });
  return {
    ...upsertRecord(account, "invoices", settledInvoice),
    allocations: [
      ...account.allocations.filter((row) => row.invoiceId !== invoice.id),
      ...allocations,
    ],
    writeOffs: recordWriteOffChange(account.writeOffs, settledInvoice, date),
  };
};

/**
 * Returns `changedAccount` with every derived value, after an action on `date`. An invoice's
 * allocations keep their tax and tip up to the first one that differs from `previousAccount`, so
 * a new event never changes an earlier day.
 */
const settleAccount = (previousAccount, changedAccount, date) => {
  const { invoices, payments } = changedAccount;
  let account = changedAccount;
  for (const invoice of invoices) {
    account = (invoice.status === "void" ? reverseAllocations : trimOverpayment)(account, invoice);
    account = settleInvoiceAllocations(previousAccount, account, invoice, date);
  }
  account = coverDebts(payments.reduce(trimRefundFunding, account), payments, date);
  return {
    ...account,
    payments: payments.map((row) => ({ ...row, creditCents: computeCreditCents(account, row) })),
  };
};

export default settleAccount;
