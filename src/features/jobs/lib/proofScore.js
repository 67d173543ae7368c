export const READY_PROOF_SCORE = 70;
const MIN_PROOF_NOTES_LENGTH = 20;

const CHECKLIST_POINTS = 40;
const PHOTO_COUNT_LABELS = ["Add 3 photos", "Add 2 more photos", "Add a third photo"];

const computeChecklistPoints = (checklistItems, isCounted) => {
  if (checklistItems.length === 0) return 0;
  const itemCount = checklistItems.filter(isCounted).length;
  return Math.floor((CHECKLIST_POINTS * itemCount) / checklistItems.length);
};

/**
 * Returns `{ score, isReady, missingParts: [{ label, points }] }`.
 * The missing points are those that can still be earned, which excludes skipped items.
 */
export const computeProofScore = ({
  checklistItems,
  completePairCount,
  photoCount,
  notes,
  status,
}) => {
  const notesLength = Array.from(notes?.trim() ?? "").length;
  const maxChecklistPoints =
    checklistItems.length === 0
      ? CHECKLIST_POINTS
      : computeChecklistPoints(checklistItems, (item) => !item.skipReason);
  const missingParts = [
    {
      label: checklistItems.length === 0 ? "Add a checklist" : "Finish the checklist",
      points: maxChecklistPoints - computeChecklistPoints(checklistItems, (item) => item.isDone),
    },
    { label: "Add a before/after pair", points: completePairCount > 0 ? 0 : 30 },
    {
      label: PHOTO_COUNT_LABELS[photoCount],
      points: photoCount >= PHOTO_COUNT_LABELS.length ? 0 : 10,
    },
    {
      label: notesLength === 0 ? "Write a note" : "Write a longer note",
      points: notesLength >= MIN_PROOF_NOTES_LENGTH ? 0 : 10,
    },
    { label: "Complete", points: status === "completed" ? 0 : 10 },
  ].filter((part) => part.points > 0);

  const maxScore = 100 - CHECKLIST_POINTS + maxChecklistPoints;
  const score = missingParts.reduce((remainder, part) => remainder - part.points, maxScore);
  return { score, isReady: score >= READY_PROOF_SCORE, missingParts };
};
