import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { importImage } from "../../media/api/importImage.js";
import { runWithTemporaryFiles } from "../../media/api/temporaryFiles.js";
import {
  requirePhotoUri,
  storePhotoFiles,
  THUMBNAIL_ENCODING,
} from "../../photos/api/photoFiles.js";
import { readPhoto, updatePhotoRow } from "../../photos/api/photoRows.js";
import { annotationsSchema } from "../lib/annotationSchema.js";
import parseAnnotations from "../lib/parseAnnotations.js";
import { createBlurTexture } from "./blurTexture.js";

const markupApi = {
  /** Resolves to `{ photo, annotations, blurTextureUri }`, where the URI is a data URI. */
  getMarkup: (services, photoId) =>
    runWithTemporaryFiles(services, async (trackUri) => {
      const photo = await readPhoto(services.database, photoId);
      if (!photo) return null;
      const originalUri = await requirePhotoUri(services, photo.originalFile);
      const textureUri = trackUri(await createBlurTexture(services, originalUri));
      return {
        photo,
        annotations: parseAnnotations(photo),
        blurTextureUri: `data:image/png;base64,${await services.fileStore.readBase64(textureUri)}`,
      };
    }),

  /**
   * Stores the image at `flattenedUri`, which stays the caller's, as the photo's shared copy and
   * thumbnail. The original is kept.
   */
  saveMarkup: async (services, photoId, { annotations, flattenedUri, signal }) => {
    const annotationsJson = JSON.stringify(parseInput(annotationsSchema, annotations));
    await storePhotoFiles(
      services,
      { uri: flattenedUri, signal },
      (transaction, { imageFile, thumbnailFile }) =>
        updatePhotoRow(transaction, photoId, {
          markedFile: imageFile,
          thumbnailFile,
          annotationsJson,
        }),
    );
  },

  /** Goes back to the original. It is rejected when the flattened copy is the only file left. */
  removeMarkup: (services, photoId) =>
    runWithTemporaryFiles(services, async (trackUri) => {
      const { database, mediaStore } = services;
      const photo = requireRecord(await readPhoto(database, photoId), "photo", photoId);
      const originalUri = await requirePhotoUri(services, photo.originalFile);
      const thumbnail = await importImage(services, originalUri, THUMBNAIL_ENCODING);
      await mediaStore.storeFiles([trackUri(thumbnail.uri)], ([thumbnailFile]) =>
        database.runTransaction((transaction) =>
          updatePhotoRow(transaction, photoId, {
            markedFile: null,
            thumbnailFile,
            annotationsJson: null,
          }),
        ),
      );
    }),
};

export default markupApi;
