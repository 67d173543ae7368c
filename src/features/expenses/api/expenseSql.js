import { MILEAGE_YEARS_SQL, VALUED_TRIPS_SQL } from "../../trips/api/tripValueSql.js";
import { EXPENSE_CATEGORIES } from "../constants.js";

const COVERED_CATEGORIES_SQL = Object.keys(EXPENSE_CATEGORIES)
  .filter((category) => EXPENSE_CATEGORIES[category].isCoveredByMileageRate)
  .map((category) => `'${category}'`);

/** True for an expense that its year's mileage deduction replaces. No total adds it. */
export const IS_COVERED_SQL = `(category IN (${COVERED_CATEGORIES_SQL})
  AND substr(expenses.date, 1, 4) IN ${MILEAGE_YEARS_SQL})`;

export const RECEIPT_COUNT_SQL =
  "(SELECT count(*) FROM expenseReceipts WHERE expenseId = expenses.id)";

/** The expense's receipt file names as a JSON array, in order. */
export const RECEIPT_FILES_JSON_SQL = `(
  SELECT json_group_array(receiptFile ORDER BY sortIndex) FROM expenseReceipts
  WHERE expenseId = expenses.id)`;

/** What a row of `jobs` cost: its expenses in full, less covered ones, and its trips' value. */
export const JOB_COST_CENTS_SQL = `(
  (SELECT coalesce(sum(amountCents), 0) FROM expenses
   WHERE jobId = jobs.id AND NOT ${IS_COVERED_SQL})
  + (SELECT coalesce(sum(valueCents), 0) FROM ${VALUED_TRIPS_SQL} WHERE jobId = jobs.id))`;
