import { Gesture } from "react-native-gesture-handler";
import { fitToViewport } from "../../../helpers/imageSize.js";
import { useZoom } from "../../media/index.js";

const TAP_ZOOM_SCALE = 3;
const MAX_TAP_DISTANCE = 10;

const toImagePoint = (touch, { scale, x, y }, photo, viewport) => {
  const { width, height } = fitToViewport(photo, viewport);
  return [
    ((touch.x - viewport.width / 2 - x) / (width * scale) + 0.5) * photo.width,
    ((touch.y - viewport.height / 2 - y) / (height * scale) + 0.5) * photo.height,
  ];
};

/**
 * The `gesture` for a view that fills `viewport`, and the photo's `zoom`. One finger draws, and two
 * zoom and pan. With `isZoomTool`, one finger does so too.
 */
const useCanvasGesture = ({ controller, photo, viewport, isZoomTool }) => {
  const { zoom, pinch, panImage, toggleZoom } = useZoom(photo, viewport);

  const handleTouchesDown = ({ numberOfTouches, changedTouches }) => {
    if (numberOfTouches > 1) {
      controller.cancelGesture();
      return;
    }
    const [x, y] = toImagePoint(changedTouches[0], zoom.get(), photo, viewport);
    const isOnPhoto = x >= 0 && x <= photo.width && y >= 0 && y <= photo.height;
    if (isOnPhoto) controller.beginGesture([x, y], zoom.get().scale);
  };

  // A tap never activates the pan, so the first point comes from the touch itself.
  const draw = Gesture.Pan()
    .enabled(!isZoomTool)
    .runOnJS(true)
    .minDistance(0)
    .onTouchesDown(handleTouchesDown)
    .onUpdate((event) => controller.updateGesture(toImagePoint(event, zoom.get(), photo, viewport)))
    .onFinalize(() => controller.endGesture());

  const pan = Gesture.Pan()
    .minPointers(isZoomTool ? 1 : 2)
    .averageTouches(true)
    .onChange(panImage);

  const tap = Gesture.Tap()
    .enabled(isZoomTool)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((point) => toggleZoom(point, TAP_ZOOM_SCALE));

  return { gesture: Gesture.Simultaneous(draw, pan, pinch, tap), zoom };
};

export default useCanvasGesture;
