import { Fragment, memo } from "react";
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
        <Fragment key={hour}>
          <View style={styles.line} />
          <AppText
            variant="caption"
            color="textMuted"
            maxFontSizeMultiplier={1.2}
            style={styles.label}
          >
            {formatHour(hour)}
          </AppText>
        </Fragment>
      ))}
    </View>
  );
};

export default memo(HourLines);

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    height: StyleSheet.hairlineWidth,
    marginBottom: -StyleSheet.hairlineWidth,
    marginLeft: HOUR_LABEL_WIDTH,
    backgroundColor: colors.border,
  },
  label: {
    top: -8,
    width: HOUR_LABEL_WIDTH,
    height: HOUR_HEIGHT,
    paddingRight: 6,
    textAlign: "right",
  },
}));
