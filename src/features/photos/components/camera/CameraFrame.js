import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { createThemedStyles, RADII } from "../../../../assets/theme/index.js";
import { AppText, IconButton, Row, useLayoutSize } from "../../../../components/index.js";
import { fitToViewport } from "../../../../helpers/imageSize.js";
import { MediaImage } from "../../../media/index.js";
import { MAX_ZOOM_LEVEL } from "../../constants.js";

// The sensor's proportions in the app's portrait window. iOS crops a photo to its viewfinder.
const FRAME_PROPORTIONS = { width: 3, height: 4 };

const isLandscape = (photo) => photo.width > photo.height;

const getHint = ({ before, replacedPhotoId }) => {
  if (replacedPhotoId) return "The next shot replaces this photo";
  if (!before) return null;
  const hint = isLandscape(before)
    ? "Turn the phone sideways to line it up"
    : "Line it up with the Before";
  return before.caption ? `${hint}: ${before.caption}` : hint;
};

// The window never rotates, so a landscape Before is turned to match a phone held sideways.
const BeforeOverlay = ({ photo, frame, opacity, isFlipped }) => {
  const rotation = {
    width: frame.height,
    height: frame.width,
    transform: [{ rotate: isFlipped ? "-90deg" : "90deg" }],
  };
  return (
    <View style={[StyleSheet.absoluteFill, useStyles().overlay, { opacity }]}>
      <MediaImage
        fileName={photo.sharedFile}
        label="Before photo to match"
        contentFit="contain"
        style={isLandscape(photo) ? rotation : frame}
      />
    </View>
  );
};

/** Frames the viewfinder, `children`, as the photo will be. `step` is as from getStep. */
const CameraFrame = ({ step, overlayOpacity, onZoom, children }) => {
  const styles = useStyles();
  const [area, handleLayout] = useLayoutSize();
  const [isFlipped, setIsFlipped] = useState(false);
  const { before, zoomLevel } = step;
  const frame = area && fitToViewport(FRAME_PROPORTIONS, area);
  const hint = getHint(step);

  return (
    <View onLayout={handleLayout} style={styles.area}>
      {frame ? (
        <View style={[styles.frame, frame]}>
          {children}
          {before && overlayOpacity > 0 ? (
            <BeforeOverlay photo={before} opacity={overlayOpacity} {...{ frame, isFlipped }} />
          ) : null}
          {hint ? (
            <View style={[styles.pill, styles.hint]}>
              <AppText
                variant="label"
                color="onPrimary"
                isCentered
                numberOfLines={2}
                maxFontSizeMultiplier={1.3}
              >
                {hint}
              </AppText>
            </View>
          ) : null}
          <Row gap={0} style={[styles.pill, styles.tools]}>
            <IconButton
              icon="remove"
              label="Zoom out"
              isDisabled={zoomLevel === 0}
              onPress={() => onZoom(-1)}
            />
            <AppText
              variant="label"
              color="onPrimary"
              isCentered
              allowFontScaling={false}
              style={styles.zoom}
            >
              {zoomLevel === 0 ? "Zoom" : `+${zoomLevel}`}
            </AppText>
            <IconButton
              icon="add"
              label="Zoom in"
              isDisabled={zoomLevel === MAX_ZOOM_LEVEL}
              onPress={() => onZoom(1)}
            />
            {before && isLandscape(before) ? (
              <IconButton
                icon="sync"
                label="Turn the overlay around"
                onPress={() => setIsFlipped(!isFlipped)}
              />
            ) : null}
          </Row>
        </View>
      ) : null}
    </View>
  );
};

export default CameraFrame;

const useStyles = createThemedStyles(({ colors }) => ({
  area: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.photoBackground,
  },
  frame: { position: "absolute", alignItems: "center", overflow: "hidden" },
  overlay: { alignItems: "center", justifyContent: "center", pointerEvents: "none" },
  pill: { position: "absolute", borderRadius: RADII.pill, backgroundColor: colors.photoLabel },
  hint: { top: 12, maxWidth: "92%", paddingHorizontal: 12, paddingVertical: 4 },
  tools: { bottom: 10 },
  zoom: { width: 40 },
}));
