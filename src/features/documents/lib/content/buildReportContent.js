import {
  formatLongDate,
  formatShortDate,
  formatShortDateTime,
  toLocalDate,
} from "../../../../helpers/dates.js";
import { formatCount } from "../../../../helpers/text.js";
import { PHOTO_ROLE_LABELS } from "../../../photos/constants.js";
import { flattenPhotos } from "../../../photos/lib/groupPhotos.js";
import { buildClientFact, buildSignatureSection } from "./formatting.js";

const STATUS_PREFIXES = {
  scheduled: "Scheduled",
  in_progress: "Started",
  completed: "Completed",
  cancelled: "Was scheduled",
};

/**
 * Returns `{ instant, hasTime }`. A status set after the job's last day was only recorded late,
 * unless a photo from after that day shows that the work was late too.
 */
const getStatusTime = ({ status, startAt, endAt, startedAt, completedAt }, photos) => {
  const instant = { in_progress: startedAt, completed: completedAt }[status] ?? startAt;
  const isLate = (time) => toLocalDate(time) > toLocalDate(endAt);
  return isLate(instant) && !photos.some(({ takenAt }) => isLate(takenAt))
    ? { instant: status === "completed" ? endAt : startAt, hasTime: false }
    : { instant, hasTime: true };
};

const buildWorkFact = ({ checklistItems, photoCount }) => {
  const doneCount = checklistItems.filter(({ isDone }) => isDone).length;
  const [value, detail] = [
    checklistItems.length > 0 && `${doneCount} of ${formatCount(checklistItems.length, "item")}`,
    photoCount > 0 && formatCount(photoCount, "photo"),
  ].filter(Boolean);
  return value && { label: "Work done", value, detail };
};

/** `parties` has no client notes, and the proof score is never part of a report. */
const buildReportContent = ({ job, photos, signOff, parties, logoFile }) => {
  const { instant: statusInstant, hasTime } = getStatusTime(job, flattenPhotos(photos));
  const formatInstant = (instant) => formatShortDateTime(instant, statusInstant);
  const statusText = hasTime
    ? formatInstant(statusInstant)
    : formatShortDate(statusInstant, statusInstant);
  const buildPhoto = ({ sharedFile, width, height, role, takenAt, caption }) => ({
    file: sharedFile,
    width,
    height,
    role,
    label: role === "extra" ? "" : PHOTO_ROLE_LABELS[role],
    time: formatInstant(takenAt),
    caption,
    placeholder: "Photo unavailable",
  });
  const isComplete = ({ before, after }) => before && after;
  const pairs = photos.pairs.filter(isComplete);
  const singlePhotos = flattenPhotos({
    pairs: photos.pairs.filter((pair) => !isComplete(pair)),
    extras: photos.extras,
  });

  return {
    name: `Job report ${toLocalDate(statusInstant)} ${parties.client.name}`,
    title: "Job report",
    subtitle: formatLongDate(statusInstant),
    stamp: job.status === "cancelled" ? { label: "Cancelled", tone: "danger" } : null,
    business: parties.business,
    logoFile,
    facts: [
      buildClientFact("Prepared for", {
        name: parties.client.name,
        address: job.address ?? parties.client.address,
      }),
      {
        label: "Job",
        value: job.title,
        detail: `${STATUS_PREFIXES[job.status]} ${statusText}`,
        widthRatio: 1.4,
      },
      buildWorkFact(job),
    ].filter(Boolean),
    sections: [
      { type: "checklist", heading: "Checklist", items: job.checklistItems },
      { type: "text", heading: "Notes", text: job.notes },
      {
        type: "pairs",
        heading: "Before and after",
        pairs: pairs.map(({ before, after }) => [before, after].map(buildPhoto)),
      },
      {
        type: "gallery",
        heading: pairs.length > 0 ? "More photos" : "Photos",
        photos: singlePhotos.map(buildPhoto),
      },
      // A reopened job keeps its sign-off, which no longer describes the work.
      signOff && job.status === "completed" && buildSignatureSection("Client sign-off", signOff),
    ].filter(Boolean),
  };
};

export default buildReportContent;
