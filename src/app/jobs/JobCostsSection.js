import { memo } from "react";
import { Section, useCurrency } from "../../components/index.js";
import { ExpenseCard } from "../../features/expenses/index.js";
import { useJobCosts } from "../../features/insights/index.js";
import { TripCard } from "../../features/trips/index.js";
import { sumBy } from "../../helpers/numbers.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

/** The expenses and trips that Insights subtracts from the job's revenue. */
const JobCostsSection = ({ jobId }) => {
  const { openExpense, openTrip } = useRecordNavigation();
  const { formatAmount } = useCurrency();
  const { data: [expenses, trips] = [[], []] } = useJobCosts(jobId);
  if (expenses.length + trips.length === 0) return null;

  const costCents =
    sumBy(expenses, (expense) => expense.amountCents) +
    sumBy(trips, (trip) => trip.valueCents ?? 0);
  return (
    <Section title="Costs" detail={formatAmount(costCents)}>
      {expenses.map((expense) => (
        <ExpenseCard key={expense.id} expense={expense} onPress={openExpense} />
      ))}
      {trips.map((trip) => (
        <TripCard key={trip.id} trip={trip} onPress={openTrip} />
      ))}
    </Section>
  );
};

export default memo(JobCostsSection);
