import { removeDuplicates } from "../../../helpers/arrays.js";
import { requireRecord } from "../../../helpers/errors.js";
import { foldText } from "../../../helpers/text.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import createMonthlyQueries from "../../monthlyList/api/createMonthlyQueries.js";
import { importImage } from "../../media/api/importImage.js";
import { computeDeduction } from "../lib/computeDeduction.js";
import { expenseSchema } from "../lib/expenseSchema.js";

const RECENT_EXPENSE_COUNT = 50;
const MAX_VENDOR_COUNT = 6;

const monthlyQueries = createMonthlyQueries({
  table: "expenses",
  columnsSql: "*",
  totalsSql: `count(*) AS expenseCount, coalesce(sum(amountCents), 0) AS amountCents,
    count(receiptFile) AS receiptCount`,
});

const importReceipt = (services, receiptUri) =>
  importImage(services, receiptUri).catch((error) => {
    throw Object.assign(error, { field: "receiptUri" });
  });

/** Validates `input`, stores its receipt, and commits `writeRow(transaction, columns)`. */
const saveExpense = async (services, input, writeRow) => {
  const { receiptUri, isReceiptRemoved, ...values } = parseInput(expenseSchema, input);
  const imageUris = receiptUri ? [(await importReceipt(services, receiptUri)).uri] : [];
  await services.mediaStore.storeFiles(imageUris, ([receiptFile = null]) =>
    services.database.runTransaction(async (transaction) => {
      if (values.jobId) await requireJob(transaction, values.jobId);
      await writeRow(transaction, {
        ...values,
        ...computeDeduction(values),
        ...((receiptFile || isReceiptRemoved) && { receiptFile }),
      });
    }),
  );
};

const expenseApi = {
  listExpenses: monthlyQueries.listRows,
  listJobExpenses: monthlyQueries.listJobRows,
  getYearSummary: monthlyQueries.getYearSummary,

  getExpense: ({ database }, id) => database.getFirst("SELECT * FROM expenses WHERE id = ?", [id]),

  /** Resolves to `{ vendor, category, deductiblePct }` of each recent vendor's last expense. */
  listRecentVendors: async ({ database }) => {
    const expenses = await database.getAll(
      "SELECT vendor, category, deductiblePct FROM expenses ORDER BY date DESC, createdAt DESC LIMIT ?",
      [RECENT_EXPENSE_COUNT],
    );
    const vendorExpenses = expenses.filter(({ vendor }) => vendor);
    const lastExpenses = removeDuplicates(vendorExpenses, ({ vendor }) => foldText(vendor));
    return lastExpenses.slice(0, MAX_VENDOR_COUNT);
  },

  createExpense: async (services, input) => {
    const id = services.crypto.createId();
    await saveExpense(services, input, (transaction, columns) =>
      transaction.insertRow("expenses", { id, ...columns, createdAt: services.clock.getNow() }),
    );
    return id;
  },

  updateExpense: (services, id, input) =>
    saveExpense(services, input, async (transaction, columns) =>
      requireRecord(await transaction.updateRow("expenses", id, columns), "expense", id),
    ),

  deleteExpense: async ({ database }, id) => {
    await database.runTransaction((transaction) => transaction.deleteRow("expenses", id));
  },
};

export default expenseApi;
