import { startTransition, useEffect, useState } from "react";

/** A screen's transition has ended after this long, and no finger has reached it sooner. */
export const SCREEN_OPENING_MS = 300;
/** Most work finishes sooner, and an indicator shown for one frame is only a flicker. */
export const INDICATOR_DELAY_MS = 200;

/** Whether the component has been mounted for `durationMs`. A touch can interrupt the render. */
export const useHasElapsed = (durationMs) => {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => startTransition(() => setHasElapsed(true)), durationMs);
    return () => clearTimeout(timeoutId);
  }, [durationMs]);
  return hasElapsed;
};
