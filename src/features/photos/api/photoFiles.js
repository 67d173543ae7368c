import { AppError, throwIfAborted } from "../../../helpers/errors.js";
import { importImage } from "../../media/api/importImage.js";
import { runWithTemporaryFiles } from "../../media/api/temporaryFiles.js";

export const THUMBNAIL_ENCODING = { maxLongSide: 512, format: "jpeg", quality: 0.7 };

/**
 * Encodes the image at `uri` and its thumbnail, stores both, and runs
 * `writeRow(transaction, { imageFile, thumbnailFile, width, height })`. Resolves to its result.
 */
export const storePhotoFiles = (services, { uri: sourceUri, signal }, writeRow) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const { uri, width, height } = await importImage(services, sourceUri);
    const thumbnail = await services.imageProcessor.encodeImage(trackUri(uri), THUMBNAIL_ENCODING);
    trackUri(thumbnail.uri);
    throwIfAborted(signal);
    return services.mediaStore.storeFiles([uri, thumbnail.uri], ([imageFile, thumbnailFile]) =>
      services.database.runTransaction((transaction) =>
        writeRow(transaction, { imageFile, thumbnailFile, width, height }),
      ),
    );
  });

/** Like storePhotoFiles, but `writeRow` gets the columns of a photo without markup. */
export const storeOriginal = (services, source, writeRow) =>
  storePhotoFiles(services, source, (transaction, { imageFile, ...columns }) =>
    writeRow(transaction, {
      ...columns,
      originalFile: imageFile,
      markedFile: null,
      annotationsJson: null,
    }),
  );

/** Resolves to the URI of a stored photo file, or throws when the file is gone. */
export const requirePhotoUri = async ({ fileStore, mediaStore }, fileName) => {
  const uri = mediaStore.getUri(fileName);
  if (await fileStore.getFileSize(uri)) return uri;
  throw new AppError("MISSING_FILE", `No media file is named fileName (${fileName})`, {
    userMessage: "This photo's file is missing from your phone. Replace the photo or delete it.",
  });
};
