import { MS_PER_MINUTE } from "../../../helpers/dates.js";

// One inaccurate fix under a bridge is not worth a warning.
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
  if (now - (lastFixAt ?? startedAt) > SIGNAL_TIMEOUT_MS) return "weak";
  if (lastFixAt === null) return "searching";
  const isWeak = lastUsableFixAt === null || lastFixAt - lastUsableFixAt > WEAK_SIGNAL_DELAY_MS;
  return isWeak ? "weak" : "recording";
};
