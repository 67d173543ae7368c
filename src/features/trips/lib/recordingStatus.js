import { MS_PER_MINUTE } from "../../../helpers/dates.js";

// The first fixes, and those under a bridge, are briefly inaccurate.
const WEAK_SIGNAL_DELAY_MS = 10_000;
const SIGNAL_TIMEOUT_MS = MS_PER_MINUTE;

/** `access` is a result of `location.getAccess`. */
export const isAccessBlocked = (access) => access === "denied" || access === "disabled";

/** Returns a key of RECORDING_STATUS_CONFIG. */
export const getRecordingStatus = (recording, access, now) => {
  const { isActive, startedAt, stoppedAt, lastFixAt, lastUsableFixAt } = recording;
  if (stoppedAt !== null) return "stopped";
  if (!isActive) return "interrupted";
  if (isAccessBlocked(access) || access === "approximate") return access;
  const lastActivityAt = lastFixAt ?? startedAt;
  const isLost = now - lastActivityAt > SIGNAL_TIMEOUT_MS;
  const isInaccurate = lastActivityAt - (lastUsableFixAt ?? startedAt) > WEAK_SIGNAL_DELAY_MS;
  if (isLost || isInaccurate) return "weak";
  return lastUsableFixAt === null ? "searching" : "recording";
};
