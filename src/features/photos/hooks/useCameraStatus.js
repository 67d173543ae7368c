import { useEffect, useState, useSyncExternalStore } from "react";
import { showError } from "../../../components/index.js";
import { useIsAppCovered } from "../../../services/hooks/useIsAppCovered.js";
import useIsScreenFocused from "../../../services/hooks/useIsScreenFocused.js";
import { useServices } from "../../../services/hooks/useServices.js";

/**
 * Asks for the camera permission. Returns "denied", "active", or "inactive" while the answer is
 * pending or the screen is covered, locked or in the background.
 */
const useCameraStatus = () => {
  const { appState, imagePicker } = useServices();
  const isInBackground =
    useSyncExternalStore(appState.subscribe, appState.getState) === "background";
  const isCovered = useIsAppCovered();
  const isFocused = useIsScreenFocused();
  const [isGranted, setIsGranted] = useState(null);

  useEffect(() => {
    imagePicker.requestCameraPermission().then(setIsGranted, showError);
  }, [imagePicker]);
  // It only reads on a return from Settings: Android's prompt itself backgrounds the app.
  useEffect(() => {
    if (isGranted === false && !isInBackground) {
      imagePicker.hasCameraPermission().then(setIsGranted, showError);
    }
  }, [imagePicker, isGranted, isInBackground]);

  if (isGranted === false) return "denied";
  return isGranted && isFocused && !isCovered && !isInBackground ? "active" : "inactive";
};

export default useCameraStatus;
