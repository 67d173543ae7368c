import { Gesture } from "react-native-gesture-handler";
import { clamp, useSharedValue, withTiming } from "react-native-reanimated";
import { fitToViewport } from "../../../helpers/imageSize.js";

export const NO_ZOOM = { scale: 1, x: 0, y: 0 };
export const ANIMATION_CONFIG = { duration: 200 };
const MAX_SCALE = 5;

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
 * The zoom of an image centered in `viewport`. Returns the shared value `zoom`, `{ scale, x, y }`,
 * the `pinch` gesture, and the worklets `panImage(changeEvent)` and `toggleZoom(point, scale)`.
 */
const useZoom = (imageSize, viewport) => {
  const zoom = useSharedValue({ ...NO_ZOOM });
  const sizes = { viewport, content: fitToViewport(imageSize, viewport) };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
    zoom.set(zoomAroundPoint(zoom.get(), scale, { x: focalX, y: focalY }, sizes));
  });

  const panImage = ({ changeX, changeY }) => {
    "worklet";
    const { scale, x, y } = zoom.get();
    zoom.set(clampZoom({ scale, x: x + changeX, y: y + changeY }, sizes));
  };

  const toggleZoom = (point, zoomedScale) => {
    "worklet";
    const scale = zoom.get().scale > 1 ? 1 : zoomedScale;
    zoom.set(withTiming(zoomAroundPoint(zoom.get(), scale, point, sizes), ANIMATION_CONFIG));
  };

  return { zoom, pinch, panImage, toggleZoom };
};

export default useZoom;
