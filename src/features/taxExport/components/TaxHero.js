import { HeroCard, useCurrency } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { findOpenPeriod } from "../lib/taxPeriods.js";

/** The next set-aside while the year has one, and otherwise the year's profit. */
const TaxHero = ({ summary: { year, periods, profitCents, setAsidePct } }) => {
  const { formatAmount } = useCurrency();
  const period = findOpenPeriod(periods, useToday());

  if (!period || setAsidePct === null) {
    return (
      <HeroCard
        label={`${profitCents < 0 ? "Loss" : "Profit"} in ${year}`}
        figure={formatAmount(profitCents)}
        detail="Gross receipts less deductions"
      />
    );
  }
  return (
    <HeroCard
      label={
        period.dueDate
          ? `Set aside for ${formatShortDate(period.dueDate, period.dueDate)}`
          : "Set aside this quarter"
      }
      figure={formatAmount(period.setAsideCents)}
      detail={
        period.profitCents > 0
          ? `Your ${setAsidePct}% of ${formatAmount(period.profitCents)} profit, ${period.label}`
          : `No profit in ${period.label}`
      }
    />
  );
};

export default TaxHero;
