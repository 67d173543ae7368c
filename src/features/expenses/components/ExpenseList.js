import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";
import { AppText, EmptyState, HeroCard, useCurrency } from "../../../components/index.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { MonthlyList } from "../../monthlyList/index.js";
import expenseApi from "../api/expenseApi.js";
import ExpenseCard from "./ExpenseCard.js";

const ExpenseList = () => {
  const { openExpense } = useRecordNavigation();
  const renderExpense = useCallback(
    (expense) => <ExpenseCard expense={expense} onPress={openExpense} />,
    [openExpense],
  );
  const navigation = useNavigation();
  const { formatAmount } = useCurrency();
  const addAction = {
    label: "Add expense",
    icon: "add",
    onPress: () => navigation.navigate(ROUTES.EXPENSE_FORM),
  };

  const renderSummary = ({ year, amountCents, coveredCents, expenseCount, receiptCount }) => (
    <HeroCard
      label={`Spent in ${year ?? "all years"}`}
      figure={formatAmount(amountCents)}
      detail={joinDetails(
        formatCount(expenseCount, "expense"),
        formatCount(receiptCount, "receipt"),
      )}
    >
      {coveredCents > 0 && (
        <AppText variant="secondary" color="onPrimary">
          {`Not added: ${formatAmount(coveredCents)} of fuel and upkeep, which your mileage covers`}
        </AppText>
      )}
    </HeroCard>
  );

  return (
    <MonthlyList
      name="expenses"
      listRows={expenseApi.listExpenses}
      getYearSummary={expenseApi.getYearSummary}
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
