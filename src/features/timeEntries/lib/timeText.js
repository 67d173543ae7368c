import { formatTime, MS_PER_HOUR } from "../../../helpers/dates.js";
import { formatJobTimeRange } from "../../jobs/lib/jobText.js";

/** "9:00 – 11:20 AM", or "Since 9:00 AM" for a running entry. */
export const formatEntryRange = ({ startedAt, endedAt }) =>
  endedAt === null
    ? `Since ${formatTime(startedAt)}`
    : formatJobTimeRange({ startAt: startedAt, endAt: endedAt });

/** "1:24:10" */
export const formatStopwatch = (durationMs) =>
  `${Math.floor(durationMs / MS_PER_HOUR)}:${new Date(durationMs).toISOString().slice(14, 19)}`;
