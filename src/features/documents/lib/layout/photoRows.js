import { clampNumber, sumBy } from "../../../../helpers/numbers.js";
import { PHOTO_ROW_TEMPLATE } from "../templates.js";
import createBlock from "./createBlock.js";
import { BODY_TEXT, CAPTION_GAP, COLUMN_GAP, PHOTO_LABEL_HEIGHT } from "./metrics.js";
import { MIN_PHOTO_SCALE } from "./paginateSections.js";
import { estimateTextHeight } from "../../../../helpers/textMeasurement.js";

// A photo beyond these proportions is letterboxed, which leaves its neighbor and its label space.
const MIN_FRAME_RATIO = 0.75;
const MAX_FRAME_RATIO = 1.8;
// A row holds two landscape photos, one of each orientation, or three portrait photos.
const MAX_ROW_RATIO = 2.5;
// Below this sum of ratios, a row of single photos is not stretched to the full width.
const MIN_JUSTIFIED_ROW_RATIO = 2;

const getFrameRatio = ({ width, height }) =>
  clampNumber(width / height, MIN_FRAME_RATIO, MAX_FRAME_RATIO);

const groupIntoRows = (photos) => {
  const rows = [];
  for (const photo of photos) {
    const row = rows.at(-1);
    const hasCapacity =
      row && (row.length === 1 || sumBy([...row, photo], getFrameRatio) <= MAX_ROW_RATIO);
    if (hasCapacity) row.push(photo);
    else rows.push([photo]);
  }
  return rows;
};

/** The photos of a row share one height and keep their proportions, so none is cropped. */
const createRowBlock = (photos, rowRatio, { contentWidth, imageUris }) => {
  const photoHeight = (contentWidth - COLUMN_GAP * Math.max(1, photos.length - 1)) / rowRatio;
  const frames = photos.map((photo) => ({
    ...photo,
    uri: imageUris[photo.file],
    frameWidth: photoHeight * getFrameRatio(photo),
  }));
  const captionHeights = frames.map(({ caption, frameWidth }) =>
    caption
      ? CAPTION_GAP + estimateTextHeight(caption, frameWidth * MIN_PHOTO_SCALE, BODY_TEXT)
      : 0,
  );
  const height = PHOTO_LABEL_HEIGHT + Math.max(...captionHeights);
  return {
    ...createBlock(PHOTO_ROW_TEMPLATE, { photos: frames, photoHeight }, height),
    photoHeight,
    gap: COLUMN_GAP,
  };
};

export const createPairBlocks = ({ pairs }, context) =>
  pairs.map((pair) => createRowBlock(pair, sumBy(pair, getFrameRatio), context));

export const createGalleryBlocks = ({ photos }, context) =>
  groupIntoRows(photos).map((row) => {
    // A photo without a neighbor is as large as it would be beside one of its own shape.
    const rowRatio = sumBy(row, getFrameRatio) * (row.length === 1 ? 2 : 1);
    return createRowBlock(row, Math.max(MIN_JUSTIFIED_ROW_RATIO, rowRatio), context);
  });
