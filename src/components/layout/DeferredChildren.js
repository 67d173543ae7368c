import { Children, useLayoutEffect, useRef, useState } from "react";
import { Dimensions, View } from "react-native";
import { useHasElapsed } from "../feedback/useHasElapsed.js";

// About the length of a screen's transition.
const SCREEN_OPENING_MS = 300;
// The height of a tab bar, and less than that of a footer.
const BOTTOM_BAR_HEIGHT = 66;

/**
 * For a screen that has a bottom bar. Mounts the first `initialCount` children, and each further one
 * that starts above the bar, before the first frame. The rest are mounted once the screen has opened.
 */
const DeferredChildren = ({ initialCount = 0, children }) => {
  const endRef = useRef(null);
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hasOpened = useHasElapsed(SCREEN_OPENING_MS);
  const elements = Children.toArray(children);
  const mountedCount = hasOpened ? elements.length : visibleCount;

  useLayoutEffect(() => {
    const barTop = Dimensions.get("window").height - BOTTOM_BAR_HEIGHT;
    if (endRef.current?.getBoundingClientRect().top < barTop) setVisibleCount(visibleCount + 1);
  }, [visibleCount]);

  return (
    <>
      {elements.slice(0, mountedCount)}
      {mountedCount < elements.length && (
        <View ref={endRef} role="progressbar" aria-label="Loading" />
      )}
    </>
  );
};

export default DeferredChildren;
