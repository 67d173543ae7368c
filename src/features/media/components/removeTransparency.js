import { Image, Rect } from "react-native-svg";
import lightTheme from "../../../assets/theme/lightTheme.js";
import { runWithProgress } from "../../../components/index.js";
import hasTransparentArea from "../api/hasTransparentArea.js";
import { importImage, ORIGINAL_ENCODING } from "../api/importImage.js";
import { runWithTemporaryFiles } from "../api/temporaryFiles.js";
import rasterizeSvg from "./rasterizeSvg.js";

const ALPHA_FORMAT_PATTERN = /\.(png|webp|gif)$/i;

const drawOnWhite = (services, sourceUri, { encoding, signal }) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const pngEncoding = { ...encoding, format: "png" };
    const { uri, ...size } = await importImage(services, trackUri(sourceUri), pngEncoding);
    return rasterizeSvg(services, {
      ...size,
      imageUris: { source: trackUri(uri) },
      signal,
      renderContent: (getImageProps) => (
        <>
          <Rect {...size} fill={lightTheme.colors.surface} />
          <Image {...size} preserveAspectRatio="none" {...getImageProps("source")} />
        </>
      ),
    });
  });

/**
 * Resolves to `uri`, or to a copy on white that replaces its file. Android's JPEG encoder turns
 * transparency black, which would erase the black text of a receipt.
 */
const removeTransparency = async (services, uri, encoding = ORIGINAL_ENCODING) => {
  // The import that follows reports a damaged or oversized file.
  const isTransparent =
    ALPHA_FORMAT_PATTERN.test(uri) && (await hasTransparentArea(services, uri).catch(() => false));
  if (!isTransparent) return uri;
  return runWithProgress("Preparing the picture", ({ signal }) =>
    drawOnWhite(services, uri, { encoding, signal }),
  );
};

export default removeTransparency;
