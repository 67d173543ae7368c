import { formatLongDate } from "../../../../helpers/dates.js";
import { sumBy } from "../../../../helpers/numbers.js";
import { joinDetails } from "../../../../helpers/text.js";
import {
  describeSourcePayment,
  formatEventTitle,
  getEventCents,
} from "../../../invoices/lib/describePaymentEvent.js";
import { getSettlementStatus, isFullyRefunded } from "../../../invoices/lib/invoiceStatus.js";
import { buildQrSvg } from "../../../invoices/lib/paymentQrCode.js";
import { getInvoiceTitle } from "../../../profile/lib/documentConventions.js";
import { buildClientFact } from "./formatting.js";
import {
  AMOUNT_COLUMN,
  buildAmountFact,
  buildAmountRow,
  buildLinesSection,
  buildTextSections,
  buildTotalRows,
  formatAmount,
} from "./pricedContent.js";

const STAMPS = {
  draft: { label: "Draft", tone: "neutral" },
  void: { label: "Void", tone: "danger" },
  paid: { label: "Paid", tone: "success" },
  refunded: { label: "Refunded", tone: "neutral" },
  written_off: { label: "Written off", tone: "neutral" },
};

const getStamp = (invoice) =>
  STAMPS[isFullyRefunded(invoice) ? "refunded" : getSettlementStatus(invoice)] ?? null;

const buildDueFacts = (invoice) => {
  const { depositDueCents } = invoice;
  const dueText = formatLongDate(invoice.dueDate);
  return depositDueCents > 0
    ? [
        depositDueCents < invoice.balanceCents && { label: "Rest due", value: dueText },
        buildAmountFact(invoice, "Due now", depositDueCents),
      ].filter(Boolean)
    : [
        { label: "Due", value: dueText },
        buildAmountFact(invoice, "Balance due", invoice.balanceCents),
      ];
};

const buildFacts = (invoice) => {
  const { status, issueDate, payments, parties } = invoice;
  const finalPayment = status === "paid" && payments.findLast(({ amountCents }) => amountCents > 0);
  return [
    buildClientFact("Bill to", parties.client),
    { label: "Issued", value: issueDate ? formatLongDate(issueDate) : "Not yet" },
    ...(finalPayment
      ? [
          { label: "Paid", value: formatLongDate(finalPayment.date) },
          buildAmountFact(invoice, "Amount paid", invoice.paidCents + invoice.creditCents),
        ]
      : buildDueFacts(invoice)),
  ];
};

const buildTotalsSection = (invoice) => {
  const refundedCents = sumBy(invoice.payments, ({ kind, amountCents }) =>
    kind === "refund" ? -amountCents : 0,
  );
  const { paidCents, creditCents, writeOffCents, balanceWriteOffCents } = invoice;
  const listRowsIfNonzero = (label, cents) =>
    cents === 0 ? [] : [buildAmountRow(invoice, label, cents)];
  const settlementRows =
    invoice.status === "void"
      ? listRowsIfNonzero("Voided", -invoice.totalCents)
      : [
          ...listRowsIfNonzero("Payments", -paidCents - creditCents - refundedCents),
          ...listRowsIfNonzero("Refunds", refundedCents),
          ...listRowsIfNonzero("Refunded, not owed", balanceWriteOffCents - writeOffCents),
          ...listRowsIfNonzero("Written off", -balanceWriteOffCents),
        ];
  const { depositDueCents } = invoice;
  return {
    type: "totals",
    rows: [...buildTotalRows(invoice), ...settlementRows],
    highlight:
      depositDueCents > 0
        ? buildAmountRow(invoice, "Deposit due now", depositDueCents)
        : buildAmountRow(invoice, "Balance due", Math.max(0, invoice.balanceCents)),
    trailingRows: [
      ...listRowsIfNonzero(
        `Rest due ${formatLongDate(invoice.dueDate)}`,
        depositDueCents && invoice.balanceCents - depositDueCents,
      ),
      ...listRowsIfNonzero("Credit on your account", creditCents),
    ],
  };
};

// A payment's note is the owner's own record, so it is not printed.
const buildPaymentsSection = (invoice) => ({
  type: "table",
  heading: "Payments",
  isKeptTogether: true,
  columns: [{ label: "Method" }, { label: "Date", width: 160 }, AMOUNT_COLUMN],
  rows: invoice.payments.map((event) => ({
    cells: [
      joinDetails(
        formatEventTitle(event),
        describeSourcePayment(event, (cents) => formatAmount(invoice, cents), formatLongDate),
      ),
      formatLongDate(event.date),
      formatAmount(invoice, getEventCents(event)),
    ],
  })),
});

export const buildHowToPaySection = ({ paymentInstructions, paymentLink }) => ({
  type: "payment",
  heading: "How to pay",
  isKeptTogether: true,
  instructions: paymentInstructions,
  link: paymentLink && {
    url: paymentLink,
    label: paymentLink.replace(/^https:\/\/|\/$/g, ""),
    qrSvg: buildQrSvg(paymentLink),
  },
});

/** "How to pay" comes from the current `profile`: an old invoice must not name a closed account. */
const buildInvoiceContent = (invoice, profile) => {
  const { number, parties, balanceCents } = invoice;
  const stamp = getStamp(invoice);
  const isReceipt = stamp === STAMPS.paid;
  const documentType = stamp ? `${stamp.label} invoice` : "Invoice";

  return {
    name: joinDetails(isReceipt ? "Receipt" : documentType, number, parties.client.name),
    title: getInvoiceTitle(parties.business, invoice.taxCents),
    subtitle: joinDetails(number, isReceipt && "Receipt"),
    stamp,
    business: parties.business,
    logoFile: invoice.logoFile,
    facts: buildFacts(invoice),
    sections: [
      buildLinesSection(invoice),
      buildTotalsSection(invoice),
      balanceCents > 0 && buildHowToPaySection(profile),
      buildPaymentsSection(invoice),
      ...buildTextSections(invoice),
    ].filter(Boolean),
  };
};

export default buildInvoiceContent;
