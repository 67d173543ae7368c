const scaleSize = ({ width, height }, scale) => ({
  width: Math.max(1, Math.round(width * scale)),
  height: Math.max(1, Math.round(height * scale)),
});

/** Scales `image` down, in whole pixels, until neither side exceeds `maxLongSide`. */
export const fitToLongSide = (image, maxLongSide) =>
  scaleSize(image, Math.min(1, maxLongSide / Math.max(image.width, image.height)));

/** The largest whole size with the proportions of `image` that fits inside `viewport`. */
export const fitToViewport = (image, viewport) =>
  scaleSize(image, Math.min(viewport.width / image.width, viewport.height / image.height));
