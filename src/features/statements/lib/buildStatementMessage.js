import { formatShortDate } from "../../../helpers/dates.js";
import { formatMoney } from "../../../helpers/money.js";
import { formatHowToPay, formatInvoiceLines } from "../../invoices/lib/clientMessages.js";

const CHANGE_LABELS = {
  invoice: "Invoiced",
  voidInvoice: "Voided",
  payment: "Payments",
  tip: "Tips",
  refund: "Refunds",
  return: "Returned payments",
};

/** Returns `{ subject, body }`: the statement with its events summed. */
const buildStatementMessage = (statement, profile) => {
  const { client, account, openInvoices, events, openingCents, closingCents, today } = statement;
  const formatLine = (label, cents) => `${label}: ${formatMoney(cents, profile.currency)}`;
  const formatBalance = (date, cents) =>
    formatLine(
      `${cents < 0 ? "Your credit" : "Balance"} on ${formatShortDate(date, today)}`,
      Math.abs(cents),
    );
  const changes = {};
  for (const { kind, amountCents } of events) {
    const label = CHANGE_LABELS[kind] ?? "Adjustments";
    changes[label] = (changes[label] ?? 0) + amountCents;
  }

  const paragraphs = [
    `Hi ${client.name}, here is your statement.`,
    [
      formatBalance(statement.fromDate, openingCents),
      ...Object.entries(changes).flatMap(([label, cents]) =>
        cents ? formatLine(label, cents) : [],
      ),
      formatBalance(statement.toDate, closingCents),
    ].join("\n"),
    openInvoices.length > 0 &&
      `Open invoices:\n${formatInvoiceLines(openInvoices, profile, today)}`,
    openInvoices.length > 0 &&
      account.creditCents > 0 &&
      formatLine("Less your credit", account.creditCents),
    account.balanceCents > 0 && formatHowToPay(profile),
    `Thank you!\n${profile.name}`,
  ];
  return {
    subject: `Your statement from ${profile.name}`,
    body: paragraphs.filter(Boolean).join("\n\n"),
  };
};

export default buildStatementMessage;
