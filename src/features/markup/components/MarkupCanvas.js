import { useSyncExternalStore } from "react";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import Svg, { Rect } from "react-native-svg";
import { useTheme } from "../../../assets/theme/index.js";
import { fitToViewport } from "../../../helpers/imageSize.js";
import { formatCount } from "../../../helpers/text.js";
import { MediaImage } from "../../media/index.js";
import useCanvasGesture from "../hooks/useCanvasGesture.js";
import { getMetrics } from "../lib/annotationGeometry.js";
import { computeSelectionBounds } from "../lib/annotationHitTesting.js";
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
  const dashLength = getMetrics(image, annotation.zoom).strokeWidth;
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
  const { annotations, selectedIndex, isMoving, tool } = state;
  const selection = annotations[selectedIndex];
  const isZoomTool = tool === "zoom";
  const { gesture, zoom } = useCanvasGesture({ controller, photo, viewport, isZoomTool });
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.viewport}>
        <Animated.View
          accessible
          role="img"
          aria-label={`Photo with ${formatCount(annotations.length, "mark")}`}
          style={[fitToViewport(photo, viewport), zoomStyle]}
        >
          <MediaImage
            fileName={photo.originalFile}
            contentFit="fill"
            isFullResolution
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
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

export default MarkupCanvas;

const styles = StyleSheet.create({
  viewport: { flex: 1, alignItems: "center", justifyContent: "center" },
  layer: { pointerEvents: "none" },
});
