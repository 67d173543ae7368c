import { joinWithAnd } from "../../../helpers/text.js";
import { isBlur } from "../../markup/lib/annotationGeometry.js";
import parseAnnotations from "../../markup/lib/parseAnnotations.js";

// A job's "proof" is `{ checklistItems, notes, problems, photos }`. A signature's stage is "before"
// or "after" the work.

export const isShownBeforeWork = ({ role, problemId }) => role === "before" || Boolean(problemId);

/** The part of `proof` that the signer of `stage` is shown. */
export const selectShownProof = (proof, stage) =>
  stage === "after"
    ? proof
    : { ...proof, checklistItems: [], notes: null, photos: proof.photos.filter(isShownBeforeWork) };

/** True when a result of signOffApi.getShownProof has anything to show before the pad. */
export const hasShownContent = ({ waiverText, notes, checklistItems, problems, photos }) =>
  [waiverText, notes, checklistItems, problems, photos].some((part) => part?.length > 0);

// A media file is immutable, so its name identifies the image, also after the file is archived.
const buildPhotoEntry = (photo, stage) => [
  photo.originalFile,
  photo.role,
  photo.caption,
  parseAnnotations(photo).filter((annotation) => !isBlur(annotation)),
  // Matching a Before with its After is part of the work.
  stage === "after" ? photo.pairId : null,
];

/** What a signature covers, as entries by part. It is stored, so an entry's format never changes. */
export const buildSignedContent = (proof, stage) => {
  const { checklistItems, notes, problems, photos } = selectShownProof(proof, stage);
  return {
    checklist: checklistItems.map((item) => [
      item.heading,
      item.text,
      Number(item.isDone),
      item.skipReason,
    ]),
    notes: notes ? [notes] : [],
    problems: problems.map(({ id, kind, note }) => [id, kind, note]),
    photos: photos.map((photo) => buildPhotoEntry(photo, stage)),
  };
};

/** The names of the parts that differ from `signedContent`. Before the work, additions do not. */
export const listChangedParts = (signedContent, proof, stage) => {
  const currentContent = buildSignedContent(proof, stage);
  return Object.keys(currentContent).filter((part) => {
    const [signedEntries, currentEntries] = [signedContent, currentContent].map((content) =>
      content[part].map((entry) => JSON.stringify(entry)).sort(),
    );
    return stage === "after"
      ? signedEntries.join() !== currentEntries.join()
      : signedEntries.some((entry) => !currentEntries.includes(entry));
  });
};

export const isProblemSigned = ({ content }, problem) =>
  content.problems.some(([id]) => id === problem.id);

export const isPhotoSigned = ({ content }, photo) =>
  content.photos.some(([originalFile]) => originalFile === photo.originalFile);

/** "The checklist and notes changed after signing.", or null. */
export const describeChanges = ({ changedParts }) =>
  changedParts.length > 0 ? `The ${joinWithAnd(changedParts)} changed after signing.` : null;

/** A reopened job is not complete, so its sign-off appears only to say what has changed. */
export const isSignOffShown = (signOff, job) =>
  Boolean(signOff) &&
  (signOff.stage === "before" || job.status === "completed" || signOff.changedParts.length > 0);
