import { addDays, getMonthKey, toLocalDate } from "../../../helpers/dates.js";
import { advanceMonthlyDates, buildMonthlyRecurrence } from "../lib/monthlyDates.js";
import { insertExpense } from "./expenseRows.js";

const readNewestExpense = (executor, recurrenceId) =>
  executor.getFirst(
    `SELECT id, recurrenceId, amountCents, category, vendor, deductiblePct, description
     FROM expenses WHERE recurrenceId = ? ORDER BY date DESC LIMIT 1`,
    [recurrenceId],
  );

/** Copies each recurrence's newest expense, without its job and receipts, to every date now due. */
export const insertDueExpenses = async (services, transaction) => {
  const today = toLocalDate(services.clock.getNow());
  const recurrences = await transaction.getAll(
    "SELECT * FROM expenseRecurrences WHERE nextDate <= ?",
    [today],
  );
  for (const recurrence of recurrences) {
    const { id, ...values } = (await readNewestExpense(transaction, recurrence.id)) ?? {};
    if (!id) {
      await transaction.deleteRow("expenseRecurrences", recurrence.id);
      continue;
    }
    const { dueDates, nextDate } = advanceMonthlyDates(recurrence, today);
    for (const date of dueDates) await insertExpense(services, transaction, { ...values, date });
    await transaction.updateRow("expenseRecurrences", recurrence.id, { nextDate });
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
  if ((await readNewestExpense(transaction, recurrenceId)).id !== id) return;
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
