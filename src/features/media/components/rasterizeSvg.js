import { useEffect, useId, useRef, useState } from "react";
import { PixelRatio, StyleSheet, View } from "react-native";
import Svg from "react-native-svg";
import { openOverlay } from "../../../components/index.js";
import { AppError, throwIfAborted } from "../../../helpers/errors.js";
import { rejectOnAbort, rejectOnTimeout } from "../../../helpers/promises.js";
import hasTransparentArea from "../api/hasTransparentArea.js";
import { createTemporaryUri, runWithTemporaryFiles } from "../api/temporaryFiles.js";

// An SVG Image has no error event on a phone, so a failed load shows only as a timeout.
const TIMEOUT_MS = 30_000;
// Text drawn on a smaller image, such as one from a text message, would be illegible.
const MIN_LONG_SIDE = 1000;

const createCaptureError = (cause) =>
  new AppError("RASTERIZATION_FAILED", `Cannot capture the SVG: ${cause.message}`, {
    userMessage: "The picture couldn't be made, so nothing was saved. Try again.",
    cause,
  });

// It renders without a portal, and so behind the app: both phones capture only a drawn view.
const SvgCapture = ({ width, height, hrefs, renderContent, onDrawn }) => {
  const svgRef = useRef(null);
  const [unloadedNames, setUnloadedNames] = useState(Object.keys(hrefs));
  const isLoaded = unloadedNames.length === 0;

  useEffect(() => {
    if (!isLoaded) return undefined;
    // onLoad precedes the draw that includes the image, so a whole frame has to pass.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => onDrawn(svgRef.current));
    });
    return () => cancelAnimationFrame(frameId);
  }, [isLoaded, onDrawn]);

  const pixelsPerPoint = PixelRatio.get() * Math.min(1, Math.max(width, height) / MIN_LONG_SIDE);
  const getImageProps = (name) => ({
    href: hrefs[name],
    onLoad: () => setUnloadedNames((names) => names.filter((other) => other !== name)),
  });

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      <Svg
        ref={svgRef}
        id={useId()}
        // Whole points, because the library truncates a fraction.
        width={Math.ceil(width / pixelsPerPoint)}
        height={Math.ceil(height / pixelsPerPoint)}
        viewBox={`0 0 ${width} ${height}`}
        preserveAspectRatio="none"
      >
        {renderContent(getImageProps)}
      </Svg>
    </View>
  );
};

const captureContent = async ({ imageProcessor }, { signal, ...captureProps }) => {
  throwIfAborted(signal);
  let handleDrawn;
  const base64Promise = new Promise((resolve, reject) => {
    handleDrawn = (svg) => imageProcessor.captureSvg(svg).then(resolve, reject);
  });
  const capture = rejectOnTimeout(rejectOnAbort(base64Promise, signal), TIMEOUT_MS);
  openOverlay((close) => {
    capture.then(close, close);
    return <SvgCapture {...captureProps} onDrawn={handleDrawn} />;
  });
  try {
    return await capture;
  } catch (cause) {
    throwIfAborted(signal);
    throw createCaptureError(cause);
  }
};

/**
 * Draws `renderContent(getImageProps)` at no less than `width` by `height` pixels, and resolves to the URI
 * of a temporary PNG. `imageUris` holds file URIs by name; the content must spread
 * `getImageProps(name)` on one SVG Image for each name whose URI is not null. It must cover
 * the whole area, because a transparent part counts as an image that was not drawn.
 */
const rasterizeSvg = (services, { imageUris, ...options }) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const hrefs = {};
    for (const [name, uri] of Object.entries(imageUris)) {
      if (uri === null) continue;
      // A new URI for each capture, because Android skips onLoad for a bitmap in its cache.
      hrefs[name] = trackUri(await createTemporaryUri(services, uri.split("/").pop()));
      await services.fileStore.copyFile(uri, hrefs[name]);
    }
    const base64 = await captureContent(services, { ...options, hrefs });
    const outputUri = await createTemporaryUri(services, "capture.png");
    await services.fileStore.writeBase64(outputUri, base64);
    // Android silently omits an Image whose bitmap left its memory cache after onLoad.
    if (!(await hasTransparentArea(services, outputUri))) return outputUri;
    trackUri(outputUri);
    throw createCaptureError(new Error("The capture has a transparent area"));
  });

export default rasterizeSvg;

const styles = StyleSheet.create({ container: { overflow: "hidden", pointerEvents: "none" } });
