import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, useTheme } from "../../../assets/theme/index.js";
import { AppText, Icon, Touchable } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { RECORDING_STATUS_CONFIG } from "../constants.js";
import useDistanceUnit from "../hooks/useDistanceUnit.js";
import { useRecordingStatus, useTripRecording } from "../hooks/useTripRecording.js";
import { formatRecordedDistance } from "../lib/miles.js";

const RecordingBar = ({ recording }) => {
  const navigation = useNavigation();
  const unit = useDistanceUnit();
  const { label, tone, icon, prompt } = RECORDING_STATUS_CONFIG[useRecordingStatus(recording)];
  const { background: backgroundColor, text: color } = useTheme().tones[tone];

  return (
    <Touchable
      onPress={() => navigation.navigate(ROUTES.TRIP_TRACKER, { shouldStart: false })}
      style={[styles.bar, { backgroundColor }]}
    >
      <Icon name={icon} size={18} tone={tone} />
      <View style={styles.text}>
        <AppText variant="label" maxFontSizeMultiplier={1.4} style={{ color }}>
          {label}
        </AppText>
        {prompt ? (
          <AppText variant="caption" maxFontSizeMultiplier={1.4} style={{ color }}>
            {prompt}
          </AppText>
        ) : null}
      </View>
      <AppText variant="bodyStrong" isTabular maxFontSizeMultiplier={1.4} style={{ color }}>
        {formatRecordedDistance(recording, unit)}
      </AppText>
      <Icon name="chevron-forward" size={18} tone={tone} />
    </Touchable>
  );
};

/** Shows the trip between Start and Save, and opens the tracker. */
const ActiveTripBar = () => {
  const { data: recording } = useTripRecording();
  return recording ? <RecordingBar recording={recording} /> : null;
};

export default ActiveTripBar;

const styles = StyleSheet.create({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: 6,
  },
  text: { flex: 1 },
});
