import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { createThemedStyles } from "../../../../assets/theme/index.js";
import { AppText } from "../../../../components/index.js";
import { formatHour } from "../../../../helpers/dates.js";
import { HOUR_HEIGHT, HOUR_LABEL_WIDTH, HOURS } from "../../constants.js";

const EVEN_HOURS = HOURS.filter((hour) => hour % 2 === 0);

const HourLines = () => {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOURS.map((hour) => (
        <AppText
          key={hour}
          variant="caption"
          color="textMuted"
          maxFontSizeMultiplier={1.2}
          style={[styles.label, { top: hour * HOUR_HEIGHT }]}
        >
          {formatHour(hour)}
        </AppText>
      ))}
      {EVEN_HOURS.map((hour) => (
        <View key={hour} style={styles.linePair} />
      ))}
    </View>
  );
};

export default memo(HourLines);

const useStyles = createThemedStyles(({ colors }) => ({
  label: {
    position: "absolute",
    width: HOUR_LABEL_WIDTH,
    marginTop: -8,
    paddingRight: 6,
    textAlign: "right",
  },
  linePair: {
    height: HOUR_HEIGHT,
    marginBottom: HOUR_HEIGHT,
    marginLeft: HOUR_LABEL_WIDTH,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
