// A schedule entry is a job's list row, or a pending occurrence, which has no `jobId`.

/** The entries of `jobs` and pending `occurrences`, in start order. */
export const mergeEntries = (jobs, occurrences) =>
  [...jobs.map((job) => ({ ...job, jobId: job.id })), ...occurrences].sort(
    (first, second) => first.startAt - second.startAt,
  );

/** The target of bookingApi that names `entry`. */
export const getEntryTarget = ({ jobId, stayId, recurrenceId, occurrenceDate }) => {
  if (jobId) return { jobId };
  return stayId ? { stayId } : { recurrenceId, occurrenceDate };
};

/** The `id` of the entry that `target` names. */
export const getEntryKey = ({ jobId, stayId, recurrenceId, occurrenceDate }) =>
  jobId ?? stayId ?? `${recurrenceId}/${occurrenceDate}`;

/** True for an entry that can be moved or skipped. */
export const isUpcomingEntry = ({ status }) => ["scheduled", "planned", "blocked"].includes(status);
