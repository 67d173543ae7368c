import dayjs from "dayjs";
import { toLocalDate } from "../../../helpers/dates.js";
import { buildFileName } from "../../../helpers/text.js";
import { PHOTO_ROLE_LABELS } from "../../photos/constants.js";

/** The whole months before the current one whose photos always stay on the phone. */
export const RECENT_MONTH_COUNT = 3;
// Outside the job's directory, which the user may pass on: an original shows what a blur hides.
const ORIGINALS_DIRECTORY = "Originals without markup";

/** The instants `[start, end]` of a "YYYY-MM" month. The end is the next month's start. */
export const getMonthBounds = (monthKey) =>
  [0, 1].map((monthCount) => dayjs(`${monthKey}-01`).add(monthCount, "month").valueOf());

export const isArchivableMonth = (monthKey, now) =>
  monthKey < dayjs(now).subtract(RECENT_MONTH_COUNT, "month").format("YYYY-MM");

const formatOrdinal = (index) => String(index + 1).padStart(2, "0");

export const listMonthKeys = (year) =>
  [...Array(12).keys()].map((index) => `${year}-${formatOrdinal(index)}`);

/** Returns `[{ photoId, fileName, entryName }]`, with a numbered directory for each job. */
export const buildArchiveEntries = (photos) => {
  const jobs = new Map();
  return photos.flatMap((photo) => {
    if (!jobs.has(photo.jobId)) {
      const stem = `${formatOrdinal(jobs.size)} ${toLocalDate(photo.startAt)} ${photo.clientName} - ${photo.title}`;
      jobs.set(photo.jobId, { directory: buildFileName(stem, "").slice(0, -1), photoCount: 0 });
    }
    const job = jobs.get(photo.jobId);
    const stem = `${formatOrdinal(job.photoCount++)} ${PHOTO_ROLE_LABELS[photo.role]} ${photo.caption ?? ""}`;
    const entryName = `${job.directory}/${buildFileName(stem, "jpg")}`;
    const { id: photoId, originalFile, markedFile } = photo;
    if (!markedFile) return [{ photoId, fileName: originalFile, entryName }];
    return [
      { photoId, fileName: markedFile, entryName },
      { photoId, fileName: originalFile, entryName: `${ORIGINALS_DIRECTORY}/${entryName}` },
    ];
  });
};
