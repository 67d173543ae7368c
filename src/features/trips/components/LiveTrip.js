import { StyleSheet } from "react-native";
import {
  AppText,
  Banner,
  Button,
  ButtonPair,
  Card,
  Screen,
  ScreenScrollView,
  StatusPill,
  useAction,
} from "../../../components/index.js";
import { formatStartTime } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import tripRecordingApi from "../api/tripRecordingApi.js";
import { RECORDING_STATUS_CONFIG } from "../constants.js";
import useDistanceUnit from "../hooks/useDistanceUnit.js";
import useResumeAction from "../hooks/useResumeAction.js";
import { useRecordingStatus } from "../hooks/useTripRecording.js";
import { formatRecordedDistance } from "../lib/miles.js";
import RouteMap from "./RouteMap.js";

/** The tracker's screen for a recording that has not been stopped. */
const LiveTrip = ({ recording }) => {
  const today = useToday();
  const unit = useDistanceUnit();
  const status = useRecordingStatus(recording);
  const { label, tone, icon, message, needsSettings } = RECORDING_STATUS_CONFIG[status];
  const resumeAction = useResumeAction();
  const stopAction = useAction(tripRecordingApi.stopRecording);
  const settingsAction = useAction(({ linking }) => linking.openSettings());
  const stopProps = { isPending: stopAction.isPending, onPress: stopAction.run };

  const footer =
    status === "interrupted" ? (
      <ButtonPair
        primary={{
          label: "Resume trip",
          icon: "play",
          isPending: resumeAction.isPending,
          onPress: resumeAction.run,
        }}
        secondary={{ label: "Finish trip", ...stopProps }}
      />
    ) : (
      <Button label={status === "expired" ? "Finish trip" : "Stop"} icon="stop" {...stopProps} />
    );

  return (
    <Screen title="Trip" footer={footer}>
      <ScreenScrollView>
        <Card gap={4} style={styles.counter}>
          <StatusPill label={label} tone={tone} />
          <AppText variant="figure" isTabular maxFontSizeMultiplier={1} style={styles.miles}>
            {formatRecordedDistance(recording, unit)}
          </AppText>
          <AppText variant="secondary" color="textMuted" isCentered>
            {formatStartTime(recording.startedAt, today)}
          </AppText>
        </Card>
        {message ? (
          <Banner
            {...{ tone, icon, message }}
            action={needsSettings ? { label: "Settings", onPress: settingsAction.run } : null}
          />
        ) : null}
        <RouteMap routePolyline={recording.routePolyline} style={styles.map} />
        {status === "recording" ? (
          <AppText variant="secondary" color="textMuted" isCentered>
            You can lock your phone or use other apps.
          </AppText>
        ) : null}
      </ScreenScrollView>
    </Screen>
  );
};

export default LiveTrip;

const styles = StyleSheet.create({
  counter: { alignItems: "center", paddingVertical: 18 },
  // Larger than any text style: it is read at a glance, from a dashboard mount.
  miles: { fontSize: 48, lineHeight: 58 },
  map: { flexGrow: 1, minHeight: 160 },
});
