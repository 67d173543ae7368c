// Every row of every data set names one of these few files.
import { ORIGINAL_ENCODING } from "../../../src/features/media/api/importImage.js";
import { createTemporaryUri } from "../../../src/features/media/api/temporaryFiles.js";
import { THUMBNAIL_ENCODING } from "../../../src/features/photos/api/photoFiles.js";
import { buildSignatureSvg } from "../../../src/features/signatures/lib/signatureSvg.js";
import {
  ANNOTATIONS,
  ANNOTATIONS_SVG,
  LOGO_SIZE,
  LOGO_SVG,
  RECEIPT_SIZE,
  RECEIPT_SVG,
  SIGNATURE_STROKES,
} from "./artwork.js";
import { drawScene, PHOTO_SIZE, SCENE_NAMES } from "./scenes.js";

export const LOGO_FILE = "logo.png";
export const RECEIPT_FILE = "receipt.jpg";
export const SIGNATURE_FILE = "signature.svg";
const MARKED_PHOTO_NAME = "driveway-marked";

/** Only the before photo of the driveway scene has a copy with markup. */
export const getPhotoColumns = (sceneName, role, hasMarkup) => ({
  ...PHOTO_SIZE,
  originalFile: `${sceneName}-${role}.jpg`,
  markedFile: hasMarkup ? `${MARKED_PHOTO_NAME}.jpg` : null,
  thumbnailFile: `${hasMarkup ? MARKED_PHOTO_NAME : `${sceneName}-${role}`}-thumbnail.jpg`,
  annotationsJson: hasMarkup ? JSON.stringify(ANNOTATIONS) : null,
});

// Node's image processor decodes SVG. A browser decodes it only through an image element.
const toDecodableBytes = async (svg) => {
  if (!globalThis.OffscreenCanvas) return new TextEncoder().encode(svg);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
  await image.decode();
  const canvas = new OffscreenCanvas(image.width, image.height);
  canvas.getContext("2d").drawImage(image, 0, 0);
  return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
};

export const writeSampleMedia = async (services, directoryUri) => {
  const { fileStore, imageProcessor } = services;

  const writeImages = async ({ width, height }, content, encodingsByFileName) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      font-family="Helvetica, Arial, sans-serif">${content}</svg>`;
    let sourceUri = await createTemporaryUri(services, "sample");
    await fileStore.writeBytes(sourceUri, await toDecodableBytes(svg));
    for (const [fileName, encoding] of Object.entries(encodingsByFileName)) {
      const { uri } = await imageProcessor.encodeImage(sourceUri, encoding);
      sourceUri = directoryUri + fileName;
      await fileStore.moveFile(uri, sourceUri);
    }
  };
  const writePhoto = (name, content) =>
    writeImages(PHOTO_SIZE, content, {
      [`${name}.jpg`]: ORIGINAL_ENCODING,
      [`${name}-thumbnail.jpg`]: THUMBNAIL_ENCODING,
    });

  const signatureBytes = new TextEncoder().encode(buildSignatureSvg(SIGNATURE_STROKES));
  await Promise.all([
    ...SCENE_NAMES.flatMap((sceneName) =>
      ["before", "after"].map((role) =>
        writePhoto(`${sceneName}-${role}`, drawScene(sceneName, role)),
      ),
    ),
    writePhoto(MARKED_PHOTO_NAME, drawScene("driveway", "before") + ANNOTATIONS_SVG),
    writeImages(LOGO_SIZE, LOGO_SVG, { [LOGO_FILE]: { ...ORIGINAL_ENCODING, format: "png" } }),
    writeImages(RECEIPT_SIZE, RECEIPT_SVG, { [RECEIPT_FILE]: ORIGINAL_ENCODING }),
    fileStore.writeBytes(directoryUri + SIGNATURE_FILE, signatureBytes),
  ]);
};
