import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import useZoom, { ANIMATION_CONFIG, NO_ZOOM } from "./useZoom.js";

const DOUBLE_TAP_SCALE = 2.5;
// A release counts as the distance it would travel in this time, so a short flick turns the page.
const FLICK_SECONDS = 0.2;
const PAGE_TURN_FRACTION = 0.3;

/**
 * Swipe, pinch and double tap, all on the UI thread. Returns the `gesture` and two shared values:
 * `position`, the fractional index in view, and `zoom`, the current page's `{ scale, x, y }`.
 */
const usePagerGesture = ({ imageKey, imageSize, index, pageCount, viewport, onIndexChange }) => {
  const position = useSharedValue(index);
  const { zoom, pinch, panImage, toggleZoom } = useZoom(imageSize, viewport);

  useEffect(() => {
    position.set(withTiming(index, ANIMATION_CONFIG));
    zoom.set({ ...NO_ZOOM });
  }, [index, imageKey, position, zoom]);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      if (zoom.get().scale > 1) panImage({ changeX, changeY });
      else if (numberOfPointers === 1) {
        position.set(clamp(position.get() - changeX / viewport.width, 0, pageCount - 1));
      }
    })
    .onEnd(({ velocityX }) => {
      const distance = position.get() - index;
      if (distance === 0) return;
      const projectedDistance = distance - (velocityX * FLICK_SECONDS) / viewport.width;
      const isPageTurn = zoom.get().scale === 1 && Math.abs(projectedDistance) > PAGE_TURN_FRACTION;
      const nextIndex = isPageTurn
        ? clamp(index + Math.sign(projectedDistance), 0, pageCount - 1)
        : index;
      position.set(withTiming(nextIndex, ANIMATION_CONFIG));
      if (nextIndex !== index) scheduleOnRN(onIndexChange, nextIndex);
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart((point) => toggleZoom(point, DOUBLE_TAP_SCALE));

  return { gesture: Gesture.Simultaneous(pan, pinch, doubleTap), position, zoom };
};

export default usePagerGesture;
