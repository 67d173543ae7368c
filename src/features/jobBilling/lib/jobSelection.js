import { groupBy } from "../../../helpers/arrays.js";
import { formatMonth } from "../../../helpers/dates.js";

// The selection of jobs to bill together is held as `clearedIds`, the jobs that are left out.

/** Returns `[[monthLabel, jobs]]` in the order of `jobs`. */
export const groupJobsByMonth = (jobs) => groupBy(jobs, ({ startAt }) => formatMonth(startAt));

// A group is cleared when all of it is selected, and selected otherwise.
export const toggleJobIds = (clearedIds, jobIds) =>
  jobIds.some((jobId) => clearedIds.includes(jobId))
    ? clearedIds.filter((jobId) => !jobIds.includes(jobId))
    : [...clearedIds, ...jobIds];
