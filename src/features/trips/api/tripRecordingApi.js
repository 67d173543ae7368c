import { requireRecord } from "../../../helpers/errors.js";
import { parseInput } from "../../../helpers/validation.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import { RECORDING_NOTIFICATION } from "../constants.js";
import { getOdometerMiles, INITIAL_ODOMETER, listPendingFixes } from "../lib/odometer.js";
import { isAccessBlocked } from "../lib/recordingStatus.js";
import { extendRoutePolyline, simplifyRoutePolyline } from "../lib/routeGeometry.js";
import { tripSchema } from "../lib/tripSchema.js";
import { getRecordingSession, readRecordingRow } from "./recordingSession.js";
import { insertTrip } from "./tripRows.js";

const requireRecordingRow = async (executor) =>
  requireRecord(await readRecordingRow(executor), "recording", 1);

/** Starts location updates and commits `writeRow`, or does neither. Resolves to whether it did. */
const activateSession = async ({ database, location }, session, writeRow) => {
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
const deactivateSession = (services, writeRow) =>
  getRecordingSession(services).runExclusive(async (session) => {
    const result = await services.database.runTransaction(async (transaction) => {
      const row = await requireRecordingRow(transaction);
      const lastActiveAt = session.isActive ? services.clock.getNow() : row.lastFixAt;
      return writeRow(transaction, row.stoppedAt ?? lastActiveAt ?? row.startedAt, row);
    });
    await session.stopUpdates();
    return result;
  });

const decodeRecording = ({ id, odometerJson, ...row }) => {
  const odometer = JSON.parse(odometerJson);
  return {
    ...row,
    miles: getOdometerMiles(odometer),
    lastUsableFixAt: odometer.lastFix?.timestampMs ?? null,
    routePolyline: extendRoutePolyline(row.routePolyline, listPendingFixes(odometer)),
  };
};

const deleteRecordingRow = (transaction) => transaction.run("DELETE FROM tripRecording");

const tripRecordingApi = {
  /** The trip between Start and Save, or null. */
  getRecording: async (services) => {
    const row = await readRecordingRow(services.database);
    return row && { ...decodeRecording(row), isActive: getRecordingSession(services).isActive };
  },

  /** Resolves to false when location is denied or off. An existing recording is left as it is. */
  startRecording: (services, { jobId = null } = {}) =>
    getRecordingSession(services).runExclusive(async (session) => {
      if (await readRecordingRow(services.database)) return true;
      return activateSession(services, session, async (transaction) => {
        if (jobId) await requireJob(transaction, jobId);
        await transaction.insertRow("tripRecording", {
          id: 1,
          jobId,
          startedAt: services.clock.getNow(),
          odometerJson: JSON.stringify(INITIAL_ODOMETER),
        });
      });
    }),

  /** Continues a stopped or interrupted recording. Resolves to false when location is denied or off. */
  resumeRecording: (services) =>
    getRecordingSession(services).runExclusive((session) =>
      activateSession(services, session, async (transaction) => {
        await requireRecordingRow(transaction);
        await transaction.updateRow("tripRecording", 1, { stoppedAt: null });
      }),
    ),

  /** The recording stays until it is saved or discarded. */
  stopRecording: (services) =>
    deactivateSession(services, async (transaction, stoppedAt) => {
      await transaction.updateRow("tripRecording", 1, { stoppedAt });
    }),

  /** Turns the recording into a trip with the fields of `input`. Resolves to the trip's id. */
  saveRecording: (services, input) =>
    deactivateSession(services, async (transaction, endedAt, row) => {
      await deleteRecordingRow(transaction);
      return insertTrip(services, transaction, {
        ...parseInput(tripSchema, input),
        source: "gps",
        startedAt: row.startedAt,
        endedAt,
        routePolyline: simplifyRoutePolyline(decodeRecording(row).routePolyline),
      });
    }),

  discardRecording: async (services) => {
    await deactivateSession(services, deleteRecordingRow);
  },
};

export default tripRecordingApi;
