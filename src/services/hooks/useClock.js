import { useCallback, useSyncExternalStore } from "react";
import { MS_PER_MINUTE, toLocalDate } from "../../helpers/dates.js";
import { useServices } from "./useServices.js";

// Checks at each minute boundary, and on resume because timers pause in the background.
const useClockValue = (selectValue) => {
  const { clock, appState } = useServices();
  const subscribe = useCallback(
    (listener) => {
      let timeoutId;
      const scheduleTick = () => {
        timeoutId = setTimeout(handleTick, MS_PER_MINUTE - (clock.getNow() % MS_PER_MINUTE));
      };
      const handleTick = () => {
        clearTimeout(timeoutId);
        scheduleTick();
        listener();
      };
      scheduleTick();
      const unsubscribe = appState.subscribe(handleTick);
      return () => {
        clearTimeout(timeoutId);
        unsubscribe();
      };
    },
    [appState, clock],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getNow()));
};

/** The local date. It changes at midnight. */
export const useToday = () => useClockValue(toLocalDate);

/** The instant at which the current minute began. */
export const useCurrentMinute = () => useClockValue((now) => now - (now % MS_PER_MINUTE));
