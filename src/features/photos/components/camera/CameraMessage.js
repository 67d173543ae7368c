import { EmptyState, ScreenScrollView, useAction } from "../../../../components/index.js";
import { formatCount } from "../../../../helpers/text.js";
import { CAMERA_DENIED_TEXTS } from "../../../media/index.js";

const describeEnd = ({ pairIndex, skippedCount }) => {
  if (skippedCount > 0) {
    return {
      title: `${formatCount(skippedCount, "After")} skipped`,
      message: "Go back now, or take the rest later from the job.",
    };
  }
  return pairIndex > 0
    ? { title: "Every Before has its After", message: "Retake the last one, or tap Done." }
    : { title: "No Afters to take", message: "Each After is matched to a Before." };
};

/** Takes the viewfinder's place. `name` is "finished", "denied" or "failed". */
const CameraMessage = ({ name, step, onOpenLibrary, onRetry }) => {
  const settingsAction = useAction(({ linking }) => linking.openSettings());
  const libraryButton = onOpenLibrary && { label: "Choose from library", onPress: onOpenLibrary };
  const propsByName = {
    finished: { icon: "checkmark", ...describeEnd(step) },
    denied: {
      ...CAMERA_DENIED_TEXTS,
      actions: [{ label: "Open Settings", onPress: settingsAction.run }, libraryButton],
    },
    failed: {
      title: "The camera didn't start",
      message: "Another app may be using it.",
      actions: [{ label: "Try again", onPress: onRetry }, libraryButton],
    },
  };
  return (
    <ScreenScrollView>
      <EmptyState icon="camera-outline" {...propsByName[name]} />
    </ScreenScrollView>
  );
};

export default CameraMessage;
