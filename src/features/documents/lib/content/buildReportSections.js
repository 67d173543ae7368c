import { formatShortDateTime } from "../../../../helpers/dates.js";
import { formatCount, joinDetails, joinWithAnd } from "../../../../helpers/text.js";
import { describeSkip } from "../../../jobs/lib/checklistRules.js";
import { PHOTO_ROLE_LABELS } from "../../../photos/constants.js";
import { flattenPhotos } from "../../../photos/lib/groupPhotos.js";
import { getProblemTitle } from "../../../problems/lib/problemText.js";
import { SIGN_OFF_STAGES } from "../../../signOff/constants.js";
import {
  describeChanges,
  isPhotoSigned,
  isProblemSigned,
  isShownBeforeWork,
  isSignOffShown,
} from "../../../signOff/lib/signedContent.js";
import { buildSignatureSection } from "./formatting.js";

const UNSIGNED_NOTE = "Not part of the signature before work";

const describeShownContent = ({ content, waiverText }) => {
  const parts = [
    content.problems.length > 0 && formatCount(content.problems.length, "problem"),
    content.photos.length > 0 && formatCount(content.photos.length, "photo"),
  ].filter(Boolean);
  const summary = parts.length > 0 && `Shown to the client before signing: ${joinWithAnd(parts)}.`;
  return [waiverText, summary].filter(Boolean).join("\n\n");
};

const buildSignOffSection = (signOff, job) =>
  isSignOffShown(signOff, job) && {
    ...buildSignatureSection(SIGN_OFF_STAGES[signOff.stage].heading, signOff),
    text: signOff.stage === "before" ? describeShownContent(signOff) : null,
    notice: describeChanges(signOff),
    isKeptTogether: true,
  };

/** A photo of a "pairs" or "gallery" section. Its year is printed unless it is `referenceInstant`'s. */
export const buildPhoto = (
  { sharedFile, width, height, role, takenAt, caption },
  referenceInstant,
) => ({
  file: sharedFile,
  width,
  height,
  role,
  label: role === "extra" ? "" : PHOTO_ROLE_LABELS[role],
  time: formatShortDateTime(takenAt, referenceInstant),
  caption,
  placeholder: "Photo unavailable",
});

/** The body of a job's report, which any document can hold. */
export const buildReportSections = ({ job, photos, problems, signOffs }, referenceInstant) => {
  const { before: firstSignOff, after: finalSignOff } = signOffs;
  const buildJobPhoto = (photo) => {
    const isUnsigned =
      firstSignOff && isShownBeforeWork(photo) && !isPhotoSigned(firstSignOff, photo);
    return buildPhoto(
      { ...photo, caption: joinDetails(photo.caption, isUnsigned && UNSIGNED_NOTE) },
      referenceInstant,
    );
  };
  const buildProblem = (problem) => {
    const isUnsigned = firstSignOff && !isProblemSigned(firstSignOff, problem);
    return {
      title: getProblemTitle(problem),
      detail: joinDetails(
        `Found ${formatShortDateTime(problem.createdAt, referenceInstant)}`,
        isUnsigned && UNSIGNED_NOTE,
      ),
      text: problem.note,
      photos: problem.photos.map((photo) =>
        isUnsigned ? buildPhoto(photo, referenceInstant) : buildJobPhoto(photo),
      ),
    };
  };
  const isComplete = ({ before, after }) => before && after;
  const pairs = photos.pairs.filter(isComplete);
  const singlePhotos = flattenPhotos({
    pairs: photos.pairs.filter((pair) => !isComplete(pair)),
    extras: photos.extras.filter(({ problemId }) => !problemId),
  });

  return [
    { type: "problems", heading: "Problems found", problems: problems.map(buildProblem) },
    buildSignOffSection(firstSignOff, job),
    {
      type: "checklist",
      heading: "Checklist",
      items: job.checklistItems.map((item) => ({ ...item, note: describeSkip(item) })),
    },
    { type: "text", heading: "Notes", text: job.notes },
    {
      type: "pairs",
      heading: "Before and after",
      pairs: pairs.map(({ before, after }) => [before, after].map(buildJobPhoto)),
    },
    {
      type: "gallery",
      heading: pairs.length > 0 ? "More photos" : "Photos",
      photos: singlePhotos.map(buildJobPhoto),
    },
    buildSignOffSection(finalSignOff, job),
  ].filter(Boolean);
};
