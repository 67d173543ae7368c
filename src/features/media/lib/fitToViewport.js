/** The largest whole size with the proportions of `image` that fits inside `viewport`. */
const fitToViewport = (image, viewport) => {
  const scale = Math.min(viewport.width / image.width, viewport.height / image.height);
  const scaleLength = (length) => Math.max(1, Math.round(length * scale));
  return { width: scaleLength(image.width), height: scaleLength(image.height) };
};

export default fitToViewport;
