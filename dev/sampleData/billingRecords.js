// `day` is the context of one generated day; see insertSampleRows.js.
import {
  computeEstimateTotals,
  formatEstimateNumber,
} from "../../src/features/estimates/lib/estimateRules.js";
import { buildInvoiceRow } from "../../src/features/invoices/api/invoiceStore.js";
import {
  listBilledSources,
  markBaseCharge,
  sumLineCentsByJob,
} from "../../src/features/invoices/lib/jobLines.js";
import { EMPTY_ALLOCATION, sumCents } from "../../src/features/invoices/lib/account/ledger.js";
import splitAllocations from "../../src/features/invoices/lib/account/splitAllocations.js";
import { settleInvoice } from "../../src/features/invoices/lib/settleInvoice.js";
import { computeTotals } from "../../src/features/pricing/lib/computeTotals.js";
import formatInvoiceNumber from "../../src/features/profile/lib/formatInvoiceNumber.js";
import { addDays, MS_PER_DAY } from "../../src/helpers/dates.js";
import { buildSearchText } from "../../src/helpers/searchText.js";
import { BUSINESS, SETTINGS } from "./catalog.js";
import { LOGO_FILE, SIGNATURE_FILE } from "./images/sampleMedia.js";

const PRICING = { discountType: "pct", discountValue: 0, taxPct: SETTINGS.defaultTaxPct };
const PAYMENT_METHODS = ["cash", "zelle", "zelle", "venmo", "check", "card"];
const MAX_PAYMENT_DELAY_DAYS = 6;

export const buildLine = ({ title, priceCents }) => ({
  description: title,
  qty: 1,
  unitPriceCents: priceCents,
  taxable: true,
});

const buildParties = ({ name, phone, email, address }) => ({
  business: BUSINESS,
  client: { name, phone, email, address },
});

export const addEstimate = (
  day,
  { client, job, lines, status, depositValue = 0, isChangeOrder = false },
) => {
  const number = formatEstimateNumber(day.counters.nextEstimateNo++);
  const isSigned = status === "accepted" || status === "converted";
  return day.addRow("estimates", {
    id: day.createId(),
    clientId: client.id,
    jobId: job?.id,
    isChangeOrder,
    isDeclined: status === "declined",
    isInvoiced: status === "converted",
    sentAt: status === "sent" ? day.startAt : null,
    number,
    ...PRICING,
    depositValue,
    ...computeEstimateTotals({ lines, ...PRICING, depositType: "pct", depositValue }),
    createdAt: day.startAt,
    searchText: buildSearchText(number),
    linesJson: JSON.stringify(lines),
    signerName: isSigned ? (client.contactName ?? client.name) : null,
    signedAt: isSigned ? (job?.startAt ?? day.startAt + MS_PER_DAY / 2) : null,
    partiesJson: isSigned ? JSON.stringify(buildParties(client)) : null,
    logoFile: isSigned ? LOGO_FILE : null,
    signatureFile: isSigned ? SIGNATURE_FILE : null,
  });
};

const buildPayments = ({ createId, date, daysAgo, now, random }, invoice, paidFractions) => {
  const { totalCents } = computeTotals(invoice);
  const getPaidCents = (index) => Math.round(totalCents * (paidFractions[index] ?? 0));
  let delayDays = 0;
  return paidFractions.map((_, index) => {
    delayDays = Math.min(daysAgo, delayDays + random.getInteger(0, MAX_PAYMENT_DELAY_DAYS));
    return {
      id: createId(),
      invoiceId: invoice.id,
      clientId: invoice.clientId,
      amountCents: getPaidCents(index) - getPaidCents(index - 1),
      creditCents: 0,
      method: random.pickItem(PAYMENT_METHODS),
      paidDate: addDays(date, delayDays),
      createdAt: Math.min(now, invoice.createdAt + delayDays * MS_PER_DAY),
    };
  });
};

const buildAllocation = ({ id, clientId, invoiceId, amountCents, paidDate }, sequenceNo) => ({
  ...EMPTY_ALLOCATION,
  paymentId: id,
  clientId,
  invoiceId,
  kind: "payment",
  date: paidDate,
  sequenceNo,
  amountCents,
});

const buildIssueColumns = ({ counters, date }, { client, job, status }) => {
  const isIssued = status !== "draft";
  const sequenceNo = isIssued ? counters.nextInvoiceNo++ : null;
  const number = isIssued ? formatInvoiceNumber({ ...SETTINGS, nextInvoiceNo: sequenceNo }) : null;
  return {
    number,
    sequenceNo,
    searchText: buildSearchText(number),
    numberPrefix: isIssued ? SETTINGS.invoicePrefix : null,
    issuedAt: isIssued ? job.endAt : null,
    issueDate: isIssued ? date : null,
    parties: isIssued ? buildParties(client) : null,
    logoFile: isIssued ? LOGO_FILE : null,
  };
};

/**
 * Bills `job`, which must still be in the row buffer. `status` is "draft", "issued" or "void".
 * `paidFractions` holds the cumulative share of the total after each payment.
 */
export const addInvoice = (day, { client, job, lines, status, paidFractions = [], ...options }) => {
  const unpaidInvoice = {
    id: day.createId(),
    clientId: client.id,
    jobId: job.id,
    status,
    ...buildIssueColumns(day, { client, job, status }),
    ...PRICING,
    lines: options.estimateId
      ? lines.map((line) => ({
          ...line,
          source: { jobId: job.id, estimateId: options.estimateId, isBaseCharge: true },
        }))
      : markBaseCharge({ jobId: job.id, lines }),
    tipCents: options.tipCents ?? 0,
    dueDate: addDays(day.date, SETTINGS.defaultDueDays),
    createdAt: job.endAt,
  };
  const payments = buildPayments(day, unpaidInvoice, paidFractions);
  const invoice = settleInvoice({ ...unpaidInvoice, paidCents: sumCents(payments) });
  for (const payment of payments) day.addRow("payments", payment);
  for (const row of splitAllocations(invoice, payments.map(buildAllocation), 0)) {
    day.addRow("paymentAllocations", row);
  }
  for (const [jobId, amountCents] of sumLineCentsByJob(invoice)) {
    day.addRow("invoiceJobs", { invoiceId: invoice.id, jobId, amountCents });
  }
  for (const [sourceId, sourceType] of listBilledSources(invoice)) {
    day.addRow("billedSources", {
      invoiceId: invoice.id,
      sourceType,
      sourceId,
      isLive: status !== "void",
    });
  }
  job.isInvoiced ||= status !== "void";
  return day.addRow("invoices", buildInvoiceRow(invoice));
};
