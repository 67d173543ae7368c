export const READY_PROOF_SCORE = 70;
const MIN_PROOF_NOTES_LENGTH = 20;

const CHECKLIST_POINTS = 40;
const PHOTO_COUNT_LABELS = ["Add 3 photos", "Add 2 more photos", "Add a third photo"];

const computeChecklistPoints = (checklistItems) => {
  if (checklistItems.length === 0) return 0;
  const doneCount = checklistItems.filter((item) => item.isDone).length;
  return Math.floor((CHECKLIST_POINTS * doneCount) / checklistItems.length);
};

/**
 * Returns `{ score, isReady, missingParts: [{ label, points }] }`.
 * The score and the missing points always sum to 100.
 */
export const computeProofScore = ({
  checklistItems,
  completePairCount,
  photoCount,
  notes,
  status,
}) => {
  const notesLength = Array.from(notes?.trim() ?? "").length;
  const missingParts = [
    {
      label: checklistItems.length === 0 ? "Add a checklist" : "Finish the checklist",
      points: CHECKLIST_POINTS - computeChecklistPoints(checklistItems),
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

  const score = missingParts.reduce((remainder, part) => remainder - part.points, 100);
  return { score, isReady: score >= READY_PROOF_SCORE, missingParts };
};
