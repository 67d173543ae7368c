import { runWithProgress } from "../../../components/index.js";
import { throwIfAborted } from "../../../helpers/errors.js";
import { buildFileName } from "../../../helpers/text.js";
import {
  createTemporaryUri,
  importImage,
  rasterizeSvg,
  runWithTemporaryFiles,
} from "../../media/index.js";
import { profileApi } from "../../profile/index.js";
import photoApi from "../api/photoApi.js";
import { requirePhotoUri } from "../api/photoFiles.js";
import computePairLayout from "../lib/computePairLayout.js";
import { getPhotoName } from "../lib/photoLabels.js";
import CollageContent from "./CollageContent.js";

const LOGO_ENCODING = { maxLongSide: 400, format: "png", quality: 1 };

// A logo whose file is missing or damaged is left out instead of failing the image.
const readLogo = (services, { logoFile }) =>
  logoFile &&
  importImage(services, services.mediaStore.getUri(logoFile), LOGO_ENCODING).catch(() => null);

const createCollage = (services, layout, { signal, onProgress }) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const profile = await profileApi.getProfile(services);
    const logo = await readLogo(services, profile);
    const imageUris = { logo: logo && trackUri(logo.uri) };
    for (const [index, { fileName }] of layout.images.entries()) {
      imageUris[`photo${index}`] = await requirePhotoUri(services, fileName);
    }
    const business = { ...profile, logoAspectRatio: logo && logo.width / logo.height };
    await onProgress(0.3);
    const pngUri = await rasterizeSvg(services, {
      width: layout.width,
      height: layout.height,
      imageUris,
      signal,
      renderContent: (getImageProps) => <CollageContent {...{ layout, business, getImageProps }} />,
    });
    await onProgress(0.8);
    const jpeg = await importImage(services, trackUri(pngUri));
    throwIfAborted(signal);
    return jpeg.uri;
  });

// The share sheet shows the file's name, so it gets a copy that is named for the recipient.
const shareJpeg = async (services, sourceUri, title) => {
  const { name } = await profileApi.getProfile(services);
  const uri = await createTemporaryUri(services, buildFileName(`${title} - ${name}`, "jpg"));
  await services.fileStore.copyFile(sourceUri, uri);
  await services.shareSheet.shareFile(uri, { mimeType: "image/jpeg", title });
};

/** Opens the share sheet with one branded JPEG. `layout` is as from buildCollageLayout. */
export const shareCollage = (services, layout, title) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const uri = await runWithProgress("Making the picture", (progress) =>
      createCollage(services, layout, progress),
    );
    await shareJpeg(services, trackUri(uri), title);
  });

export const sharePair = (services, pair) =>
  shareCollage(services, computePairLayout(pair), "Before and after");

export const sharePhoto = async (services, shownPhoto) => {
  const [photo] = await photoApi.reloadPhotos(services, [shownPhoto]);
  await shareJpeg(services, await requirePhotoUri(services, photo.sharedFile), getPhotoName(photo));
};
