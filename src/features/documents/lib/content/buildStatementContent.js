import { formatLongDate, formatShortDate } from "../../../../helpers/dates.js";
import { joinDetails } from "../../../../helpers/text.js";
import { formatOverdueDays } from "../../../invoices/lib/describeInvoice.js";
import describeStatementEvent from "../../../statements/lib/describeStatementEvent.js";
import { buildHowToPaySection } from "./buildInvoiceContent.js";
import { buildClientFact } from "./formatting.js";
import { AMOUNT_COLUMN, buildAmountFact, buildAmountRow, formatAmount } from "./pricedContent.js";

const MAX_NUMBER_COUNT = 8;
const BALANCE_COLUMN = { ...AMOUNT_COLUMN, label: "Balance" };

const buildActivitySection = (statement) => {
  const formatCents = (cents) => formatAmount(statement, cents);
  const buildBalanceRow = (label, cents) => ({
    cells: [label, "", "", formatCents(cents)],
    isStrong: true,
  });
  const buildEventRow = (event) => {
    const { title, detail } = describeStatementEvent(event, formatCents, MAX_NUMBER_COUNT);
    const amountText = event.kind === "credit" ? "" : formatCents(event.amountCents);
    return {
      cells: [
        joinDetails(title, detail),
        formatShortDate(event.date),
        amountText,
        formatCents(event.balanceCents),
      ],
    };
  };
  return {
    type: "table",
    heading: "Activity",
    columns: [
      { label: "Description" },
      { label: "Date", width: 104 },
      AMOUNT_COLUMN,
      BALANCE_COLUMN,
    ],
    rows: [
      buildBalanceRow("Opening balance", statement.openingCents),
      ...statement.events.map(buildEventRow),
      buildBalanceRow("Closing balance", statement.closingCents),
    ],
  };
};

const buildOpenInvoicesSection = (statement) => {
  const { openInvoices, today, toDate } = statement;
  return {
    type: "table",
    isKeptTogether: true,
    heading: toDate === today ? "Open invoices" : `Open invoices on ${formatShortDate(today)}`,
    columns: [
      { label: "Invoice" },
      { label: "Due", width: 104 },
      { ...AMOUNT_COLUMN, label: "Total" },
      BALANCE_COLUMN,
    ],
    rows: openInvoices.map((invoice) => ({
      cells: [
        joinDetails(invoice.number, invoice.dueDate < today && formatOverdueDays(invoice, today)),
        formatShortDate(invoice.dueDate),
        formatAmount(statement, invoice.totalCents),
        formatAmount(statement, invoice.balanceCents),
      ],
    })),
  };
};

const getBalanceLabel = (cents) => (cents < 0 ? "Your credit" : "Balance due");

const buildTotalsSection = (statement) => {
  const { balanceCents, creditCents, debtCents } = statement.account;
  const amounts = [
    ...statement.ageGroups.map((group) => [group.label, group.balanceCents]),
    ["From a returned payment", debtCents],
    ["Credit on your account", -creditCents],
  ];
  return {
    type: "totals",
    rows: amounts
      .filter(([, cents]) => cents)
      .map((amount) => buildAmountRow(statement, ...amount)),
    highlight: buildAmountRow(statement, getBalanceLabel(balanceCents), Math.abs(balanceCents)),
  };
};

/** `statement` is the result of readStatement, with the current `parties` and `logoFile`. */
const buildStatementContent = (statement, profile) => {
  const { parties, account, closingCents, fromDate, toDate } = statement;
  return {
    name: joinDetails("Statement", toDate, parties.client.name),
    title: "Statement",
    subtitle: formatLongDate(statement.today),
    business: parties.business,
    logoFile: statement.logoFile,
    facts: [
      buildClientFact("For", parties.client),
      { label: "From", value: formatLongDate(fromDate) },
      { label: "To", value: formatLongDate(toDate) },
      buildAmountFact(statement, closingCents < 0 ? "Credit" : "Balance", Math.abs(closingCents)),
    ],
    sections: [
      buildActivitySection(statement),
      buildOpenInvoicesSection(statement),
      account.owedCents > 0 && buildTotalsSection(statement),
      account.balanceCents > 0 && buildHowToPaySection(profile),
    ].filter(Boolean),
  };
};

export default buildStatementContent;
