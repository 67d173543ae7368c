import { toLocalDate } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";
import { buildLiveInvoiceIdSql } from "../../invoices/api/invoiceJobRows.js";
import { issueInvoiceRow, voidInvoiceRow } from "../../invoices/api/invoiceRows.js";
import { requireInvoice, writeInvoice } from "../../invoices/api/invoiceStore.js";
import moveInvoiceCredit from "../../invoices/api/moveInvoiceCredit.js";
import { applyClientCredit } from "../../invoices/api/paymentRows.js";
import { sumRefundedTipCents } from "../../invoices/lib/account/refundRules.js";
import { listBilledSources, listLineSourceIds } from "../../invoices/lib/jobLines.js";
import { listRemainingWork, planInvoices } from "../lib/planInvoices.js";
import { insertPlannedInvoice } from "./billableWorkRows.js";
import { postponeDepositDueDates } from "./depositDueDates.js";

// The draft keeps its id, because its screen can be open.
const rewriteDraft = async (services, transaction, draft, [values, ...otherPlans]) => {
  await writeInvoice(transaction, draft, { ...draft, ...values });
  await postponeDepositDueDates(transaction, { invoiceId: draft.id });
  for (const plan of otherPlans)
    await insertPlannedInvoice(services, transaction, draft.clientId, plan);
};

const reissueInvoice = async (services, transaction, invoice, plans) => {
  const isDueLater = invoice.dueDate > toLocalDate(services.clock.getNow());
  await voidInvoiceRow(services, transaction, invoice.id);
  let unappliedCents = invoice.paidCents;
  const invoiceIds = [];
  for (const plan of plans) {
    const invoiceId = await insertPlannedInvoice(services, transaction, invoice.clientId, {
      ...plan,
      tipCents: plan === plans[0] ? invoice.tipCents - sumRefundedTipCents(invoice.payments) : 0,
      dueDate: invoice.hasCustomDueDate && isDueLater ? invoice.dueDate : null,
    });
    invoiceIds.push(invoiceId);
    await issueInvoiceRow(services, transaction, invoiceId);
    // First the invoice's own payments, then its part of any that paid several invoices.
    const applyCredit = (limits) => applyClientCredit(services, transaction, invoiceId, limits);
    unappliedCents -= await applyCredit({ sourceInvoiceId: invoice.id });
    if (unappliedCents > 0) unappliedCents -= await applyCredit({ maxCents: unappliedCents });
  }
  await moveInvoiceCredit(services, transaction, invoice, invoiceIds[0]);
};

/**
 * Substitutes the work `item` of a new signature or fee for the work that it supersedes, if an
 * invoice bills that: `replacedEstimates`, and the job's base charge when `item` is the new one. An
 * issued invoice is voided and replaced, and its money pays the replacement or becomes credit.
 */
const replaceBilledWork = async (services, transaction, item, replacedEstimates) => {
  const { jobId, isBaseCharge } = item.source;
  const sourceIds = [isBaseCharge && jobId, ...replacedEstimates.map(({ id }) => id)].filter(
    Boolean,
  );
  const invoiceId = await transaction.getValue(
    `SELECT ${buildLiveInvoiceIdSql("value")} AS liveInvoiceId FROM json_each(?)
     WHERE liveInvoiceId IS NOT NULL`,
    [JSON.stringify(sourceIds)],
  );
  if (!invoiceId) return;

  const invoice = await requireInvoice(transaction, invoiceId);
  const billedEstimates = replacedEstimates.filter(({ id }) => listBilledSources(invoice).has(id));
  const isReplaced = (line) => listLineSourceIds(line).some((id) => sourceIds.includes(id));
  const remainingItems = listRemainingWork(
    invoice,
    isReplaced,
    sumBy(billedEstimates, ({ discountCents }) => discountCents),
  );
  // Notes that the user wrote on the invoice stay.
  const hasOwnNotes =
    invoice.notes && !billedEstimates.some(({ notes }) => notes === invoice.notes);
  const plans = planInvoices([
    { ...item, ...(hasOwnNotes && { notes: invoice.notes }) },
    ...remainingItems,
  ]);
  // A remaining line can name a deleted job.
  for (const plan of plans) {
    plan.jobId = await transaction.getValue("SELECT id FROM jobs WHERE id = ?", [plan.jobId]);
  }
  const replaceInvoice = invoice.status === "draft" ? rewriteDraft : reissueInvoice;
  await replaceInvoice(services, transaction, invoice, plans);
};

export default replaceBilledWork;
