import { useNavigation } from "@react-navigation/native";
import { EmptyState, HeroCard, useCurrency } from "../../../components/index.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../navigators/routeNames.js";
import { MonthlyList } from "../../monthlyList/index.js";
import expenseApi from "../api/expenseApi.js";
import ExpenseCard from "./ExpenseCard.js";

const renderExpense = (expense) => <ExpenseCard expense={expense} />;

const ExpenseList = ({ header }) => {
  const navigation = useNavigation();
  const { formatAmount } = useCurrency();
  const addAction = {
    label: "Add expense",
    icon: "add",
    onPress: () => navigation.navigate(ROUTES.EXPENSE_FORM),
  };

  const renderSummary = ({ year, amountCents, expenseCount, receiptCount }) => (
    <HeroCard
      label={`Spent in ${year}`}
      figure={formatAmount(amountCents)}
      detail={joinDetails(
        formatCount(expenseCount, "expense"),
        formatCount(receiptCount, "receipt"),
      )}
    />
  );

  return (
    <MonthlyList
      name="expenses"
      listRows={expenseApi.listExpenses}
      getYearSummary={expenseApi.getYearSummary}
      header={header}
      action={addAction}
      renderSummary={renderSummary}
      renderRow={renderExpense}
      formatMonthTotals={({ amountCents }) => formatAmount(amountCents)}
      emptyState={
        <EmptyState
          icon="card-outline"
          title="No expenses yet"
          message="Add what you spend and snap the receipt, and it's ready at tax time."
          actions={[addAction]}
        />
      }
    />
  );
};

export default ExpenseList;
