import { memo } from "react";
import { Section, useCurrency } from "../../components/index.js";
import { ExpenseCard, useJobCosts } from "../../features/expenses/index.js";
import { TripCard } from "../../features/trips/index.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";

/** The expenses and trips that Insights subtracts from the job's revenue. */
const JobCostsSection = ({ jobId }) => {
  const { openExpense, openTrip } = useRecordNavigation();
  const { formatAmount } = useCurrency();
  const { expenses = [], trips = [], costCents } = useJobCosts(jobId).data ?? {};
  if (expenses.length + trips.length === 0) return null;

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
