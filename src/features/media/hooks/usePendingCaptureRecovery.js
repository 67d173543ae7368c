import { useEffect } from "react";
import { useAction } from "../../../components/index.js";
import { takePendingCapture } from "../api/pendingCapture.js";

/**
 * At launch, awaits `recoverCapture(services, { target, assets })` for a picker during which Android
 * destroyed the app. It then deletes the image files that an interrupted import or an abandoned
 * form left in the cache.
 */
const usePendingCaptureRecovery = (recoverCapture) => {
  const { run } = useAction(async (services) => {
    const capture = await takePendingCapture(services);
    if (capture) await recoverCapture(services, capture);
    // Not before the recovery, whose photo is in the picker's cache.
    await Promise.all([
      services.imagePicker.clearCache(),
      services.imageProcessor.clearCache(),
    ]).catch(console.error);
  });
  useEffect(() => {
    run();
  }, [run]);
};

export default usePendingCaptureRecovery;
