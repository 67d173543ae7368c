import dayjs from "dayjs";
import { memo } from "react";
import { View } from "react-native";
import { createThemedStyles, RADII } from "../../../../assets/theme/index.js";
import { AppText, Touchable } from "../../../../components/index.js";
import { formatLongWeekdayDate } from "../../../../helpers/dates.js";
import { HOUR_LABEL_WIDTH } from "../../constants.js";
import { filterEntriesByDate } from "../../lib/layoutDay.js";

const DayButton = memo(function DayButton({ date, isToday, isHighlighted, hasDot, onPress }) {
  const styles = useStyles();
  const day = dayjs(date);
  const numberColor = isToday ? "primaryText" : "text";
  return (
    <Touchable
      aria-label={formatLongWeekdayDate(date)}
      onPress={() => onPress(date)}
      style={styles.day}
    >
      <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={1.3}>
        {day.format("ddd")}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={isHighlighted ? "onPrimary" : numberColor}
        isCentered
        maxFontSizeMultiplier={1.3}
        style={[styles.circle, isHighlighted && styles.highlightedCircle]}
      >
        {day.date()}
      </AppText>
      {hasDot ? <View style={styles.dot} /> : null}
    </Touchable>
  );
});

/** The column headings of the week view, or with `selectedDate` the day picker of the day view. */
const WeekStrip = ({ dates, today, selectedDate, entries, onSelect }) => {
  const styles = useStyles();
  return (
    <View style={[styles.strip, !selectedDate && styles.columnHeadings]}>
      {dates.map((date, index) => (
        <DayButton
          key={index}
          date={date}
          isToday={date === today}
          isHighlighted={date === (selectedDate ?? today)}
          hasDot={selectedDate ? filterEntriesByDate(entries, date).length > 0 : false}
          onPress={onSelect}
        />
      ))}
    </View>
  );
};

export default WeekStrip;

const useStyles = createThemedStyles(({ colors }) => ({
  strip: {
    flexDirection: "row",
    paddingHorizontal: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  columnHeadings: { paddingLeft: HOUR_LABEL_WIDTH },
  day: { flex: 1, alignItems: "center", gap: 2, paddingTop: 2, paddingBottom: 9 },
  circle: { minWidth: 32, paddingVertical: 5.5, borderRadius: RADII.pill },
  highlightedCircle: { backgroundColor: colors.primary },
  dot: {
    position: "absolute",
    bottom: 3,
    width: 4,
    height: 4,
    borderRadius: 2,
    backgroundColor: colors.brand,
  },
}));
