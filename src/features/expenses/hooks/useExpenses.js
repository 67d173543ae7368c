import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import useReconciliation from "../../../database/hooks/useReconciliation.js";
import expenseApi from "../api/expenseApi.js";

const RECURRENCE_TABLES = ["expenseRecurrences"];

export const useExpense = (expenseId) =>
  useDatabaseQuery(
    ["expense", expenseId],
    (services) => expenseApi.getExpense(services, expenseId),
    { isEnabled: Boolean(expenseId) },
  );

export const useRecentVendors = () =>
  useDatabaseQuery(["recentVendors"], expenseApi.listRecentVendors);

export const useLastMarkup = () => useDatabaseQuery(["lastMarkup"], expenseApi.getLastMarkup);

export const useJobCosts = (jobId) =>
  useDatabaseQuery(["jobCosts", jobId], (services) => expenseApi.getJobCosts(services, jobId));

/** Whether mileage would cover an expense of `category` on `date`. */
export const useIsCovered = (category, date) =>
  useDatabaseQuery(["isExpenseCovered", category, date], (services) =>
    expenseApi.getIsCovered(services, { category, date }),
  ).data ?? false;

export const useExpenseGeneration = () =>
  useReconciliation(expenseApi.generateExpenses, RECURRENCE_TABLES);
