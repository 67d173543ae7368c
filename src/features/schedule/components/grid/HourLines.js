import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { createThemedStyles } from "../../../../assets/theme/index.js";
import { AppText } from "../../../../components/index.js";
import { formatHour } from "../../../../helpers/dates.js";
import { HOUR_HEIGHT, HOUR_LABEL_WIDTH, HOURS } from "../../constants.js";

const HourLines = () => {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {HOURS.map((hour) => (
        <View key={hour} style={styles.row}>
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {formatHour(hour)}
          </AppText>
          <View style={styles.line} />
        </View>
      ))}
    </View>
  );
};

export default memo(HourLines);

const useStyles = createThemedStyles(({ colors }) => ({
  row: { height: HOUR_HEIGHT, flexDirection: "row", alignItems: "flex-start" },
  label: { width: HOUR_LABEL_WIDTH, marginTop: -8, paddingRight: 6, textAlign: "right" },
  line: { flex: 1, height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
}));
