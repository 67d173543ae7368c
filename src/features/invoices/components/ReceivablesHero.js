import dayjs from "dayjs";
import { StyleSheet } from "react-native";
import { HeroCard, TextButton, useCurrency } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";

const ReceivablesHero = ({ summary, onPressDetails }) => {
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
    >
      {summary.owedCents > 0 && (
        <TextButton
          label="Who owes you"
          icon="chevron-forward"
          color="onPrimary"
          style={styles.link}
          onPress={onPressDetails}
        />
      )}
    </HeroCard>
  );
};

export default ReceivablesHero;

const styles = StyleSheet.create({
  link: { alignSelf: "flex-start", flexDirection: "row-reverse", marginTop: -6, marginBottom: -12 },
});
