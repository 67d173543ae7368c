import { toLocalDate } from "../../../helpers/dates.js";
import { buildSearchText } from "../../../helpers/searchText.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireClient } from "../../clients/api/clientRows.js";
import { readCurrentParties } from "../../pricing/api/parties.js";
import { readProfile, updateProfileRow } from "../../profile/api/profileRows.js";
import formatInvoiceNumber from "../../profile/lib/formatInvoiceNumber.js";
import { invoiceSchema } from "../lib/invoiceSchema.js";
import { assertNotVoid, createStatusError, getDraftDueDate } from "../lib/invoiceStatus.js";
import { refreshInvoicedFlags } from "./invoiceJobRows.js";
import { requireInvoice, writeInvoice } from "./invoiceStore.js";

/** Takes the next invoice number. Returns `{ number, numberPrefix, sequenceNo }`. */
const allocateInvoiceNumber = async (transaction, profile) => {
  // Another prefix can have produced the same string: "A1" with 1, and "A" with 11.
  for (let sequenceNo = profile.nextInvoiceNo; ; sequenceNo += 1) {
    const number = formatInvoiceNumber({ ...profile, nextInvoiceNo: sequenceNo });
    if (await transaction.getValue("SELECT 1 FROM invoices WHERE number = ?", [number])) continue;
    await updateProfileRow(transaction, { nextInvoiceNo: sequenceNo + 1 });
    return { number, numberPrefix: profile.invoicePrefix, sequenceNo };
  }
};

/** Inserts a draft and returns its id. `taxPct` defaults to the profile's rate. */
export const insertInvoice = async ({ clock, crypto }, transaction, input) => {
  const { defaultTaxPct, defaultDueDays } = await readProfile(transaction);
  const values = parseInput(invoiceSchema, { taxPct: defaultTaxPct, ...input });
  await requireClient(transaction, values.clientId);
  const draft = {
    ...values,
    id: crypto.createId(),
    estimateId: input.estimateId,
    status: "draft",
    hasCustomDueDate: values.dueDate !== null,
    createdAt: clock.getNow(),
    parties: null,
    payments: [],
  };
  const dueDate = getDraftDueDate(draft, toLocalDate(draft.createdAt), defaultDueDays);
  await writeInvoice(transaction, null, { ...draft, dueDate });
  return draft.id;
};

/** Issues the invoice unless it already has a number, and returns it. */
export const issueInvoiceRow = async ({ clock }, transaction, invoiceId) => {
  const invoice = await requireInvoice(transaction, invoiceId);
  assertNotVoid(invoice);
  if (invoice.status !== "draft") return invoice;

  const profile = await readProfile(transaction);
  const numbering = await allocateInvoiceNumber(transaction, profile);
  const issuedAt = clock.getNow();
  const issueDate = toLocalDate(issuedAt);
  return writeInvoice(transaction, invoice, {
    ...invoice,
    ...numbering,
    ...(await readCurrentParties(transaction, invoice.clientId)),
    status: "issued",
    issuedAt,
    issueDate,
    dueDate: getDraftDueDate(invoice, issueDate, profile.defaultDueDays),
    searchText: buildSearchText(numbering.number),
  });
};

export const linkInvoiceJob = async (transaction, invoiceId, jobId) => {
  const invoice = await requireInvoice(transaction, invoiceId);
  await writeInvoice(transaction, invoice, { ...invoice, jobId });
};

/** Resolves to the deleted draft. */
export const deleteDraftRow = async (transaction, invoiceId) => {
  const invoice = await requireInvoice(transaction, invoiceId);
  if (invoice.status !== "draft") {
    throw createStatusError(invoice, "delete", "Only a draft can be deleted. Void it instead.");
  }
  await transaction.deleteRow("invoices", invoiceId);
  await refreshInvoicedFlags(transaction, invoice);
  return invoice;
};
