import { formatTime } from "../../../helpers/dates.js";
import { formatJobTimeRange } from "./jobText.js";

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
