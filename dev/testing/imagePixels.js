import sharp from "sharp";

// An image is `{ width, height, channels, data }` with raw pixels, as readPdf also returns it.
// A point is `[x, y]` as fractions of the image's size.

export const decodeImage = async (bytes) => {
  const { data, info } = await sharp(bytes).raw().toBuffer({ resolveWithObject: true });
  return { ...info, data };
};

const getPixelOffset = ({ width, height, channels }, [x, y]) =>
  (Math.floor(y * height) * width + Math.floor(x * width)) * channels;

/** The largest difference, from 0 to 255, between a channel at `point` and that of `hexColor`. */
export const getColorDistance = (image, point, hexColor) => {
  const offset = getPixelOffset(image, point);
  const channels = [...Buffer.from(hexColor.slice(1), "hex")];
  return Math.max(...channels.map((value, index) => Math.abs(value - image.data[offset + index])));
};

/** The largest step, from 0 to 255, between adjacent pixels of the row from `point` to `endX`. */
export const measureEdgeContrast = (image, point, endX) => {
  const { data, channels } = image;
  const endOffset = getPixelOffset(image, [endX, point[1]]);
  let maxStep = 0;
  for (let offset = getPixelOffset(image, point); offset < endOffset; offset++) {
    maxStep = Math.max(maxStep, Math.abs(data[offset] - data[offset + channels]));
  }
  return maxStep;
};
