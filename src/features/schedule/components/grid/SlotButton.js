import { useRef, useState } from "react";
import { Pressable, View } from "react-native";
import { createThemedStyles } from "../../../../assets/theme/index.js";
import { formatShortDate, formatTime, toInstant } from "../../../../helpers/dates.js";
import { clampNumber } from "../../../../helpers/numbers.js";
import { HOUR_HEIGHT, HOURS } from "../../constants.js";
import { DEFAULT_START_MINUTE } from "../../lib/formDefaults.js";

// A touch that becomes a scroll within this time shows no highlight.
const PRESS_DELAY_MS = 60;

/**
 * The empty slot at `hour`. Without `hour` it spans the day and takes the hour from the touch,
 * so a week mounts 7 buttons instead of 168.
 */
const SlotButton = ({ date, hour, onPress }) => {
  const styles = useStyles();
  const isWholeDay = hour === undefined;
  // A screen reader presses without a touch position.
  const pressedHourRef = useRef(hour ?? DEFAULT_START_MINUTE / 60);
  const [highlightTop, setHighlightTop] = useState(null);

  const handlePressIn = ({ nativeEvent: { locationY } }) => {
    if (isWholeDay && Number.isFinite(locationY)) {
      pressedHourRef.current = clampNumber(Math.floor(locationY / HOUR_HEIGHT), 0, HOURS.at(-1));
    }
    setHighlightTop(isWholeDay ? pressedHourRef.current * HOUR_HEIGHT : 0);
  };

  return (
    <Pressable
      role="button"
      aria-label={
        isWholeDay
          ? `New job on ${formatShortDate(date, date)}`
          : `New job at ${formatTime(toInstant(date, hour * 60))}`
      }
      unstable_pressDelay={PRESS_DELAY_MS}
      onPressIn={handlePressIn}
      onPressOut={() => setHighlightTop(null)}
      onPress={() => onPress(toInstant(date, pressedHourRef.current * 60))}
      style={styles.slot}
    >
      {highlightTop !== null && <View style={[styles.highlight, { top: highlightTop }]} />}
    </Pressable>
  );
};

export default SlotButton;

const useStyles = createThemedStyles(({ colors }) => ({
  slot: { flex: 1 },
  highlight: {
    height: HOUR_HEIGHT,
    borderRadius: 8,
    backgroundColor: colors.strongPrimaryTint,
    pointerEvents: "none",
  },
}));
