export { importImage } from "./api/importImage.js";
export { createTemporaryUri, deleteTemporaryFiles } from "./api/temporaryFiles.js";
export { default as MediaImage } from "./components/MediaImage.js";
export { chooseImageSource, pickImages } from "./components/pickImages.js";
