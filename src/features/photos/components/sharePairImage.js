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
import { requirePhotoUri } from "../api/photoFiles.js";
import computePairLayout from "../lib/computePairLayout.js";
import PairImageContent from "./PairImageContent.js";

const LOGO_ENCODING = { maxLongSide: 400, format: "png", quality: 1 };

// A logo whose file is missing or damaged is left out instead of failing the image.
const readLogo = (services, { logoFile }) =>
  logoFile &&
  importImage(services, services.mediaStore.getUri(logoFile), LOGO_ENCODING).catch(() => null);

const createPairImage = (services, pair, { signal, onProgress }) =>
  runWithTemporaryFiles(services, async (trackUri) => {
    const profile = await profileApi.getProfile(services);
    const layout = computePairLayout(pair);
    const logo = await readLogo(services, profile);
    const imageUris = {
      before: await requirePhotoUri(services, pair.before.sharedFile),
      after: await requirePhotoUri(services, pair.after.sharedFile),
      logo: logo && trackUri(logo.uri),
    };
    const business = { ...profile, logoAspectRatio: logo && logo.width / logo.height };
    await onProgress(0.3);
    const pngUri = await rasterizeSvg(services, {
      width: layout.width,
      height: layout.height,
      imageUris,
      signal,
      renderContent: (getImageProps) => (
        <PairImageContent {...{ layout, business, getImageProps }} />
      ),
    });
    await onProgress(0.8);
    const jpeg = await importImage(services, trackUri(pngUri));
    const uri = await createTemporaryUri(
      services,
      buildFileName(`Before and after - ${profile.name}`, "jpg"),
    );
    await services.fileStore.moveFile(jpeg.uri, uri);
    throwIfAborted(signal);
    return uri;
  });

/** Opens the share sheet with a complete `pair` as one branded JPEG. */
const sharePairImage = async (services, pair) => {
  const uri = await runWithProgress("Making the picture", (progress) =>
    createPairImage(services, pair, progress),
  );
  await services.shareSheet.shareFile(uri, { mimeType: "image/jpeg", title: "Before and after" });
};

export default sharePairImage;
