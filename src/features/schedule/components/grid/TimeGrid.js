import { useDeferredValue, useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import { FLOATING_BUTTON_CLEARANCE } from "../../../../assets/theme/index.js";
import { getMinuteOfDay } from "../../../../helpers/dates.js";
import { HOUR_HEIGHT, HOUR_LABEL_WIDTH, HOURS } from "../../constants.js";
import useSwipePaging from "../../hooks/useSwipePaging.js";
import DayColumn from "./DayColumn.js";
import HourLines from "./HourLines.js";

const DEFAULT_FIRST_HOUR = 8;
// A job that starts earlier is night work, and would scroll the daytime out of view.
const MIN_FIRST_HOUR = 5;

const getFirstWorkingHour = (entries) => {
  const startHours = entries.map(({ startAt }) => Math.floor(getMinuteOfDay(startAt) / 60));
  return Math.min(DEFAULT_FIRST_HOUR, ...startHours.filter((hour) => hour >= MIN_FIRST_HOUR));
};

// The first frame does not wait for the gesture's handlers.
const SwipeDetector = ({ gesture, children }) => (
  <GestureDetector
    gesture={useDeferredValue(true, false) ? gesture : Gesture.Race()}
    touchAction="pan-y"
  >
    {children}
  </GestureDetector>
);

/** One column for each of `dates`. Paging keeps the scroll position. */
const TimeGrid = ({ dates, today, timeOffDates, entries, onPage, onPressSlot, onPressEntry }) => {
  const scrollViewRef = useRef(null);
  const hasScrolledRef = useRef(false);
  const { gesture, animatedStyle, getIsSwiping } = useSwipePaging(onPage);

  const scrollToWorkingHours = () => {
    if (hasScrolledRef.current) return;
    hasScrolledRef.current = true;
    scrollViewRef.current.scrollTo({
      y: getFirstWorkingHour(entries) * HOUR_HEIGHT,
      animated: false,
    });
  };

  // The columns follow the pointer, so a swipe is released on the control at which it began.
  const ignoreWhileSwiping = (handlePress) => (value) => !getIsSwiping() && handlePress(value);

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={scrollToWorkingHours}
      contentContainerStyle={styles.content}
    >
      <SwipeDetector gesture={gesture}>
        <View collapsable={false}>
          <HourLines />
          <View style={styles.viewport}>
            <Animated.View style={[styles.columns, animatedStyle]}>
              {dates.map((date, index) => (
                <DayColumn
                  key={index}
                  date={date}
                  entries={entries}
                  isToday={date === today}
                  isTimeOff={timeOffDates.includes(date)}
                  isCompact={dates.length > 1}
                  onPressSlot={ignoreWhileSwiping(onPressSlot)}
                  onPressEntry={ignoreWhileSwiping(onPressEntry)}
                />
              ))}
            </Animated.View>
          </View>
        </View>
      </SwipeDetector>
    </ScrollView>
  );
};

export default TimeGrid;

const styles = StyleSheet.create({
  content: { paddingTop: 14, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  viewport: { marginLeft: HOUR_LABEL_WIDTH, marginRight: 2, overflow: "hidden" },
  columns: { height: HOURS.length * HOUR_HEIGHT, flexDirection: "row" },
});
