import { QueryBoundary } from "../../components/index.js";
import { useDatabaseQuery } from "../../database/hooks/useDatabaseQuery.js";
import { expenseApi, ExpenseForm } from "../../features/expenses/index.js";

const ExpenseFormScreen = ({ route }) => {
  const { expenseId, jobId, draft } = route.params ?? {};
  const query = useDatabaseQuery(
    ["expense", expenseId],
    (services) => expenseApi.getExpense(services, expenseId),
    { isEnabled: Boolean(expenseId) },
  );

  if (!expenseId) return <ExpenseForm expense={{ jobId }} draft={draft} />;
  return (
    <QueryBoundary query={query} screenTitle="Edit expense">
      {(expense) => <ExpenseForm expense={expense} draft={draft} />}
    </QueryBoundary>
  );
};

export default ExpenseFormScreen;
