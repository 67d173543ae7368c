import { importImage } from "../../media/api/importImage.js";

// PNG keeps transparency. Every PDF embeds the logo, so it is only as large as print needs.
const LOGO_ENCODING = { maxLongSide: 512, format: "png", quality: 1 };

/** Resolves to the URI of a cache file. */
const importLogo = async (services, sourceUri) =>
  (await importImage(services, sourceUri, LOGO_ENCODING)).uri;

export default importLogo;
