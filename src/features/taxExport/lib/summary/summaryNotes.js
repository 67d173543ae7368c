import { formatMoney } from "../../../../helpers/money.js";
import { sumBy } from "../../../../helpers/numbers.js";
import { formatCount } from "../../../../helpers/text.js";
import { formatDistance } from "../../../trips/lib/miles.js";
import { describePaymentRows } from "./incomeTables.js";

// Each function returns paragraphs, of which the falsy ones do not apply.

export const listWarnings = ({
  summary: { year, mileage, expenses, vehicle },
  unit,
  missingReceiptCount,
}) => [
  mileage.isRateMissing &&
    `No mileage rate was entered for ${year}, so ${formatDistance(mileage.miles, unit)} of business driving is not deducted.`,
  mileage.isRateMissing &&
    expenses.categories.some(({ isCoveredByMileageRate }) => isCoveredByMileageRate) &&
    "Fuel and vehicle upkeep is deducted instead. Remove it if a mileage rate is applied.",
  vehicle.isTotalTooLow &&
    `The odometer readings are ${formatDistance(vehicle.totalMiles, unit)} apart, but business and commuting add up to ${formatDistance(vehicle.loggedMiles, unit)}.`,
  missingReceiptCount > 0 &&
    `${formatCount(missingReceiptCount, "receipt file")} could not be found. See the Note column of expenses.csv.`,
];

export const listFileNotes = ({ records, summary, currency, missingReceiptCount }) => {
  const billedInvoices = records.invoices.filter(({ status }) => status !== "void");
  const billedCents = sumBy(billedInvoices, ({ totalCents }) => totalCents);
  const voidCount = records.invoices.length - billedInvoices.length;
  const voidText = voidCount > 0 ? `, plus ${voidCount} marked Void` : "";
  const fileCount = summary.receiptCount - missingReceiptCount;
  const fileText =
    fileCount > 0 ? `, with ${formatCount(fileCount, "file")} in the receipts folder` : "";
  return [
    `invoices.csv: ${formatCount(billedInvoices.length, "invoice")} issued for ${formatMoney(billedCents, currency)}${voidText}. Drafts are left out.`,
    `payments.csv: ${describePaymentRows(records.payments)}.`,
    `expenses.csv: ${formatCount(records.expenses.length, "expense")}${fileText}.`,
    `trips.csv: the mileage log of ${formatCount(records.trips.length, "trip")}.`,
  ];
};

export const listMethodNotes = ({ region, summary: { year, mileage } }) => [
  `Income counts on the day it was received, so it can differ from the invoices issued in ${year}. Invoice statuses and balances are as of the day this summary was prepared.`,
  `${region.taxLabel} is each payment's share of the tax on its invoice, less the share in refunds. Gross receipts already leave out that tax and the refunds, so ${region.usesIrsRules ? "neither goes on line 2 or line 23" : "neither is deducted again"}.`,
  mileage.valueCents > 0 &&
    "The mileage deduction is the sum of the trips, each rounded to the cent, so it can differ slightly from distance × rate. The rate covers fuel and vehicle upkeep, but not parking and tolls.",
  region.usesIrsRules &&
    mileage.valueCents > 0 &&
    (mileage.periods[0].isPrefilled
      ? "Trips are valued at the IRS standard mileage rate."
      : "Trips are valued at a mileage rate that the owner entered."),
  region.usesIrsRules &&
    mileage.tripCount > 0 &&
    "For Part IV, trips.csv is the written log that lines 47a and 47b ask about. Lines 45 and 46, on personal use and a second vehicle, are for the owner to answer.",
  "Tools and equipment are listed at cost. Depreciation, business use of a home and inventory are not recorded here.",
];
