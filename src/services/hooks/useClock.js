import { useCallback, useSyncExternalStore } from "react";
import { MS_PER_MINUTE, toLocalDate } from "../../helpers/dates.js";
import { useServices } from "./useServices.js";

const MS_PER_SECOND = 1_000;

// Checks at each multiple of `tickMs`, and on resume because timers pause in the background.
const useClockValue = (selectValue, tickMs = MS_PER_MINUTE) => {
  const { clock, appState } = useServices();
  const subscribe = useCallback(
    (listener) => {
      let timeoutId;
      const scheduleTick = () => {
        timeoutId = setTimeout(handleTick, tickMs - (clock.getNow() % tickMs));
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
    [appState, clock, tickMs],
  );
  return useSyncExternalStore(subscribe, () => selectValue(clock.getNow()));
};

/** The local date. It changes at midnight. */
export const useToday = () => useClockValue(toLocalDate);

/** The instant at which the current minute began. */
export const useCurrentMinute = () => useClockValue((now) => now - (now % MS_PER_MINUTE));

export const useCurrentSecond = () =>
  useClockValue((now) => now - (now % MS_PER_SECOND), MS_PER_SECOND);
