import { Image } from "react-native-svg";
import { runWithProgress } from "../../../components/index.js";
import { parseInput } from "../../../helpers/validation.js";
import { rasterizeSvg, runWithTemporaryFiles } from "../../media/index.js";
import { requirePhotoUri } from "../../photos/api/photoFiles.js";
import { createBlurTexture } from "../api/blurTexture.js";
import markupApi from "../api/markupApi.js";
import { isBlur } from "../lib/annotationGeometry.js";
import { annotationsSchema } from "../lib/annotationSchema.js";
import AnnotationLayer from "./AnnotationLayer.js";

/** Draws `annotations` into a copy of the original photo and saves both, behind a progress dialog. */
const flattenAndSaveMarkup = (services, photo, annotations) =>
  runWithProgress("Saving markup", ({ signal, onProgress }) =>
    runWithTemporaryFiles(services, async (trackUri) => {
      parseInput(annotationsSchema, annotations);
      const size = { width: photo.width, height: photo.height };
      const original = await requirePhotoUri(services, photo.originalFile);
      const blurTexture = annotations.some(isBlur)
        ? trackUri(await createBlurTexture(services, original))
        : null;
      await onProgress(0.25);
      const flattenedUri = await rasterizeSvg(services, {
        ...size,
        imageUris: { original, blurTexture },
        signal,
        renderContent: (getImageProps) => (
          <>
            <Image {...size} preserveAspectRatio="none" {...getImageProps("original")} />
            <AnnotationLayer
              annotations={annotations}
              image={size}
              blurTextureProps={getImageProps("blurTexture")}
            />
          </>
        ),
      });
      trackUri(flattenedUri);
      await onProgress(0.75);
      await markupApi.saveMarkup(services, photo.id, { annotations, flattenedUri, signal });
    }),
  );

export default flattenAndSaveMarkup;
