import { removeDuplicates } from "../../../helpers/arrays.js";
import { sumBy } from "../../../helpers/numbers.js";
import { EXPENSE_CATEGORIES } from "../../expenses/constants.js";
import { PAYMENT_METHOD_LABELS } from "../../invoices/constants.js";
import { getTaxRegion } from "../../profile/lib/taxRegions.js";
import computeVehicleUse from "../../vehicle/lib/computeVehicleUse.js";
import {
  computeSetAsideCents,
  listTaxPeriods,
  MONTH_RANGES,
  QUARTER_RANGES,
} from "./taxPeriods.js";

const PAYMENT_FIELDS = [
  "receivedCents",
  "refundCents",
  "returnedCents",
  "taxCents",
  "tipCents",
  "taxableCents",
];
const TRIP_FIELDS = ["tripCount", "miles", "valueCents"];
const EXPENSE_FIELDS = ["expenseCount", "receiptCount", "amountCents", "deductibleCents"];

const sumFields = (rows, fields) =>
  Object.fromEntries(fields.map((field) => [field, sumBy(rows, (row) => row[field])]));

// refundCents and returnedCents are 0 or negative, and taxCents and tipCents are net of them.
const sumIncome = (paymentGroups) => {
  const totals = sumFields(paymentGroups, PAYMENT_FIELDS);
  const netCents = totals.receivedCents + totals.refundCents + totals.returnedCents;
  return { ...totals, netCents, grossReceiptsCents: netCents - totals.taxCents };
};

/** The income of each of `methodGroups`, with its `label` and `paymentCount`, in the labels' order. */
export const summarizeMethods = (methodGroups) =>
  Object.entries(PAYMENT_METHOD_LABELS).flatMap(([method, label]) => {
    const group = methodGroups.find((methodGroup) => methodGroup.method === method);
    return group ? { ...sumIncome([group]), label, paymentCount: group.paymentCount } : [];
  });

const summarizeMileage = (tripGroups) => ({
  ...sumFields(tripGroups, TRIP_FIELDS),
  isRateMissing: tripGroups.some(({ ratePerMile }) => ratePerMile === null),
  periods: removeDuplicates(tripGroups, ({ fromDate }) => fromDate).map(({ month, ...period }) => ({
    ...period,
    ...sumFields(
      tripGroups.filter(({ fromDate }) => fromDate === period.fromDate),
      TRIP_FIELDS,
    ),
  })),
});

/** True when the year's mileage deduction replaces the expenses of `category`. */
export const isCoveredByMileage = (category, mileage) =>
  EXPENSE_CATEGORIES[category].isCoveredByMileageRate && mileage.valueCents > 0;

const summarizeExpenses = (expenseGroups) => ({
  ...sumFields(expenseGroups, EXPENSE_FIELDS),
  categories: Object.entries(EXPENSE_CATEGORIES).flatMap(([category, config]) => {
    const groups = expenseGroups.filter((group) => group.category === category);
    return groups.length > 0 ? { ...config, category, ...sumFields(groups, EXPENSE_FIELDS) } : [];
  }),
});

const summarizeRange = (range, { paymentGroups, deductedGroups, tripGroups }) => {
  const isInRange = ({ month }) => month >= range.firstMonth && month <= range.lastMonth;
  const income = sumIncome(paymentGroups.filter(isInRange));
  const deductionCents =
    sumBy(deductedGroups.filter(isInRange), (group) => group.deductibleCents) +
    sumBy(tripGroups.filter(isInRange), (group) => group.valueCents);
  return {
    ...range,
    ...income,
    deductionCents,
    profitCents: income.grossReceiptsCents - deductionCents,
  };
};

/**
 * Every figure of a tax year, from monthly sums of payments, of expenses by category and
 * of trips by rate period. `coveredExpenses` are not part of `expenses` and are not deducted.
 */
export const computeTaxSummary = ({ year, profile, vehicle, paymentCount, ...sums }) => {
  const { paymentGroups, expenseGroups, tripGroups } = sums;
  const { setAsidePct } = profile;
  const income = { ...sumIncome(paymentGroups), paymentCount };
  const mileage = summarizeMileage(tripGroups);
  const isCovered = ({ category }) => isCoveredByMileage(category, mileage);
  const deductedGroups = expenseGroups.filter((group) => !isCovered(group));
  const expenses = summarizeExpenses(deductedGroups);
  const deductionCents = expenses.deductibleCents + mileage.valueCents;
  const summarizeRanges = (ranges) =>
    ranges.map((range) => summarizeRange(range, { paymentGroups, deductedGroups, tripGroups }));
  return {
    year,
    income,
    mileage,
    expenses,
    coveredExpenses: summarizeExpenses(expenseGroups.filter(isCovered)),
    ...sumFields(expenseGroups, ["expenseCount", "receiptCount"]),
    deductionCents,
    profitCents: income.grossReceiptsCents - deductionCents,
    vehicle: { ...vehicle, ...computeVehicleUse(vehicle, mileage.miles) },
    setAsidePct,
    months: summarizeRanges(MONTH_RANGES),
    quarters: summarizeRanges(QUARTER_RANGES),
    periods: summarizeRanges(listTaxPeriods(year, getTaxRegion(profile))).map((period) => ({
      ...period,
      setAsideCents: computeSetAsideCents(period.profitCents, setAsidePct),
    })),
  };
};
