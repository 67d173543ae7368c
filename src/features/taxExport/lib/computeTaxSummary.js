import { sumBy } from "../../../helpers/numbers.js";
import { EXPENSE_CATEGORIES } from "../../expenses/constants.js";
import { PAYMENT_METHOD_LABELS } from "../../invoices/constants.js";

const PAYMENT_FIELDS = [
  "paymentCount",
  "receivedCents",
  "refundCents",
  "returnedCents",
  "taxCents",
  "tipCents",
  "taxableCents",
];
const EXPENSE_FIELDS = ["expenseCount", "receiptCount", "amountCents", "deductibleCents"];
const QUARTER_NUMBERS = [1, 2, 3, 4];

const sumFields = (rows, fields) =>
  Object.fromEntries(fields.map((field) => [field, sumBy(rows, (row) => row[field])]));

// refundCents and returnedCents are 0 or negative, and taxCents and tipCents are net of them.
const sumIncome = (paymentGroups) => {
  const totals = sumFields(paymentGroups, PAYMENT_FIELDS);
  const netCents = totals.receivedCents + totals.refundCents + totals.returnedCents;
  return { ...totals, netCents, grossReceiptsCents: netCents - totals.taxCents };
};

const summarizeIncome = (paymentGroups) => ({
  ...sumIncome(paymentGroups),
  quarters: QUARTER_NUMBERS.map((quarter) =>
    sumIncome(paymentGroups.filter((group) => group.quarter === quarter)),
  ),
  methods: Object.entries(PAYMENT_METHOD_LABELS)
    .map(([method, label]) => ({
      label,
      ...sumIncome(paymentGroups.filter((group) => group.method === method)),
    }))
    .filter(({ paymentCount }) => paymentCount > 0),
});

const summarizeMileage = (periods) => ({
  ...sumFields(periods, ["tripCount", "miles", "valueCents"]),
  isRateMissing: periods.some(({ ratePerMile }) => ratePerMile === null),
  periods,
});

/** True when the year's mileage deduction replaces the expenses of `category`. */
export const isCoveredByMileage = (category, mileage) =>
  EXPENSE_CATEGORIES[category].isCoveredByMileageRate && mileage.valueCents > 0;

const summarizeExpenses = (expenseGroups) => ({
  ...sumFields(expenseGroups, EXPENSE_FIELDS),
  categories: Object.entries(EXPENSE_CATEGORIES).flatMap(([category, config]) =>
    expenseGroups
      .filter((group) => group.category === category)
      .map((group) => ({ ...config, ...group })),
  ),
});

/**
 * Every figure of a tax year, from sums of payments by quarter and method, of expenses by category
 * and of trips by rate period. `coveredExpenses` are not part of `expenses` and are not deducted.
 */
export const computeTaxSummary = ({ paymentGroups, expenseGroups, ratePeriods }) => {
  const income = summarizeIncome(paymentGroups);
  const mileage = summarizeMileage(ratePeriods);
  const isCovered = ({ category }) => isCoveredByMileage(category, mileage);
  const expenses = summarizeExpenses(expenseGroups.filter((group) => !isCovered(group)));
  const deductionCents = expenses.deductibleCents + mileage.valueCents;
  return {
    income,
    mileage,
    expenses,
    coveredExpenses: summarizeExpenses(expenseGroups.filter(isCovered)),
    ...sumFields(expenseGroups, ["expenseCount", "receiptCount"]),
    deductionCents,
    profitCents: income.grossReceiptsCents - deductionCents,
  };
};
