import {
  formatLongDate,
  formatShortDate,
  formatShortDateTime,
  toLocalDate,
} from "../../../../helpers/dates.js";
import { formatCount } from "../../../../helpers/text.js";
import { formatJobTitle } from "../../../jobs/lib/jobText.js";
import { flattenPhotos } from "../../../photos/lib/groupPhotos.js";
import { buildReportSections } from "./buildReportSections.js";
import { buildClientFact } from "./formatting.js";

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
const buildReportContent = ({ parties, logoFile, ...proof }) => {
  const { job, photos } = proof;
  const { instant: statusInstant, hasTime } = getStatusTime(job, flattenPhotos(photos));
  const statusText = (hasTime ? formatShortDateTime : formatShortDate)(
    statusInstant,
    statusInstant,
  );

  return {
    name: `Job report ${toLocalDate(statusInstant)} ${parties.client.name} ${job.propertyName ?? ""}`.trim(),
    title: "Job report",
    subtitle: formatLongDate(statusInstant),
    stamp: job.status === "cancelled" ? { label: "Cancelled", tone: "danger" } : null,
    business: parties.business,
    logoFile,
    facts: [
      buildClientFact("Prepared for", {
        name: parties.client.name,
        address: job.address,
      }),
      {
        label: "Job",
        value: formatJobTitle(job),
        detail: `${STATUS_PREFIXES[job.status]} ${statusText}`,
        widthRatio: 1.4,
      },
      buildWorkFact(job),
    ].filter(Boolean),
    sections: buildReportSections(proof, statusInstant),
  };
};

export default buildReportContent;
