import { formatPlainAmount } from "../../../../helpers/money.js";
import { toSingleLine } from "../../../../helpers/text.js";
import { EXPENSE_CATEGORIES } from "../../../expenses/constants.js";
import { formatRate } from "../../../trips/lib/mileageRates.js";
import { convertMiles } from "../../../trips/lib/miles.js";
import { isCoveredByMileage } from "../computeTaxSummary.js";
import { createAmountColumn, createTextColumn, escapeText } from "./encodeCsv.js";
import { buildInvoiceColumns, buildPaymentColumns } from "./incomeColumns.js";

const JOB_COLUMNS = { Job: createTextColumn("jobTitle"), Client: createTextColumn("clientName") };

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
  From: ({ origin }) => escapeText(toSingleLine(origin)),
  To: ({ destination }) => escapeText(toSingleLine(destination)),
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
