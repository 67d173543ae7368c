import { memo } from "react";
import { StyleSheet } from "react-native";
import { AppText, Row, Touchable, useCurrency } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { formatJobTitle } from "../../jobs/index.js";

// A job that is not paid yet has only costs, which are not a loss.
const getProfitColor = ({ hasPayment, profitCents }) => {
  if (!hasPayment || profitCents === 0) return "textMuted";
  return profitCents > 0 ? "successText" : "dangerText";
};

const JobProfitRow = ({ job, today, onPress }) => {
  const { formatAmount } = useCurrency();

  return (
    <Touchable style={styles.row} onPress={() => onPress(job.id)}>
      <Row style={styles.header}>
        <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
          {formatJobTitle(job)}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={getProfitColor(job)}
          isTabular
          maxFontSizeMultiplier={1.4}
        >
          {formatAmount(job.profitCents)}
        </AppText>
      </Row>
      <AppText variant="secondary" color="textMuted" numberOfLines={1}>
        {joinDetails(formatShortDate(job.startAt, today), job.clientName)}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {joinDetails(
          job.hasPayment ? `${formatAmount(job.revenueCents)} earned` : "Not paid yet",
          `${formatAmount(job.costCents)} costs`,
        )}
      </AppText>
      {job.hasUnratedTrip ? (
        <AppText variant="secondary" color="warningText">
          Mileage not counted: no rate yet
        </AppText>
      ) : null}
    </Touchable>
  );
};

export default memo(JobProfitRow);

const styles = StyleSheet.create({
  row: { paddingVertical: 11 },
  header: { alignItems: "flex-start" },
  title: { flex: 1 },
});
