import { removeDuplicates } from "../../../helpers/arrays.js";
import { AppError } from "../../../helpers/errors.js";
import { MAX_AMOUNT_CENTS } from "../../../helpers/limits.js";
import { MAX_AMOUNT_MESSAGE } from "../../../helpers/money.js";
import { foldText } from "../../../helpers/text.js";
import { parseInput } from "../../../helpers/validation.js";
import createMonthlyQueries from "../../monthlyList/api/createMonthlyQueries.js";
import buildInvoiceNameSql from "../../pricing/api/buildInvoiceNameSql.js";
import tripApi from "../../trips/api/tripApi.js";
import computeBilledCents from "../lib/computeBilledCents.js";
import { expenseSchema } from "../lib/expenseSchema.js";
import { insertDueExpenses, updateExpenseRecurrence } from "./expenseRecurrenceRows.js";
import { insertExpense, requireExpense, updateExpenseRow } from "./expenseRows.js";
import {
  IS_COVERED_SQL,
  JOB_COST_CENTS_SQL,
  RECEIPT_COUNT_SQL,
  RECEIPT_FILES_JSON_SQL,
} from "./expenseSql.js";
import { replaceReceiptRows, storeReceipts } from "./receiptFiles.js";

const RECENT_EXPENSE_COUNT = 50;
const MAX_VENDOR_COUNT = 6;

const monthlyQueries = createMonthlyQueries({
  table: "expenses",
  columnsSql: `*, ${IS_COVERED_SQL} AS isCovered, ${RECEIPT_COUNT_SQL} AS receiptCount`,
  totalsSql: `count(*) AS expenseCount, total(${RECEIPT_COUNT_SQL} > 0) AS receiptCount,
    total(amountCents) FILTER (WHERE NOT ${IS_COVERED_SQL}) AS amountCents,
    total(amountCents) FILTER (WHERE ${IS_COVERED_SQL}) AS coveredCents`,
});

const assertBillableAmount = (expense) => {
  if (expense.markupPct === null || computeBilledCents(expense) <= MAX_AMOUNT_CENTS) return;
  throw new AppError("INVALID_INPUT", `markupPct (${expense.markupPct}) exceeds MAX_AMOUNT_CENTS`, {
    userMessage: `With this markup it's too large. ${MAX_AMOUNT_MESSAGE}`,
    field: "markupPct",
  });
};

/** Updates the expense `storedId`, or creates one when it is null. Resolves to the id. */
const saveExpense = async (services, storedId, input) => {
  const { receipts, isMonthly, shouldBackfill, ...values } = parseInput(expenseSchema, input);
  assertBillableAmount(values);
  return storeReceipts(services, receipts ?? [], (fileNames) =>
    services.database.runTransaction(async (transaction) => {
      const previousRow = storedId && (await requireExpense(transaction, storedId));
      if (storedId) await updateExpenseRow(transaction, storedId, values);
      const id = storedId ?? (await insertExpense(services, transaction, values));
      if (receipts) await replaceReceiptRows(transaction, id, fileNames);
      const expense = { id, date: values.date, isMonthly, shouldBackfill };
      await updateExpenseRecurrence(services, transaction, expense, previousRow);
      return id;
    }),
  );
};

const expenseApi = {
  listExpenses: monthlyQueries.listRows,
  getYearSummary: monthlyQueries.getYearSummary,

  /** The row with its `receipts`, `[{ fileName }]`, its recurrence's `nextDate` and its `invoiceName`; or null. */
  getExpense: async ({ database }, id) => {
    const row = await database.getFirst(
      `SELECT *, ${RECEIPT_FILES_JSON_SQL} AS receiptFilesJson,
         ${buildInvoiceNameSql("expenses.id")} AS invoiceName,
         (SELECT nextDate FROM expenseRecurrences WHERE id = recurrenceId) AS nextDate
       FROM expenses WHERE id = ?`,
      [id],
    );
    if (!row) return null;
    const { receiptFilesJson, ...expense } = row;
    return { ...expense, receipts: JSON.parse(receiptFilesJson).map((fileName) => ({ fileName })) };
  },

  getIsCovered: ({ database }, { category, date }) =>
    database.getValue(
      `SELECT ${IS_COVERED_SQL} AS isCovered FROM (SELECT ? AS category, ? AS date) AS expenses`,
      [category, date],
    ),

  /** The job's `expenses` and `trips`, and the `costCents` that come off its profit. */
  getJobCosts: async (services, jobId) => {
    const [expenses, trips, costCents] = await Promise.all([
      monthlyQueries.listJobRows(services, jobId),
      tripApi.listJobTrips(services, jobId),
      services.database.getValue(`SELECT ${JOB_COST_CENTS_SQL} FROM jobs WHERE id = ?`, [jobId]),
    ]);
    return { expenses, trips, costCents };
  },

  /** Resolves to `{ vendor, category, deductiblePct }` of each recent vendor, less processing fees. */
  listRecentVendors: async ({ database }) => {
    const expenses = await database.getAll(
      `SELECT vendor, category, deductiblePct FROM expenses WHERE paymentId IS NULL
       ORDER BY date DESC, createdAt DESC LIMIT +?`,
      [RECENT_EXPENSE_COUNT],
    );
    const vendorExpenses = expenses.filter(({ vendor }) => vendor);
    const lastExpenses = removeDuplicates(vendorExpenses, ({ vendor }) => foldText(vendor));
    return lastExpenses.slice(0, MAX_VENDOR_COUNT);
  },

  /** The markup of the latest billed expense among the recent ones, or null. */
  getLastMarkup: ({ database }) =>
    database.getValue(
      `SELECT markupPct FROM (SELECT markupPct FROM expenses ORDER BY date DESC, createdAt DESC LIMIT +?)
       WHERE markupPct IS NOT NULL`,
      [RECENT_EXPENSE_COUNT],
    ),

  createExpense: (services, input) => saveExpense(services, null, input),
  updateExpense: saveExpense,

  /** Adds the monthly expenses that have come due. */
  generateExpenses: (services) =>
    services.database.runTransaction((transaction) => insertDueExpenses(services, transaction)),

  deleteExpense: async ({ database }, id) => {
    await database.runTransaction((transaction) => transaction.deleteRow("expenses", id));
  },
};

export default expenseApi;
