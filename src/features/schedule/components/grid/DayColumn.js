import { View } from "react-native";
import { createThemedStyles } from "../../../../assets/theme/index.js";
import { getMinuteOfDay } from "../../../../helpers/dates.js";
import { useCurrentMinute } from "../../../../services/hooks/useClock.js";
import { HOUR_HEIGHT, HOURS } from "../../constants.js";
import { layoutDay } from "../../lib/layoutDay.js";
import EntryBlock from "./EntryBlock.js";
import SlotButton from "./SlotButton.js";

// A component of its own, so that only the line renders each minute. The line is drawn under
// `children`, where it cannot look like the strike-through of a cancelled job.
const CurrentTimeMarker = ({ children }) => {
  const styles = useStyles();
  const top = (getMinuteOfDay(useCurrentMinute()) / 60) * HOUR_HEIGHT;
  return (
    <>
      <View testID="current-time-line" style={[styles.line, { top }]} />
      {children}
      <View style={[styles.dot, { top }]} />
    </>
  );
};

const DayColumn = ({ date, entries, isToday, isTimeOff, isCompact, onPressSlot, onPressEntry }) => {
  const styles = useStyles();
  const blocks = layoutDay(entries, date).map((block) => (
    <EntryBlock key={block.entry.id} block={block} isCompact={isCompact} onPress={onPressEntry} />
  ));
  return (
    <View style={[styles.column, isTimeOff && styles.timeOffColumn]}>
      {isCompact ? (
        <SlotButton date={date} onPress={onPressSlot} />
      ) : (
        HOURS.map((hour) => <SlotButton key={hour} date={date} hour={hour} onPress={onPressSlot} />)
      )}
      {isToday ? <CurrentTimeMarker>{blocks}</CurrentTimeMarker> : blocks}
    </View>
  );
};

export default DayColumn;

const useStyles = createThemedStyles(({ colors }) => ({
  column: { flex: 1 },
  timeOffColumn: { backgroundColor: colors.background },
  line: {
    position: "absolute",
    left: 0,
    right: 2,
    height: 2,
    marginTop: -1,
    backgroundColor: colors.brand,
    pointerEvents: "none",
  },
  dot: {
    position: "absolute",
    left: 0,
    width: 4,
    height: 10,
    marginTop: -5,
    borderRadius: 2,
    backgroundColor: colors.brand,
    pointerEvents: "none",
  },
}));
