import { CURRENCIES } from "../../../../helpers/currencies.js";
import { formatShortDate } from "../../../../helpers/dates.js";
import { formatNumber, sumBy } from "../../../../helpers/numbers.js";
import { formatRate } from "../../../trips/lib/mileageRates.js";
import { formatDistance } from "../../../trips/lib/miles.js";
import { formatLine, LINE_COLUMN } from "./buildTable.js";

const VEHICLE_LINE = "9";

// Schedule C takes the mileage deduction and the vehicle categories as one figure.
const listScheduleCDeductions = ({ expenses, mileage, deductionCents }) => {
  const vehicleCents =
    mileage.valueCents +
    sumBy(expenses.categories, ({ scheduleCLine, deductibleCents }) =>
      scheduleCLine === VEHICLE_LINE ? deductibleCents : 0,
    );
  const vehicleCosts = mileage.valueCents > 0 ? "mileage" : "fuel, upkeep";
  return [
    [`Car and truck: ${vehicleCosts}, parking and tolls`, formatLine(VEHICLE_LINE), -vehicleCents],
    ["All other deductible expenses", "By category", vehicleCents - deductionCents],
  ];
};

const listDeductions = ({ expenses, mileage }) => [
  ["Deductible expenses", "", -expenses.deductibleCents],
  ["Mileage deduction", "", mileage.isRateMissing ? "No rate" : -mileage.valueCents],
];

export const defineProfitTable = ({ region, summary }) => ({
  heading: "Profit or loss",
  columns: { Item: null, [LINE_COLUMN]: 90, Amount: 110 },
  rows: [
    ["Gross receipts", formatLine("1"), summary.income.grossReceiptsCents],
    ...(region.usesIrsRules ? listScheduleCDeductions(summary) : listDeductions(summary)),
  ],
  totalRow: [
    region.usesIrsRules ? "Tentative profit or loss" : "Profit or loss before tax",
    formatLine("29"),
    summary.profitCents,
  ],
});

export const defineExpenseTable = ({ summary: { expenses } }) => ({
  heading: "Expenses by category",
  columns: { Category: null, [LINE_COLUMN]: 90, Spent: 120, Deductible: 110 },
  rows: expenses.categories.map(({ label, scheduleCLine, amountCents, deductibleCents }) => [
    label,
    formatLine(scheduleCLine),
    amountCents,
    deductibleCents,
  ]),
  totalRow: ["Total before mileage", "", expenses.amountCents, expenses.deductibleCents],
});

/** It has no row, and is not printed, unless the mileage rate covers an expense. */
export const defineCoveredExpenseTable = ({ summary: { coveredExpenses } }) => ({
  heading: "Covered by the mileage rate",
  columns: { Category: null, Spent: 120, Deductible: 110 },
  rows: coveredExpenses.categories.map(({ label, amountCents }) => [
    label,
    amountCents,
    "Not added",
  ]),
});

export const defineMileageTable = ({ currency, unit, summary: { mileage } }) => {
  const buildRow = (label, rateText, { tripCount, miles, valueCents }) => [
    label,
    formatNumber(tripCount),
    formatDistance(miles, unit),
    rateText,
    mileage.isRateMissing ? "No rate" : valueCents,
  ];
  const buildPeriodRow = ({ fromDate, toDate, ratePerMile, ...totals }) =>
    buildRow(
      `${formatShortDate(fromDate, fromDate)} – ${formatShortDate(toDate, fromDate)}`,
      ratePerMile === null ? "" : CURRENCIES[currency].symbol + formatRate(ratePerMile, unit),
      totals,
    );
  return {
    heading: "Business mileage",
    columns: {
      "Rate period": null,
      Trips: 56,
      Distance: 100,
      [`Per ${unit.name}`]: 110,
      Deduction: 110,
    },
    rows: mileage.periods.map(buildPeriodRow),
    totalRow: buildRow("Mileage deduction", "", mileage),
  };
};
