import { EXTRAS_PER_ROW, OPPOSITE_ROLES } from "../constants.js";

/** Groups photos, in their given order, as `{ pairs: [{ pairId, before, after }], extras }`. */
export const groupPhotos = (photos) => {
  const pairsById = new Map();
  for (const photo of photos) {
    const { pairId, role } = photo;
    if (pairId === null) continue;
    if (!pairsById.has(pairId)) pairsById.set(pairId, { pairId, before: null, after: null });
    pairsById.get(pairId)[role] = photo;
  }
  return { pairs: [...pairsById.values()], extras: photos.filter(({ pairId }) => pairId === null) };
};

/** The inverse of groupPhotos: each Before and then its After, with the extras last. */
export const flattenPhotos = ({ pairs, extras }) =>
  [...pairs.flatMap(({ before, after }) => [before, after]), ...extras].filter(Boolean);

export const isAwaitingAfter = ({ before, after }) => before !== null && after === null;

/** The photos of other pairs that `photo` can be paired with, as `{ candidate, number }`. */
export const listPairingCandidates = (photo, pairs) =>
  pairs.flatMap((pair, index) => {
    const candidate = pair[OPPOSITE_ROLES[photo.role]] ?? pair.before ?? pair.after;
    return pair.pairId === photo.pairId ? [] : [{ candidate, number: index + 1 }];
  });

/** Grid rows: `{ id, number, pair }` and `{ id, number, extras }`, numbered from 1 by type. */
export const buildGridRows = ({ pairs, extras }) => [
  ...pairs.map((pair, index) => ({ id: pair.pairId, number: index + 1, pair })),
  ...extras.flatMap(({ id }, index) =>
    index % EXTRAS_PER_ROW === 0
      ? [{ id, number: index + 1, extras: extras.slice(index, index + EXTRAS_PER_ROW) }]
      : [],
  ),
];
