import { useEffect } from "react";
import { showToast, useAction } from "../../../components/index.js";
import { takePendingCapture } from "../api/photoImport.js";
import { importWithProgress } from "../components/capturePhotos.js";

const recoverCapture = async (services) => {
  const capture = await takePendingCapture(services);
  if (capture) {
    await importWithProgress(services, capture.target, capture.assets);
    showToast("Your last photo was saved to its job.");
  }
  // Not before the recovery, whose photo is in the picker's cache.
  await Promise.all([
    services.imagePicker.clearCache(),
    services.imageProcessor.clearCache(),
  ]).catch(console.error);
};

/**
 * At launch, saves the photo during which Android destroyed the app, then deletes the image files
 * that an interrupted import or an abandoned form left in the cache.
 */
const usePendingCaptureRecovery = () => {
  const { run } = useAction(recoverCapture);
  useEffect(() => {
    run();
  }, [run]);
};

export default usePendingCaptureRecovery;
