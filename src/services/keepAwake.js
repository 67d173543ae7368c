import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

let nextTagIndex = 0;

const keepAwake = {
  /** Keeps the screen on. Returns the function that releases this request. */
  keepScreenOn: () => {
    const tag = `task${nextTagIndex++}`;
    // Both reject while Android has no activity, and then no screen is there to keep on.
    activateKeepAwakeAsync(tag).catch(() => {});
    return () => {
      deactivateKeepAwake(tag).catch(() => {});
    };
  },
};

export default keepAwake;
