import { addDays, getMinDate } from "../../../helpers/dates.js";
import { AppError } from "../../../helpers/errors.js";

export const isInvoiceOpen = ({ status }) => status === "issued" || status === "partly_paid";

/** The stored status, or "written_off" where it is "paid" only because of a write-off. */
export const getSettlementStatus = ({ status, balanceWriteOffCents }) =>
  status === "paid" && balanceWriteOffCents > 0 ? "written_off" : status;

export const getDisplayStatus = (invoice, today) =>
  isInvoiceOpen(invoice) && today > invoice.dueDate ? "overdue" : getSettlementStatus(invoice);

/** A refund is written off, so the stored status of such an invoice remains "paid". */
export const isFullyRefunded = (invoice) =>
  getSettlementStatus(invoice) === "paid" && invoice.paidCents === 0 && invoice.writeOffCents > 0;

/** The due date that a draft has if it is issued on `today`. */
export const getDraftDueDate = (draft, today, defaultDueDays) =>
  draft.hasCustomDueDate
    ? draft.dueDate
    : addDays(getMinDate(today, draft.draftIssueDate), defaultDueDays);

export const createStatusError = ({ id, status }, actionName, userMessage) =>
  new AppError("INVALID_STATUS", `Cannot ${actionName} invoice "${id}" with status "${status}"`, {
    userMessage,
  });

export const assertNotVoid = (invoice) => {
  if (invoice.status !== "void") return;
  throw createStatusError(invoice, "change", `${invoice.number} is void, so it can't be changed.`);
};

export const assertVoidable = (invoice) => {
  const { paidCents } = invoice;
  if (paidCents === 0) return;
  const writeOffHint = isInvoiceOpen(invoice) ? " To keep them, write off the balance." : "";
  throw new AppError("INVOICE_HAS_PAYMENTS", `paidCents (${paidCents}) must be 0`, {
    userMessage:
      paidCents > 0
        ? `Refund or delete this invoice's payments before you void it.${writeOffHint}`
        : "You refunded part of a payment that was returned, so this can be written off but not voided.",
  });
};
