import { startTransition, useEffect, useState } from "react";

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
