import { useEffect } from "react";
import { showError, useAction } from "../../../components/index.js";
import { takePendingCapture } from "../api/pendingCapture.js";

/**
 * At launch, awaits `storeShots(services)`, and `recoverCapture(services, { target, assets })` for
 * a picker during which Android destroyed the app. It also deletes the image files that an
 * interrupted import or an abandoned form left in the cache.
 */
const usePendingCaptureRecovery = ({ storeShots, recoverCapture }) => {
  const { run } = useAction(async (services) => {
    // First, because any later encoding, such as that of a new shot, writes to this cache.
    await services.imageProcessor.clearCache().catch(console.error);
    const capture = await takePendingCapture(services);
    if (capture) await recoverCapture(services, capture).catch(showError);
    // Not before the recovery, whose photo is in the picker's cache.
    await services.imagePicker.clearCache().catch(console.error);
    await storeShots(services);
  });
  useEffect(() => {
    run();
  }, [run]);
};

export default usePendingCaptureRecovery;
