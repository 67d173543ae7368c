import { clampNumber } from "../../../helpers/numbers.js";
import { PAIR_ROLES, PHOTO_ROLE_LABELS } from "../constants.js";
import { buildCollageLayout, COLLAGE_GAP, COLLAGE_WIDTH } from "./collageLayout.js";

const LABEL = { height: 84, fontSize: 44, inset: 28, minWidth: 210 };
// Two stacked 4:3 photos fit; anything taller goes side by side.
const MAX_PHOTOS_HEIGHT = 1.52 * COLLAGE_WIDTH;

const stackFrames = (beforeRatio, afterRatio) => {
  const before = {
    x: 0,
    y: LABEL.height,
    width: COLLAGE_WIDTH,
    height: COLLAGE_WIDTH / beforeRatio,
  };
  return [
    before,
    { ...before, y: before.height + 2 * LABEL.height, height: COLLAGE_WIDTH / afterRatio },
  ];
};

const alignFramesInRow = (beforeRatio, afterRatio) => {
  const availableWidth = COLLAGE_WIDTH - COLLAGE_GAP;
  const height = Math.min(availableWidth / (beforeRatio + afterRatio), MAX_PHOTOS_HEIGHT);
  const x = (availableWidth - height * (beforeRatio + afterRatio)) / 2;
  const before = { x, y: LABEL.height, width: height * beforeRatio, height };
  return [before, { ...before, x: x + before.width + COLLAGE_GAP, width: height * afterRatio }];
};

/** Lays out a pair's uncropped photos, each under its label, as buildCollageLayout does. */
const computePairLayout = (pair) => {
  const [beforeRatio, afterRatio] = PAIR_ROLES.map((role) => pair[role].width / pair[role].height);
  const isStacked = COLLAGE_WIDTH / beforeRatio + COLLAGE_WIDTH / afterRatio <= MAX_PHOTOS_HEIGHT;
  const frames = (isStacked ? stackFrames : alignFramesInRow)(beforeRatio, afterRatio);
  const labelXs = isStacked
    ? [0, 0]
    : [
        frames[0].x,
        clampNumber(frames[1].x, frames[0].x + LABEL.minWidth, COLLAGE_WIDTH - LABEL.minWidth),
      ];
  return buildCollageLayout({
    images: PAIR_ROLES.map((role, index) => ({
      fileName: pair[role].sharedFile,
      frame: frames[index],
    })),
    texts: PAIR_ROLES.map((role, index) => ({
      lines: [PHOTO_ROLE_LABELS[role]],
      x: labelXs[index] + LABEL.inset,
      centerY: frames[index].y - LABEL.height / 2,
      fontSize: LABEL.fontSize,
    })),
    contentHeight: frames[1].y + frames[1].height,
  });
};

export default computePairLayout;
