import dayjs from "dayjs";
import { HeroCard, useCurrency } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";

const ReceivablesHero = ({ summary }) => {
  const { formatAmount } = useCurrency();
  const monthName = dayjs(useToday()).format("MMMM");
  return (
    <HeroCard
      label="Owed to you"
      figure={formatAmount(summary.owedCents)}
      detail={joinDetails(
        summary.overdueCents > 0
          ? `${formatAmount(summary.overdueCents)} overdue`
          : "Nothing overdue",
        `${formatAmount(summary.receivedCents)} received in ${monthName}`,
      )}
    />
  );
};

export default ReceivablesHero;
