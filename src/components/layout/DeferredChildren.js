import { Children, useLayoutEffect, useRef, useState } from "react";
import { Dimensions, View } from "react-native";
import { SCREEN_OPENING_MS, useHasElapsed } from "../feedback/useHasElapsed.js";

/**
 * Mounts the first `initialCount` children, and each further one that starts inside the window,
 * before the first frame. Those below the window are mounted once the screen has opened.
 */
const DeferredChildren = ({ initialCount = 0, children }) => {
  const endRef = useRef(null);
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hasOpened = useHasElapsed(SCREEN_OPENING_MS);
  const elements = Children.toArray(children);
  const mountedCount = hasOpened ? elements.length : visibleCount;

  useLayoutEffect(() => {
    if (endRef.current?.getBoundingClientRect().top < Dimensions.get("window").height)
      setVisibleCount(visibleCount + 1);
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
