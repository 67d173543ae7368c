import { formatTime, MS_PER_DAY, MS_PER_HOUR } from "../../../helpers/dates.js";
import { formatJobTimeRange } from "./jobText.js";

const OVERNIGHT_END_MS = 6 * MS_PER_HOUR;

/** Until early morning, yesterday's job in progress is still running, and not forgotten. */
export const isRunningOvernight = ({ status, startedAt, endAt }, dayStart, now) =>
  status === "in_progress" &&
  endAt <= dayStart &&
  now < dayStart + OVERNIGHT_END_MS &&
  Math.max(startedAt, endAt) > dayStart - MS_PER_DAY;

/**
 * The job that Today's hero shows, as `{ job, caption }`, or null when none of `jobs` is open.
 * `jobs` is in start order. A missed job comes last, so it never hides one that is still ahead.
 */
export const findFeaturedJob = (jobs, now) => {
  const startedJob = jobs.findLast((job) => job.status === "in_progress");
  if (startedJob) {
    return { job: startedJob, caption: `In progress · ${formatJobTimeRange(startedJob)}` };
  }
  const scheduledJobs = jobs.filter((job) => job.status === "scheduled");
  const job = scheduledJobs.find(({ endAt }) => endAt > now) ?? scheduledJobs[0];
  if (!job) return null;
  return {
    job,
    caption: `${job.endAt > now ? "Up next" : "Not started"} · ${formatTime(job.startAt)}`,
  };
};
