import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import expenseApi from "../api/expenseApi.js";

const useExpense = (expenseId) =>
  useDatabaseQuery(
    ["expense", expenseId],
    (services) => expenseApi.getExpense(services, expenseId),
    { isEnabled: Boolean(expenseId) },
  );

export default useExpense;
