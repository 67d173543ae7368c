import { useMemo, useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Rect } from "react-native-svg";
import { useTheme } from "../../../assets/theme/index.js";
import { formatCount } from "../../../helpers/text.js";
import { fitToViewport, MediaImage } from "../../media/index.js";
import { computeSelectionBounds, getMetrics } from "../lib/annotationGeometry.js";
import AnnotationLayer from "./AnnotationLayer.js";
import AnnotationShape from "./AnnotationShape.js";

const SvgLayer = ({ image, children }) => (
  <View style={[StyleSheet.absoluteFill, styles.layer]}>
    <Svg
      width="100%"
      height="100%"
      viewBox={`0 0 ${image.width} ${image.height}`}
      preserveAspectRatio="none"
    >
      {children}
    </Svg>
  </View>
);

// Its own Svg, because a phone redraws a whole Svg, masks included, when one element changes.
const DraftLayer = ({ draftStore, image }) => {
  const { annotation } = useSyncExternalStore(draftStore.subscribe, draftStore.getState);
  return (
    <SvgLayer image={image}>
      {annotation ? <AnnotationShape annotation={annotation} image={image} /> : null}
    </SvgLayer>
  );
};

// Light dashes on a dark line, so that it shows on any photo.
const SelectionOutline = ({ annotation, image }) => {
  const { colors } = useTheme();
  const dashLength = getMetrics(image).strokeWidth;
  const props = {
    ...computeSelectionBounds(annotation, image),
    rx: dashLength,
    fill: "none",
    strokeWidth: dashLength / 3,
  };
  return (
    <>
      <Rect {...props} stroke={colors.photoBackground} />
      <Rect {...props} stroke={colors.onPrimary} strokeDasharray={[dashLength, dashLength]} />
    </>
  );
};

/** The photo, fitted into `viewport`, with its annotations. `state` is the controller's. */
const MarkupCanvas = ({ controller, state, photo, blurTextureUri, viewport }) => {
  const { annotations, selectedIndex, isMoving } = state;
  const { width, height } = fitToViewport(photo, viewport);
  const selection = annotations[selectedIndex];

  const gesture = useMemo(() => {
    const toImagePoint = ({ x, y }) => [(x * photo.width) / width, (y * photo.height) / height];
    // A tap never activates the pan, so the first point comes from the touch itself.
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(0)
      .maxPointers(1)
      .onTouchesDown(({ numberOfTouches, changedTouches }) => {
        if (numberOfTouches === 1) controller.beginGesture(toImagePoint(changedTouches[0]));
      })
      .onUpdate((event) => controller.updateGesture(toImagePoint(event)))
      .onFinalize(() => controller.endGesture());
  }, [controller, photo.width, photo.height, width, height]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`Photo with ${formatCount(annotations.length, "mark")}`}
        collapsable={false}
        style={{ width, height }}
      >
        <MediaImage
          fileName={photo.originalFile}
          contentFit="fill"
          style={StyleSheet.absoluteFill}
        />
        <SvgLayer image={photo}>
          <AnnotationLayer
            annotations={
              isMoving ? annotations.filter((other) => other !== selection) : annotations
            }
            image={photo}
            blurTextureProps={{ href: blurTextureUri }}
          />
          {selection && !isMoving ? (
            <SelectionOutline annotation={selection} image={photo} />
          ) : null}
        </SvgLayer>
        <DraftLayer draftStore={controller.draftStore} image={photo} />
      </View>
    </GestureDetector>
  );
};

export default MarkupCanvas;

const styles = StyleSheet.create({ layer: { pointerEvents: "none" } });
