import dayjs from "dayjs";
import { toLocalDateTime } from "../../../helpers/dates.js";
import { MAX_JOB_DURATION_MS } from "../../jobs/constants.js";

const COLUMNS_SQL = "id, startAt, endAt, localStartTime, localEndTime";

/** After a change of time zone, returns each job that has not started to its date and clock time. */
const restoreLocalTimes = async ({ clock }, transaction) => {
  // The first term is the condition of the partial index openJobs.
  const jobs = await transaction.getAll(
    `SELECT ${COLUMNS_SQL} FROM jobs WHERE status IN ('scheduled', 'in_progress') AND +status = 'scheduled'
     UNION ALL
     SELECT ${COLUMNS_SQL} FROM jobs WHERE startAt > ? AND status = 'cancelled' AND startedAt IS NULL`,
    [clock.getNow() - MAX_JOB_DURATION_MS],
  );
  for (const job of jobs) {
    const { localStartTime, localEndTime } = job;
    const isAligned =
      toLocalDateTime(job.startAt) === localStartTime &&
      toLocalDateTime(job.endAt) === localEndTime;
    if (isAligned || localStartTime === null) continue;
    const startAt = dayjs(localStartTime).valueOf();
    // In the hour that daylight saving skips, the start can pass the end.
    const durationMs = Math.max(0, dayjs(localEndTime) - startAt) || job.endAt - job.startAt;
    const endAt = startAt + Math.min(durationMs, MAX_JOB_DURATION_MS);
    if (startAt !== job.startAt || endAt !== job.endAt) {
      await transaction.updateRow("jobs", job.id, { startAt, endAt });
    }
  }
};

export default restoreLocalTimes;
