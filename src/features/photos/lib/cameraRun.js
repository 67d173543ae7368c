import { clampNumber } from "../../../helpers/numbers.js";
import { MAX_ZOOM_LEVEL, PHOTO_ROLE_LABELS } from "../constants.js";
import { isAwaitingAfter } from "./groupPhotos.js";

// A "run" is the state of the open camera. `shots` holds `{ photoId, role, pairId }` of each photo
// that it has taken, and `zoomLevel` is null until the user zooms.

export const createRun = (role) => ({
  role,
  shots: [],
  pairIndex: 0,
  isRetaking: false,
  zoomLevel: null,
});

const findPairShot = (shots, pair) => shots.find(({ pairId }) => pair && pairId === pair.pairId);

// A pair that this run has filled keeps its number.
const listRunPairs = (shots, allPairs) =>
  allPairs.filter((pair) => isAwaitingAfter(pair) || (pair.before && findPairShot(shots, pair)));

const getAfterStep = ({ shots, pairIndex, zoomLevel }, allPairs) => {
  const findShot = (pair) => findPairShot(shots, pair);
  const pairs = listRunPairs(shots, allPairs);
  const index = Math.min(pairIndex, pairs.length);
  const pair = pairs[index];
  return {
    title: pair ? `After ${index + 1} of ${pairs.length}` : "Afters",
    isFinished: !pair,
    before: pair?.before,
    pairId: pair?.pairId,
    pairIndex: index,
    openPairIds: pairs
      .slice(index)
      .filter((other) => !findShot(other))
      .map(({ pairId }) => pairId),
    skippedCount: pairs.slice(0, index).filter((other) => !findShot(other)).length,
    zoomLevel: zoomLevel ?? pair?.before.zoomLevel ?? 0,
    replacedPhotoId: findShot(pair)?.photoId,
    previousPhotoId: findShot(pairs[index - 1])?.photoId,
    canGoBack: index > 0,
  };
};

/** What the camera shows, and where its next shot goes. `pairs` is as from groupPhotos. */
export const getStep = (run, pairs) => {
  const { role, isRetaking } = run;
  if (role === "after") return getAfterStep(run, pairs);
  const shots = run.shots.filter((shot) => shot.role === role);
  const lastPhotoId = shots.at(-1)?.photoId;
  const noun = role === "extra" ? "Photo" : PHOTO_ROLE_LABELS[role];
  return {
    title: `${noun} ${shots.length + (isRetaking ? 0 : 1)}`,
    zoomLevel: run.zoomLevel ?? 0,
    replacedPhotoId: isRetaking ? lastPhotoId : undefined,
    previousPhotoId: lastPhotoId,
    canGoBack: Boolean(lastPhotoId) && !isRetaking,
  };
};

const moveToPair = (run, pairIndex) => ({ ...run, pairIndex, zoomLevel: null });

/** Passes the step without a shot, which keeps a photo that was to be retaken. */
export const advanceRun = (run, step) =>
  run.role === "after" ? moveToPair(run, step.pairIndex + 1) : { ...run, isRetaking: false };

/** Returns to the previous step. The next shot then replaces its photo. */
export const rewindRun = (run, step) =>
  run.role === "after" ? moveToPair(run, step.pairIndex - 1) : { ...run, isRetaking: true };

export const recordShot = (run, step, photoId) => {
  const shot = { photoId, role: run.role, pairId: step.pairId };
  return advanceRun(
    { ...run, shots: step.replacedPhotoId ? run.shots : [...run.shots, shot] },
    step,
  );
};

/** Afters resume at the first pair that has none. */
export const switchRole = ({ shots }, role, allPairs) => ({
  ...createRun(role),
  shots,
  pairIndex: [...listRunPairs(shots, allPairs), null].findIndex(
    (pair) => !findPairShot(shots, pair),
  ),
});

export const zoomRun = (run, step, levelChange) => ({
  ...run,
  zoomLevel: clampNumber(step.zoomLevel + levelChange, 0, MAX_ZOOM_LEVEL),
});
