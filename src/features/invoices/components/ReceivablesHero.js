import dayjs from "dayjs";
import { AppText, HeroCard, useCurrency } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";

const ReceivablesHero = ({ summary }) => {
  const { formatAmount } = useCurrency();
  const monthName = dayjs(useToday()).format("MMMM");
  return (
    <HeroCard>
      <AppText variant="label" color="onPrimary">
        Owed to you
      </AppText>
      <AppText variant="figure" color="onPrimary" isTabular numberOfLines={1} adjustsFontSizeToFit>
        {formatAmount(summary.owedCents)}
      </AppText>
      <AppText variant="secondary" color="onPrimary">
        {joinDetails(
          summary.overdueCents > 0
            ? `${formatAmount(summary.overdueCents)} overdue`
            : "Nothing overdue",
          `${formatAmount(summary.receivedCents)} received in ${monthName}`,
        )}
      </AppText>
    </HeroCard>
  );
};

export default ReceivablesHero;
