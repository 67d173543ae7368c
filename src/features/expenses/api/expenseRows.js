import { requireRecord } from "../../../helpers/errors.js";
import { buildSearchText } from "../../../helpers/searchText.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { computeDeduction } from "../lib/computeDeduction.js";

export const requireExpense = async (executor, id) =>
  requireRecord(
    await executor.getFirst("SELECT * FROM expenses WHERE id = ?", [id]),
    "expense",
    id,
  );

const deriveColumns = (expense) => ({
  ...computeDeduction(expense),
  searchText: buildSearchText(expense.vendor, expense.description),
});

/** `values` holds validated column values. Resolves to the new id. */
export const insertExpense = async ({ crypto, clock }, transaction, values) => {
  if (values.jobId) await requireJob(transaction, values.jobId);
  const id = crypto.createId();
  const createdAt = clock.getNow();
  await transaction.insertRow("expenses", { id, ...values, ...deriveColumns(values), createdAt });
  return id;
};

/** `changes` holds validated column values; the other columns keep theirs. */
export const updateExpenseRow = async (transaction, id, changes) => {
  const expense = { ...(await requireExpense(transaction, id)), ...changes };
  if (changes.jobId) await requireJob(transaction, changes.jobId);
  await transaction.updateRow("expenses", id, { ...changes, ...deriveColumns(expense) });
};
