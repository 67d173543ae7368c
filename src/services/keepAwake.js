import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

const TAG = "longTask";

let requestCount = 0;

// Both calls reject while Android has no activity, and then no screen is there to keep on.
const ignoreError = () => {};

const keepAwake = {
  /** Keeps the screen on. Returns the function that releases this request. */
  keepScreenOn: () => {
    if (requestCount++ === 0) {
      // After a rejected release, Android keeps the tag and would not set the new activity's flag.
      deactivateKeepAwake(TAG).catch(ignoreError);
      activateKeepAwakeAsync(TAG).catch(ignoreError);
    }
    return () => {
      if (--requestCount === 0) deactivateKeepAwake(TAG).catch(ignoreError);
    };
  },
};

export default keepAwake;
