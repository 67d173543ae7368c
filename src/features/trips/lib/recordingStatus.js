import { MS_PER_HOUR, MS_PER_MINUTE } from "../../../helpers/dates.js";

// The first fixes, and those under a bridge, are briefly inaccurate.
const WEAK_SIGNAL_DELAY_MS = 10_000;
const SIGNAL_TIMEOUT_MS = MS_PER_MINUTE;
// Over a longer time without a usable fix, a straight line can miss much of the distance.
const MAX_FIX_INTERVAL_MS = 2 * MS_PER_MINUTE;
const MAX_RESUME_DELAY_MS = 4 * MS_PER_HOUR;

/** `access` is a result of `location.getAccess`. */
export const isAccessBlocked = (access) => access === "denied" || access === "disabled";

export const isRecordingResumable = (recording, now) =>
  recording.isActive ||
  now - (recording.stoppedAt ?? getLastActivityAt(recording)) <= MAX_RESUME_DELAY_MS;

/** When the recording last began to measure: at Start, or at Keep recording. */
export const getSegmentStartAt = ({ resumedAt, startedAt }) => resumedAt ?? startedAt;

export const getLastActivityAt = (recording) => recording.lastFixAt ?? getSegmentStartAt(recording);

/** The recording's `gapStartAt`, if no usable fix arrived between `lastUsableFixAt` and `instant`. */
export const findGapStart = (recording, lastUsableFixAt, instant) => {
  const measuredAt = lastUsableFixAt ?? getSegmentStartAt(recording);
  return recording.gapStartAt ?? (instant - measuredAt > MAX_FIX_INTERVAL_MS ? measuredAt : null);
};

/** Returns a key of RECORDING_STATUS_CONFIG. */
export const getRecordingStatus = (recording, access, now) => {
  const { isActive, stoppedAt, lastUsableFixAt } = recording;
  if (stoppedAt !== null) return "stopped";
  if (!isActive) return recording.isResumable ? "interrupted" : "expired";
  if (isAccessBlocked(access) || access === "approximate") return access;
  const lastActivityAt = getLastActivityAt(recording);
  const isLost = now - lastActivityAt > SIGNAL_TIMEOUT_MS;
  const isInaccurate =
    lastActivityAt - (lastUsableFixAt ?? getSegmentStartAt(recording)) > WEAK_SIGNAL_DELAY_MS;
  if (isLost || isInaccurate) return "weak";
  return lastUsableFixAt === null ? "searching" : "recording";
};
