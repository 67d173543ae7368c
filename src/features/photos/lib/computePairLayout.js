const IMAGE_WIDTH = 1440;
const PHOTO_GAP = 10;
const BANNER_HEIGHT = 190;
// Two stacked 4:3 photos fit; anything taller goes side by side.
const MAX_PHOTOS_HEIGHT = 1.55 * IMAGE_WIDTH;

const stackFrames = (beforeRatio, afterRatio) => {
  const before = { x: 0, y: 0, width: IMAGE_WIDTH, height: IMAGE_WIDTH / beforeRatio };
  const after = { ...before, y: before.height + PHOTO_GAP, height: IMAGE_WIDTH / afterRatio };
  return { before, after };
};

const alignFramesInRow = (beforeRatio, afterRatio) => {
  const availableWidth = IMAGE_WIDTH - PHOTO_GAP;
  const height = Math.min(availableWidth / (beforeRatio + afterRatio), MAX_PHOTOS_HEIGHT);
  const x = (availableWidth - height * (beforeRatio + afterRatio)) / 2;
  const before = { x, y: 0, width: height * beforeRatio, height };
  const after = { ...before, x: x + before.width + PHOTO_GAP, width: height * afterRatio };
  return { before, after };
};

const getBottom = ({ after }) => after.y + after.height;

/**
 * Lays out two uncropped photos above a banner. Returns the image's `width` and `height`, and the
 * `{ x, y, width, height }` frames `before`, `after` and `banner`.
 */
const computePairLayout = (pair) => {
  const aspectRatios = [pair.before, pair.after].map(({ width, height }) => width / height);
  const stackedFrames = stackFrames(...aspectRatios);
  const frames =
    getBottom(stackedFrames) <= MAX_PHOTOS_HEIGHT
      ? stackedFrames
      : alignFramesInRow(...aspectRatios);
  const banner = {
    x: 0,
    y: Math.floor(getBottom(frames)),
    width: IMAGE_WIDTH,
    height: BANNER_HEIGHT,
  };
  return { ...frames, banner, width: IMAGE_WIDTH, height: banner.y + BANNER_HEIGHT };
};

export default computePairLayout;
