export { default as shareArchive } from "./components/shareArchive.js";
export { importImage, RECEIPT_ENCODING } from "./api/importImage.js";
export {
  createTemporaryUri,
  deleteTemporaryFiles,
  runWithTemporaryFiles,
} from "./api/temporaryFiles.js";
export { default as ImagePager } from "./components/ImagePager.js";
export { default as MediaImage } from "./components/MediaImage.js";
export { CAMERA_DENIED_TEXTS, chooseImageSource, pickImages } from "./components/pickImages.js";
export { default as rasterizeSvg } from "./components/rasterizeSvg.js";
export { default as SvgTextLines } from "./components/SvgTextLines.js";
export { default as usePendingCaptureRecovery } from "./hooks/usePendingCaptureRecovery.js";
export { default as useZoom } from "./hooks/useZoom.js";
