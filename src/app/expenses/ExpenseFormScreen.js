import { QueryBoundary } from "../../components/index.js";
import { ExpenseForm, useExpense } from "../../features/expenses/index.js";

const ExpenseFormScreen = ({ route }) => {
  const { expenseId, jobId, draft } = route.params ?? {};
  const query = useExpense(expenseId);

  if (!expenseId) return <ExpenseForm expense={{ jobId }} draft={draft} />;
  return (
    <QueryBoundary query={query} screenTitle="Edit expense">
      {(expense) => <ExpenseForm expense={expense} draft={draft} />}
    </QueryBoundary>
  );
};

export default ExpenseFormScreen;
