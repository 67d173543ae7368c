import { addDays, getMonthKey, toLocalDate } from "../../../helpers/dates.js";
import {
  advanceMonthlyDates,
  buildMonthlyRecurrence,
  getNextMonthlyDate,
} from "../lib/monthlyDates.js";
import { insertExpense } from "./expenseRows.js";
import { RECEIPT_COUNT_SQL } from "./expenseSql.js";

const COPIED_COLUMNS = [
  "recurrenceId",
  "amountCents",
  "category",
  "vendor",
  "deductiblePct",
  "description",
];

const readNewestExpenses = (executor, recurrenceId) =>
  executor.getAll(
    `SELECT *, ${RECEIPT_COUNT_SQL} AS receiptCount FROM expenses WHERE recurrenceId = ?
     ORDER BY date DESC LIMIT 2`,
    [recurrenceId],
  );

/**
 * Deletes the copies that a wrong clock made early, as long as generation will make the same ones
 * again. Resolves to the rewound recurrence, with its `newestExpense` if it has one.
 */
const deleteEarlyCopies = async (transaction, recurrence, now) => {
  const { id, monthDay, nextDate } = recurrence;
  const [newestExpense, previousExpense] = await readNewestExpenses(transaction, id);
  const isEarlyCopy =
    previousExpense &&
    newestExpense.createdAt > now &&
    newestExpense.date > toLocalDate(now) &&
    getNextMonthlyDate(newestExpense.date, monthDay) === nextDate &&
    !newestExpense.jobId &&
    newestExpense.receiptCount === 0 &&
    COPIED_COLUMNS.every((column) => newestExpense[column] === previousExpense[column]);
  if (!isEarlyCopy) return { ...recurrence, newestExpense };
  await transaction.deleteRow("expenses", newestExpense.id);
  return deleteEarlyCopies(transaction, { ...recurrence, nextDate: newestExpense.date }, now);
};

/** Copies each recurrence's newest expense, without its job and receipts, to every date now due. */
export const insertDueExpenses = async (services, transaction) => {
  const now = services.clock.getNow();
  for (const row of await transaction.getAll("SELECT * FROM expenseRecurrences")) {
    const { newestExpense, ...recurrence } = await deleteEarlyCopies(transaction, row, now);
    if (!newestExpense) {
      await transaction.deleteRow("expenseRecurrences", row.id);
      continue;
    }
    const values = Object.fromEntries(
      COPIED_COLUMNS.map((column) => [column, newestExpense[column]]),
    );
    const { dueDates, nextDate } = advanceMonthlyDates(recurrence, toLocalDate(now));
    for (const date of dueDates) await insertExpense(services, transaction, { ...values, date });
    if (nextDate !== row.nextDate)
      await transaction.updateRow("expenseRecurrences", row.id, { nextDate });
  }
};

const insertRecurrence = async ({ clock, crypto }, transaction, { id, date, shouldBackfill }) => {
  const recurrence = { id: crypto.createId(), ...buildMonthlyRecurrence(date) };
  const { nextDate } = shouldBackfill
    ? recurrence
    : advanceMonthlyDates(recurrence, toLocalDate(clock.getNow()));
  await transaction.insertRow("expenseRecurrences", { ...recurrence, nextDate });
  await transaction.updateRow("expenses", id, { recurrenceId: recurrence.id });
};

// The recurrence takes the day of its newest expense, and repeats no month that it has passed.
const moveRecurrence = async (transaction, { id, date, recurrenceId }) => {
  if ((await readNewestExpenses(transaction, recurrenceId))[0].id !== id) return;
  const plannedDate = await transaction.getValue(
    "SELECT nextDate FROM expenseRecurrences WHERE id = ?",
    [recurrenceId],
  );
  const recurrence = buildMonthlyRecurrence(date);
  const { nextDate } = advanceMonthlyDates(
    recurrence,
    addDays(`${getMonthKey(plannedDate)}-01`, -1),
  );
  await transaction.updateRow("expenseRecurrences", recurrenceId, { ...recurrence, nextDate });
};

/**
 * Starts, moves or ends the recurrence of a saved `expense`, `{ id, date, isMonthly,
 * shouldBackfill }`. `previousRow` is its row before the save, if it had one.
 */
export const updateExpenseRecurrence = async (services, transaction, expense, previousRow) => {
  const recurrenceId = previousRow?.recurrenceId;
  if (!recurrenceId) {
    if (expense.isMonthly) await insertRecurrence(services, transaction, expense);
  } else if (expense.isMonthly === false) {
    await transaction.deleteRow("expenseRecurrences", recurrenceId);
  } else if (expense.date !== previousRow.date) {
    await moveRecurrence(transaction, { ...expense, recurrenceId });
  }
  await insertDueExpenses(services, transaction);
};
