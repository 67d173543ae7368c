import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { clamp, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import fitToViewport from "../lib/fitToViewport.js";

const NO_ZOOM = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const ANIMATION_CONFIG = { duration: 200 };
// A release counts as the distance it would travel in this time, so a short flick turns the page.
const FLICK_SECONDS = 0.2;
const PAGE_TURN_FRACTION = 0.3;

const clampZoom = ({ scale, x, y }, { viewport, content }) => {
  "worklet";
  const maxX = Math.max(0, (content.width * scale - viewport.width) / 2);
  const maxY = Math.max(0, (content.height * scale - viewport.height) / 2);
  return { scale, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
};

// Keeps the image point under `focus` stationary.
const zoomAroundPoint = (zoom, scale, focus, sizes) => {
  "worklet";
  const ratio = scale / zoom.scale;
  const focusX = focus.x - sizes.viewport.width / 2;
  const focusY = focus.y - sizes.viewport.height / 2;
  const x = focusX - (focusX - zoom.x) * ratio;
  const y = focusY - (focusY - zoom.y) * ratio;
  return clampZoom({ scale, x, y }, sizes);
};

/**
 * Swipe, pinch and double tap, all on the UI thread. Returns the `gesture` and two shared values:
 * `position`, the fractional index in view, and `zoom`, the current page's `{ scale, x, y }`.
 */
const usePagerGesture = ({ imageKey, imageSize, index, pageCount, viewport, onIndexChange }) => {
  const position = useSharedValue(index);
  const zoom = useSharedValue({ ...NO_ZOOM });
  const sizes = { viewport, content: fitToViewport(imageSize, viewport) };

  useEffect(() => {
    position.set(withTiming(index, ANIMATION_CONFIG));
    zoom.set({ ...NO_ZOOM });
  }, [index, imageKey, position, zoom]);

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const { scale, x, y } = zoom.get();
      if (scale > 1) zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, sizes));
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

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
    zoom.set(zoomAroundPoint(zoom.get(), scale, { x: focalX, y: focalY }, sizes));
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .onStart(({ x, y }) => {
      const scale = zoom.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(zoomAroundPoint(zoom.get(), scale, { x, y }, sizes), ANIMATION_CONFIG));
    });

  return { gesture: Gesture.Simultaneous(pan, pinch, doubleTap), position, zoom };
};

export default usePagerGesture;
