import { MS_PER_MINUTE } from "../../../helpers/dates.js";
import { advanceOdometer, getCommittedFix } from "../lib/odometer.js";
import { findGapStart, getLastActivityAt, getSegmentStartAt } from "../lib/recordingStatus.js";
import { extendRoutePolyline } from "../lib/routeGeometry.js";
import { getRecordingSession, readRecordingRow } from "./recordingSession.js";

// The system restarts the task with the process, even days later. After a longer gap the user
// decides whether it is still the same trip.
const MAX_RESTART_GAP_MS = 2 * MS_PER_MINUTE;

const applyFixes = (row, fixes) => {
  let odometer = JSON.parse(row.odometerJson);
  let { gapStartAt } = row;
  const routeFixes = [];
  // The first fix can be a cached one, from before the trip.
  for (const fix of fixes.filter(({ timestampMs }) => timestampMs >= getSegmentStartAt(row))) {
    const previousFix = getCommittedFix(odometer);
    gapStartAt ??= findGapStart(row, odometer.lastFix?.timestampMs, fix.timestampMs);
    odometer = advanceOdometer(odometer, fix);
    if (getCommittedFix(odometer) !== previousFix) routeFixes.push(getCommittedFix(odometer));
  }
  return {
    gapStartAt,
    odometerJson: JSON.stringify(odometer),
    routePolyline: extendRoutePolyline(row.routePolyline, routeFixes),
  };
};

const acceptsFixes = (row, session, now) =>
  row?.stoppedAt === null &&
  (session.isActive || now - getLastActivityAt(row) <= MAX_RESTART_GAP_MS);

/** Saves `fixes` to the recording, or stops location updates when nothing is being recorded. */
const recordFixes = (services, fixes) =>
  getRecordingSession(services).runExclusive(async (session) => {
    const now = services.clock.getNow();
    session.isActive = await services.database.runTransaction(
      async (transaction) => {
        const row = await readRecordingRow(transaction);
        if (!acceptsFixes(row, session, now)) return false;
        await transaction.updateRow("tripRecording", 1, {
          ...applyFixes(row, fixes),
          lastFixAt: now,
        });
        return true;
      },
      { isSilent: true },
    );
    if (session.isActive) session.progressEmitter.emit();
    else await session.stopUpdates();
  });

export default recordFixes;
