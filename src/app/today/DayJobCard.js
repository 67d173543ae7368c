import { memo } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import { AppText, Card, StatusPill, WrappingRow } from "../../components/index.js";
import { formatJobDuration, formatJobTitle, JOB_STATUS_CONFIG } from "../../features/jobs/index.js";
import { formatShortDate, formatTime, toLocalDate } from "../../helpers/dates.js";

const TIME_COLUMN_WIDTH = 68;
const MAX_TIME_FONT_SCALE = 1.3;

const DayJobCard = ({ job, date, flag, onPress }) => {
  const minWidth = TIME_COLUMN_WIDTH * Math.min(PixelRatio.getFontScale(), MAX_TIME_FONT_SCALE);
  const startsOnDate = toLocalDate(job.startAt) === date;
  return (
    <Card gap={12} onPress={() => onPress(job.id)} style={styles.card}>
      <View style={{ minWidth }}>
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}
          style={styles.startTime}
        >
          {startsOnDate ? formatTime(job.startAt) : formatShortDate(job.startAt, date)}
        </AppText>
        <AppText variant="secondary" color="textMuted" maxFontSizeMultiplier={MAX_TIME_FONT_SCALE}>
          {formatJobDuration(job)}
        </AppText>
      </View>
      <WrappingRow
        minTextWidth={120}
        trailing={
          <StatusPill
            {...((job.status === "scheduled" && flag) || JOB_STATUS_CONFIG[job.status])}
          />
        }
        style={styles.content}
      >
        <AppText variant="bodyStrong" numberOfLines={2}>
          {formatJobTitle(job)}
        </AppText>
        <AppText variant="secondary" color="textMuted" numberOfLines={2}>
          {job.clientName}
        </AppText>
      </WrappingRow>
    </Card>
  );
};

export default memo(DayJobCard);

const styles = StyleSheet.create({
  card: { flexDirection: "row" },

  startTime: { fontSize: 14 },
  content: { flex: 1, alignItems: "flex-start", rowGap: 6 },
});
