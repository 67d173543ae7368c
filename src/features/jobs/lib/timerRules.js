import { MS_PER_HOUR, MS_PER_MINUTE } from "../../../helpers/dates.js";

const MAX_OVERRUN_MS = 4 * MS_PER_HOUR;
// A booking of several days is not worked through its nights.
const MAX_EXPECTED_DURATION_MS = 10 * MS_PER_HOUR;

/** When a time entry of `job` would end if the work took as long as it was booked for. */
export const getExpectedEnd = ({ startedAt }, job) => {
  const isResumedInBooking = startedAt > job.startedAt && startedAt < job.endAt;
  return Math.min(
    startedAt + Math.min(job.endAt - job.startAt, MAX_EXPECTED_DURATION_MS),
    isResumedInBooking ? job.endAt : Infinity,
  );
};

/** True when a timer that still runs at `instant` was probably forgotten. */
export const isTimerOverrun = (entry, job, instant) =>
  instant > getExpectedEnd(entry, job) + MAX_OVERRUN_MS;

/** The whole minutes between the clock times that an ended entry shows. */
export const getEntryMinutes = ({ startedAt, endedAt }) =>
  Math.floor(endedAt / MS_PER_MINUTE) - Math.floor(startedAt / MS_PER_MINUTE);
