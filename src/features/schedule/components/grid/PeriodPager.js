import { StyleSheet, View } from "react-native";
import { AppText, IconButton, Row, useCurrency } from "../../../../components/index.js";
import { sumBy } from "../../../../helpers/numbers.js";
import { formatCount, joinDetails } from "../../../../helpers/text.js";

const BOOKED_STATUSES = ["scheduled", "in_progress", "completed"];

const summarizeEntries = (entries, formatAmount) => {
  const jobs = entries.filter(({ status }) => BOOKED_STATUSES.includes(status));
  const totalCents = sumBy(jobs, ({ priceCents }) => priceCents ?? 0);
  const describeStatus = (status, label) => {
    const count = entries.filter((entry) => entry.status === status).length;
    return count > 0 && `${count} ${label}`;
  };
  return (
    joinDetails(
      jobs.length > 0 && formatCount(jobs.length, "job"),
      totalCents > 0 && formatAmount(totalCents),
      describeStatus("blocked", "locked"),
      describeStatus("planned", "planned"),
    ) || "No jobs. Tap a time to add one."
  );
};

/** `view` is "day" or "week". `entries` are those of the period, or null while they load. */
const PeriodPager = ({ view, title, entries, onPage }) => {
  const { formatAmount } = useCurrency();
  return (
    <Row gap={0} style={styles.row}>
      <IconButton
        icon="chevron-back"
        size={20}
        label={`Previous ${view}`}
        onPress={() => onPage(-1)}
      />
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="bodyStrong" isCentered maxFontSizeMultiplier={1.4}>
          {title}
        </AppText>
        <AppText
          variant="caption"
          color="textMuted"
          isCentered
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {entries ? summarizeEntries(entries, formatAmount) : "\u00A0"}
        </AppText>
      </View>
      <IconButton
        icon="chevron-forward"
        size={20}
        label={`Next ${view}`}
        onPress={() => onPage(1)}
      />
    </Row>
  );
};

export default PeriodPager;

const styles = StyleSheet.create({ row: { padding: 4 }, text: { flex: 1 } });
