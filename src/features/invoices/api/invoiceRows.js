import { getMaxDate, getMinDate, toLocalDate } from "../../../helpers/dates.js";
import { buildSearchText } from "../../../helpers/searchText.js";
import { parseInput } from "../../../helpers/validation.js";
import { readCurrentParties } from "../../pricing/api/parties.js";
import readClientDefaults from "../../pricing/api/readClientDefaults.js";
import { readIsNumberUsed } from "../../profile/api/invoiceNumbers.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import formatInvoiceNumber from "../../profile/lib/formatInvoiceNumber.js";
import { findById, upsertRecord } from "../lib/account/ledger.js";
import { invoiceSchema } from "../lib/invoiceSchema.js";
import {
  assertNotVoid,
  createStatusError,
  getDraftDueDate,
  isInvoiceOpen,
} from "../lib/invoiceStatus.js";
import { assertNotFuture } from "../lib/paymentSchema.js";
import { settleInvoice } from "../lib/settleInvoice.js";
import { readAccount, writeAccount } from "./accountStore.js";
import { markBaseCharge } from "../lib/jobLines.js";
import { requireInvoice, writeInvoice } from "./invoiceStore.js";

/** Takes the next invoice number. Returns `{ number, numberPrefix, sequenceNo }`. */
const allocateInvoiceNumber = async (transaction, profile) => {
  // Another prefix can have produced the same string: "A1" with 1, and "A" with 11.
  for (let sequenceNo = profile.nextInvoiceNo; ; sequenceNo += 1) {
    const number = formatInvoiceNumber({ ...profile, nextInvoiceNo: sequenceNo });
    if (await readIsNumberUsed(transaction, number)) continue;
    await updateProfileRow(transaction, { nextInvoiceNo: sequenceNo + 1 });
    return { number, numberPrefix: profile.invoicePrefix, sequenceNo };
  }
};

/** Inserts a draft and returns its id. Its pricing defaults to the client's. */
export const insertInvoice = async ({ clock, crypto }, transaction, input) => {
  const { pricing, dueDays } = await readClientDefaults(transaction, input.clientId);
  const { issueDate, isExtras, isUpdatingParties, ...values } = parseInput(invoiceSchema, {
    ...pricing,
    ...input,
  });
  const today = toLocalDate(clock.getNow());
  assertNotFuture({ issueDate }, "issueDate", today);
  const draft = {
    ...values,
    id: crypto.createId(),
    lines: markBaseCharge({ ...values, isExtras }),
    status: "draft",
    draftIssueDate: issueDate,
    hasCustomDueDate: values.dueDate !== null,
    createdAt: clock.getNow(),
    parties: null,
  };
  const dueDate = getDraftDueDate(draft, today, dueDays);
  await writeInvoice(transaction, null, { ...draft, dueDate });
  return draft.id;
};

/** Issues the invoice, no later than `maxIssueDate`, unless it already has a number. Returns it. */
export const issueInvoiceRow = async ({ clock }, transaction, invoiceId, maxIssueDate) => {
  const invoice = await requireInvoice(transaction, invoiceId);
  assertNotVoid(invoice);
  if (invoice.status !== "draft") return invoice;

  const profile = await readProfile(transaction);
  const { dueDays } = await readClientDefaults(transaction, invoice.clientId);
  const numbering = await allocateInvoiceNumber(transaction, profile);
  const issuedAt = clock.getNow();
  const issueDate = getMinDate(toLocalDate(issuedAt), invoice.draftIssueDate, maxIssueDate);
  return writeInvoice(transaction, invoice, {
    ...invoice,
    ...numbering,
    ...(await readCurrentParties(transaction, invoice.clientId)),
    status: "issued",
    issuedAt,
    issueDate,
    draftIssueDate: null,
    dueDate: getDraftDueDate(invoice, issueDate, dueDays),
    searchText: buildSearchText(numbering.number),
  });
};

/** Writes `changes` to an issued invoice, and settles its allocations and write-off today. */
export const writeInvoiceChanges = async (
  { clock },
  transaction,
  { id, clientId, issueDate },
  changes,
) => {
  const account = await readAccount(transaction, { clientId, invoiceIds: [id] });
  const invoice = settleInvoice({ ...findById(account.invoices, id), ...changes });
  const nextAccount = upsertRecord(account, "invoices", invoice);
  await writeAccount(
    transaction,
    account,
    nextAccount,
    getMaxDate(toLocalDate(clock.getNow()), issueDate),
  );
};

/** Voids an issued invoice today. What was paid on it returns, with its tax, to the client's credit. */
export const voidInvoiceRow = async (services, transaction, invoiceId) => {
  const invoice = await requireInvoice(transaction, invoiceId);
  if (invoice.status === "void") return;
  if (invoice.status === "draft") {
    throw createStatusError(invoice, "void", "A draft has no number to void. Delete it instead.");
  }
  const voidDate = getMaxDate(toLocalDate(services.clock.getNow()), invoice.issueDate);
  await writeInvoiceChanges(services, transaction, invoice, { status: "void", voidDate });
};

/** Closes an open invoice today without a payment, so revenue does not change. */
export const writeOffInvoiceRow = async (services, transaction, invoiceId) => {
  const invoice = await requireInvoice(transaction, invoiceId);
  if (!isInvoiceOpen(invoice)) {
    throw createStatusError(invoice, "write off", "Nothing is owed on this invoice.");
  }
  const balanceWriteOffCents = invoice.balanceWriteOffCents + invoice.balanceCents;
  await writeInvoiceChanges(services, transaction, invoice, { balanceWriteOffCents });
};

/** Reverses writeOffInvoiceRow today. The write-offs of refunds stay. */
export const undoInvoiceWriteOff = async (services, transaction, invoiceId) => {
  const invoice = await requireInvoice(transaction, invoiceId);
  if (invoice.balanceWriteOffCents === 0) return;
  await writeInvoiceChanges(services, transaction, invoice, { balanceWriteOffCents: 0 });
};

export const deleteDraftRow = async (transaction, invoiceId) => {
  const invoice = await requireInvoice(transaction, invoiceId);
  if (invoice.status !== "draft") {
    throw createStatusError(invoice, "delete", "Only a draft can be deleted. Void it instead.");
  }
  await transaction.deleteRow("invoices", invoiceId);
};
