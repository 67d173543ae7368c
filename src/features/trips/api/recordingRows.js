import { requireRecord } from "../../../helpers/errors.js";
import { RECORDING_NOTIFICATION } from "../constants.js";
import {
  createOdometer,
  getOdometerMiles,
  listPendingFixes,
  METERS_PER_MILE,
} from "../lib/odometer.js";
import { getLastActivityAt, isAccessBlocked } from "../lib/recordingStatus.js";
import { extendRoutePolyline } from "../lib/routeGeometry.js";
import { getTripSchema } from "../lib/tripSchema.js";
import { getRecordingSession, readRecordingRow } from "./recordingSession.js";

export const requireRecordingRow = async (executor) =>
  requireRecord(await readRecordingRow(executor), "recording", 1);

/** Starts location updates and commits `writeRow`, or does neither. Resolves to whether it did. */
export const activateSession = async ({ database, location }, session, writeRow) => {
  if (isAccessBlocked(await location.requestAccess())) return false;
  await location.startUpdates(RECORDING_NOTIFICATION);
  session.isActive = true;
  try {
    await database.runTransaction(writeRow);
    return true;
  } catch (error) {
    await session.stopUpdates();
    throw error;
  }
};

/** Commits `writeRow(transaction, endedAt, row)`, then stops location updates. */
export const deactivateSession = (services, writeRow) =>
  getRecordingSession(services).runExclusive(async (session) => {
    const result = await services.database.runTransaction(async (transaction) => {
      const row = await requireRecordingRow(transaction);
      const lastActiveAt = session.isActive ? services.clock.getNow() : getLastActivityAt(row);
      return writeRow(transaction, row.stoppedAt ?? lastActiveAt, row);
    });
    await session.stopUpdates();
    return result;
  });

export const decodeRecording = ({ id, odometerJson, draftJson, ...row }) => {
  const odometer = JSON.parse(odometerJson);
  return {
    ...row,
    draft: JSON.parse(draftJson),
    miles: getOdometerMiles(odometer),
    lastUsableFixAt: odometer.lastFix?.timestampMs ?? null,
    routePolyline: extendRoutePolyline(row.routePolyline, listPendingFixes(odometer)),
  };
};

export const deleteRecordingRow = (transaction) => transaction.run("DELETE FROM tripRecording");

// The distance covered while stopped is not counted, and a corrected distance is the new start.
export const buildResumedColumns = (row, { unit, now }) => {
  const { miles, routePolyline, draft } = decodeRecording(row);
  const { miles: distanceText, ...otherFields } = draft;
  const startMiles = getTripSchema(unit).shape.miles.safeParse(distanceText).data ?? miles;
  return {
    stoppedAt: null,
    resumedAt: now,
    lastFixAt: null,
    odometerJson: JSON.stringify(createOdometer(startMiles * METERS_PER_MILE)),
    draftJson: JSON.stringify(otherFields),
    routePolyline,
  };
};
