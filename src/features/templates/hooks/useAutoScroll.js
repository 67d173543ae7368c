import { useMemo, useRef } from "react";
import { clampNumber } from "../../../helpers/numbers.js";

const EDGE_HEIGHT = 64;
const MAX_STEP = 24;

/** Scrolls the ScrollView that has `scrollViewProps` while a drag is near its top or bottom. */
const useAutoScroll = () => {
  const scrollViewRef = useRef(null);
  const offsetRef = useRef(0);

  return useMemo(
    () => ({
      scrollViewProps: {
        ref: scrollViewRef,
        onScroll: ({ nativeEvent }) => {
          offsetRef.current = nativeEvent.contentOffset.y;
        },
      },
      getOffset: () => offsetRef.current,
      /** One frame's step. `pointerY` is in window coordinates. */
      scrollNearEdge: (pointerY) =>
        scrollViewRef.current?.getNativeScrollRef().measureInWindow((x, top, width, height) => {
          const edgeDepth =
            pointerY - clampNumber(pointerY, top + EDGE_HEIGHT, top + height - EDGE_HEIGHT);
          if (edgeDepth === 0) return;
          const step = Math.round(clampNumber(edgeDepth / EDGE_HEIGHT, -1, 1) * MAX_STEP);
          scrollViewRef.current?.scrollTo({ y: offsetRef.current + step, animated: false });
        }),
    }),
    [],
  );
};

export default useAutoScroll;
