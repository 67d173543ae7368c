import Big from "big.js";
import { formatPlainAmount, roundCents } from "../../../../helpers/money.js";
import { sumBy } from "../../../../helpers/numbers.js";
import { joinLines } from "../../../documents/lib/content/formatting.js";
import { EXPENSE_CATEGORIES } from "../../../expenses/constants.js";
import { INVOICE_STATUS_CONFIG, PAYMENT_METHOD_LABELS } from "../../../invoices/constants.js";
import { getSettlementStatus, isFullyRefunded } from "../../../invoices/lib/invoiceStatus.js";
import { computeLineCents } from "../../../pricing/lib/computeTotals.js";
import { formatRate } from "../../../trips/lib/mileageRates.js";
import { convertMiles } from "../../../trips/lib/miles.js";
import { isCoveredByMileage } from "../computeTaxSummary.js";
import { escapeText } from "./encodeCsv.js";

const createTextColumn = (field) => (record) => escapeText(record[field]);
const createAmountColumn = (field) => (record) => formatPlainAmount(record[field]);

const JOB_COLUMNS = { Job: createTextColumn("jobTitle"), Client: createTextColumn("clientName") };

const formatInvoiceStatus = (invoice) =>
  isFullyRefunded(invoice) ? "Refunded" : INVOICE_STATUS_CONFIG[getSettlementStatus(invoice)].label;

/** The taxable lines less their share of the discount; 0 on an invoice with no tax rate. */
const computeTaxableCents = ({ linesJson, subtotalCents, discountCents, taxPct }) => {
  if (taxPct === 0 || subtotalCents === 0) return 0;
  const taxableLines = JSON.parse(linesJson).filter(({ taxable }) => taxable);
  const lineCents = new Big(sumBy(taxableLines, computeLineCents));
  return roundCents(lineCents.times(subtotalCents - discountCents).div(subtotalCents));
};

const buildInvoiceColumns = ({ region }) => ({
  Invoice: createTextColumn("number"),
  "Issue date": ({ issueDate }) => issueDate,
  "Due date": ({ dueDate }) => dueDate,
  Client: createTextColumn("clientName"),
  Status: formatInvoiceStatus,
  Subtotal: createAmountColumn("subtotalCents"),
  Discount: createAmountColumn("discountCents"),
  "Taxable amount": (invoice) => formatPlainAmount(computeTaxableCents(invoice)),
  [`${region.taxLabel} %`]: ({ taxPct }) => taxPct,
  [region.taxLabel]: createAmountColumn("taxCents"),
  Tip: createAmountColumn("tipCents"),
  Total: createAmountColumn("totalCents"),
  "Paid to date": createAmountColumn("paidCents"),
  "Written off": createAmountColumn("writeOffCents"),
  Balance: createAmountColumn("balanceCents"),
});

const buildPaymentColumns = ({ region }) => ({
  Date: ({ paidDate }) => paidDate,
  Type: ({ amountCents }) => (amountCents < 0 ? "Refund" : "Payment"),
  Invoice: createTextColumn("number"),
  Client: createTextColumn("clientName"),
  Method: ({ method }) => PAYMENT_METHOD_LABELS[method],
  Amount: createAmountColumn("amountCents"),
  [region.taxLabel]: createAmountColumn("taxCents"),
  "Gross receipts": ({ amountCents, taxCents }) => formatPlainAmount(amountCents - taxCents),
  "Tip included": createAmountColumn("tipCents"),
  Note: ({ sourceNumber, note }) =>
    escapeText(sourceNumber ? `Overpayment moved from ${sourceNumber}. ${note ?? ""}` : note),
});

const buildExpenseColumns = ({ region, summary }) => {
  const isCovered = ({ category }) => isCoveredByMileage(category, summary.mileage);
  return {
    Date: ({ date }) => date,
    Vendor: createTextColumn("vendor"),
    Category: ({ category }) => EXPENSE_CATEGORIES[category].label,
    "Schedule C line":
      region.usesIrsRules && (({ category }) => EXPENSE_CATEGORIES[category].scheduleCLine),
    Amount: createAmountColumn("amountCents"),
    "Deductible %": ({ deductiblePct }) => deductiblePct,
    "Deductible amount": (expense) =>
      formatPlainAmount(isCovered(expense) ? 0 : expense.deductibleCents),
    ...JOB_COLUMNS,
    "Receipt file": ({ receipts }) => receipts.map(({ entryName }) => entryName).join(" | "),
    Note: (expense) =>
      [
        isCovered(expense) && "Not deducted: the mileage rate covers it.",
        expense.missingReceiptCount > 0 && "A receipt file is missing.",
      ]
        .filter(Boolean)
        .join(" "),
  };
};

const buildTripColumns = ({ unit }) => ({
  Date: ({ date }) => date,
  From: ({ origin }) => escapeText(joinLines(origin)),
  To: ({ destination }) => escapeText(joinLines(destination)),
  Purpose: createTextColumn("purpose"),
  [unit.label]: ({ miles }) => convertMiles(miles, unit).toFixed(1),
  [`Rate per ${unit.name}`]: ({ ratePerMile }) =>
    ratePerMile === null ? "No rate" : formatRate(ratePerMile, unit),
  Deduction: ({ valueCents }) => (valueCents === null ? "" : formatPlainAmount(valueCents)),
  Source: ({ source }) => (source === "gps" ? "GPS" : "Manual"),
  ...JOB_COLUMNS,
});

/** By table, `buildColumns({ region, unit, summary })`, which returns the `columns` of encodeCsv. */
export const CSV_COLUMN_BUILDERS = {
  invoices: buildInvoiceColumns,
  payments: buildPaymentColumns,
  expenses: buildExpenseColumns,
  trips: buildTripColumns,
};
