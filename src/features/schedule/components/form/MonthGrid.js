import { memo } from "react";
import { View } from "react-native";
import { createThemedStyles, MIN_TOUCH_SIZE } from "../../../../assets/theme/index.js";
import { AppText, Row, Touchable } from "../../../../components/index.js";
import {
  addDays,
  formatLongWeekdayDate,
  getMonthDay,
  getMonthKey,
  listWeekdays,
  WEEKDAY_NAMES,
} from "../../../../helpers/dates.js";
import { listWeekDates } from "../../lib/weeks.js";

const MAX_WEEK_COUNT = 6;

const DayCell = memo(function DayCell({ date, today, isSelected, isBooked, isTimeOff, onToggle }) {
  const styles = useStyles();
  const restingColor = date < today || isTimeOff ? "textMuted" : "text";
  const color = date === today ? "primaryText" : restingColor;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={[formatLongWeekdayDate(date), isBooked && "booked", isTimeOff && "time off"]
        .filter(Boolean)
        .join(", ")}
      onPress={() => onToggle(date)}
      style={styles.cell}
    >
      <View style={[styles.circle, isSelected && styles.selectedCircle]}>
        <AppText
          variant={date < today ? "body" : "bodyStrong"}
          color={isSelected ? "onPrimary" : color}
          maxFontSizeMultiplier={1.3}
          style={isTimeOff ? styles.timeOffText : null}
        >
          {getMonthDay(date)}
        </AppText>
      </View>
      {isBooked ? <View style={styles.dot} /> : null}
    </Touchable>
  );
});

/** The days of `monthKey` as checkboxes. `getDayState(date)` gives `{ isSelected, isBooked, isTimeOff }`. */
const MonthGrid = ({ monthKey, today, getDayState, onToggle }) => {
  const styles = useStyles();
  const isInMonth = (date) => getMonthKey(date) === monthKey;
  const weeks = Array.from({ length: MAX_WEEK_COUNT }, (_, index) =>
    listWeekDates(addDays(`${monthKey}-01`, 7 * index)),
  ).filter((dates) => dates.some(isInMonth));

  return (
    <View>
      <Row gap={0} aria-hidden>
        {listWeekdays().map((weekday) => (
          <AppText
            key={weekday}
            variant="caption"
            color="textMuted"
            isCentered
            maxFontSizeMultiplier={1.3}
            style={styles.heading}
          >
            {WEEKDAY_NAMES[weekday].slice(0, 3)}
          </AppText>
        ))}
      </Row>
      {weeks.map((dates) => (
        <Row key={dates[0]} gap={0}>
          {dates.map((date) =>
            isInMonth(date) ? (
              <DayCell
                key={date}
                date={date}
                today={today}
                {...getDayState(date)}
                onToggle={onToggle}
              />
            ) : (
              <View key={date} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </View>
  );
};

export default MonthGrid;

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flex: 1, paddingBottom: 4 },
  cell: { flex: 1, height: MIN_TOUCH_SIZE, alignItems: "center" },
  circle: {
    width: 36,
    height: 36,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 18,
    overflow: "hidden",
  },
  selectedCircle: { backgroundColor: colors.primary },
  timeOffText: { textDecorationLine: "line-through" },
  dot: { width: 5, height: 5, marginTop: 1, borderRadius: 3, backgroundColor: colors.brand },
}));
