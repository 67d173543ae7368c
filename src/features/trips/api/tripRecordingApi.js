import { requireJob } from "../../jobs/api/jobRows.js";
import { roundMiles } from "../lib/miles.js";
import { INITIAL_ODOMETER } from "../lib/odometer.js";
import { findGapStart, isAccessBlocked, isRecordingResumable } from "../lib/recordingStatus.js";
import { simplifyRoutePolyline } from "../lib/routeGeometry.js";
import {
  activateSession,
  buildResumedColumns,
  deactivateSession,
  decodeRecording,
  deleteRecordingRow,
  requireRecordingRow,
} from "./recordingRows.js";
import { getRecordingSession, readRecordingRow } from "./recordingSession.js";
import tripApi from "./tripApi.js";
import { insertTrip, parseTripInput, readDistanceUnit } from "./tripRows.js";

/** Whether `recording` is still the drive to `jobId`, which is null for any job. */
const isDriveToJob = (recording, jobId) =>
  recording.isResumable && (!jobId || !recording.jobId || recording.jobId === jobId);

const insertRecording = (services, jobId) =>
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
  });

const setRecordingJob = ({ database }, jobId) =>
  database.runTransaction((transaction) => transaction.updateRow("tripRecording", 1, { jobId }));

const tripRecordingApi = {
  /** The trip between Start and Save, or null. */
  getRecording: async (services) => {
    const row = await readRecordingRow(services.database);
    if (!row) return null;
    const recording = { ...decodeRecording(row), isActive: getRecordingSession(services).isActive };
    return { ...recording, isResumable: isRecordingResumable(recording, services.clock.getNow()) };
  },

  /** Whether Directions to the job offers to record the drive. */
  getIsStartOffered: async (services, jobId) => {
    const recording = await tripRecordingApi.getRecording(services);
    if (recording?.isActive && isDriveToJob(recording, jobId)) return false;
    if (isAccessBlocked(await services.location.getAccess())) return false;
    return services.database.getValue(
      `SELECT isMissingTripCheckEnabled AND status IN ('scheduled', 'in_progress') AS isOffered
       FROM businessProfile, jobs WHERE jobs.id = ?`,
      [jobId],
    );
  },

  /**
   * Resolves to false when location is denied or off. A recording of the same drive goes on, and
   * any other is stopped: the new one can start once that is saved or discarded.
   */
  startRecording: async (services, { jobId = null } = {}) => {
    const recording = await tripRecordingApi.getRecording(services);
    if (!recording) return insertRecording(services, jobId);
    if (!isDriveToJob(recording, jobId)) await tripRecordingApi.stopRecording(services);
    else if (jobId && recording.stoppedAt === null) await setRecordingJob(services, jobId);
    return true;
  },

  /** Continues a stopped or interrupted recording. Resolves to false when location is denied or off. */
  resumeRecording: (services) =>
    getRecordingSession(services).runExclusive((session) =>
      activateSession(services, session, async (transaction) => {
        const row = await requireRecordingRow(transaction);
        const context = { unit: await readDistanceUnit(transaction), now: services.clock.getNow() };
        const changes =
          row.stoppedAt === null ? { lastFixAt: context.now } : buildResumedColumns(row, context);
        await transaction.updateRow("tripRecording", 1, changes);
      }),
    ),

  /** The recording stays until it is saved or discarded. */
  stopRecording: (services) =>
    deactivateSession(services, async (transaction, stoppedAt, row) => {
      const { lastUsableFixAt } = decodeRecording(row);
      const gapStartAt = findGapStart(
        row,
        lastUsableFixAt,
        row.stoppedAt ?? services.clock.getNow(),
      );
      await transaction.updateRow("tripRecording", 1, { stoppedAt, gapStartAt });
    }),

  /** Keeps the unvalidated fields of the Finish trip form. A number in `miles` is the measured one. */
  saveDraft: ({ database }, { jobId, miles, ...fields }) => {
    const draftJson = JSON.stringify(typeof miles === "number" ? fields : { ...fields, miles });
    return database.runTransaction(
      (transaction) =>
        transaction.run(
          "UPDATE tripRecording SET jobId = ?, draftJson = ? WHERE stoppedAt IS NOT NULL",
          [jobId, draftJson],
        ),
      { isSilent: true },
    );
  },

  /**
   * Stops the recording on arrival at the job. Resolves to the saved trip's id, or to null when the
   * user must review it: it belongs to another job, or its distance is incomplete.
   */
  finishRecordingAtJob: async (services, jobId) => {
    await tripRecordingApi.stopRecording(services);
    const recording = await tripRecordingApi.getRecording(services);
    if (!isDriveToJob(recording, jobId)) return null;
    await setRecordingJob(services, jobId);
    const miles = roundMiles(recording.miles, await readDistanceUnit(services.database));
    if (miles === 0 || recording.gapStartAt !== null) return null;
    const defaults = await tripApi.getTripDefaults(services, {
      startedAt: recording.startedAt,
      jobId,
    });
    return tripRecordingApi.saveRecording(services, { ...defaults, miles });
  },

  /** Turns the recording into a trip with the fields of `input`. Resolves to the trip's id. */
  saveRecording: (services, input) =>
    deactivateSession(services, async (transaction, endedAt, row) => {
      await deleteRecordingRow(transaction);
      return insertTrip(services, transaction, {
        ...(await parseTripInput(transaction, input)),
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
