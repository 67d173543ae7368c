import { useNavigation } from "@react-navigation/native";
import { EmptyState, Screen, ScreenScrollView, useAction } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { RECORDING_STATUS_CONFIG } from "../constants.js";
import { useLocationAccess } from "../hooks/useTripRecording.js";
import { isAccessBlocked } from "../lib/recordingStatus.js";

const READY_PROMPT = {
  icon: "navigate-outline",
  label: "Ready to drive",
  message: "Doneslip counts your miles until you tap Stop, even with the screen off.",
};

/** The tracker's screen when recording did not start. */
const TripStartPrompt = ({ jobId, onStart }) => {
  const navigation = useNavigation();
  const access = useLocationAccess();
  const settingsAction = useAction(({ linking }) => linking.openSettings());
  const isBlocked = isAccessBlocked(access);
  const { icon, label, message } = isBlocked ? RECORDING_STATUS_CONFIG[access] : READY_PROMPT;
  const manualEntryAction = {
    label: "Add trip by hand",
    icon: "create-outline",
    onPress: () => navigation.replace(ROUTES.TRIP_FORM, { jobId }),
  };
  const actions = isBlocked
    ? [manualEntryAction, { label: "Open Settings", onPress: settingsAction.run }]
    : [{ label: "Start trip", icon: "car-outline", onPress: onStart }, manualEntryAction];

  return (
    <Screen title="Trip">
      <ScreenScrollView>
        {access ? <EmptyState title={label} {...{ icon, message, actions }} /> : null}
      </ScreenScrollView>
    </Screen>
  );
};

export default TripStartPrompt;
