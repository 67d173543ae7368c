import { z } from "zod";
import { addDays, getYearRange, toLocalDate } from "../../../helpers/dates.js";
import { parseInput } from "../../../helpers/validation.js";
import { updateProfileRow } from "../../profile/api/profileRows.js";
import { getWorkBounds } from "./incompleteDays.js";
import insertLegTrips from "./insertLegTrips.js";
import { readMissingLegs } from "./legQueries.js";

const RECENT_DAY_COUNT = 365;
const MAX_SKIPPED_JOB_COUNT = 30;

const settingsSchema = z
  .object({ isMissingTripCheckEnabled: z.boolean(), commutePolicy: z.enum(["include", "exclude"]) })
  .partial();

const getDateRange = ({ clock }, year) => {
  const today = toLocalDate(clock.getNow());
  return year ? getYearRange(year) : [addDays(today, -RECENT_DAY_COUNT), today];
};

const updateJobs = ({ database }, jobIds, values) =>
  database.runTransaction(async (transaction) => {
    for (const id of jobIds) await transaction.updateRow("jobs", id, values);
  });

/** Without a `year`, a list covers the last 365 days. */
const missingTripApi = {
  listLegs: (services, year) =>
    readMissingLegs(
      services.database,
      getDateRange(services, year),
      toLocalDate(services.clock.getNow()),
    ),

  logLegs: (services, legs) =>
    services.database.runTransaction((transaction) => insertLegTrips(services, transaction, legs)),

  /** The latest jobs whose drive there or back is marked "I didn't drive". */
  listSkippedJobs: (services, year) =>
    services.database.getAll(
      `SELECT id, title, startAt, isTripSkipped,
         (SELECT name FROM clients WHERE clients.id = clientId) AS clientName
       FROM jobs WHERE (isTripSkipped OR isReturnTripSkipped) AND startAt BETWEEN ? AND ?
       ORDER BY startAt DESC LIMIT +?`,
      [...getWorkBounds(getDateRange(services, year)), MAX_SKIPPED_JOB_COUNT],
    ),

  /** A skipped job is not in its day's route. False also undoes skipReturnTrip. */
  setTripSkipped: (services, jobIds, isTripSkipped) =>
    updateJobs(services, jobIds, { isTripSkipped, isReturnTripSkipped: false }),

  /** Removes only the drive back from `jobIds`. */
  skipReturnTrip: (services, jobIds) => updateJobs(services, jobIds, { isReturnTripSkipped: true }),

  /** `commutePolicy` "exclude" leaves out each day's first and last legs. */
  updateSettings: ({ database }, input) =>
    database.runTransaction((transaction) =>
      updateProfileRow(transaction, parseInput(settingsSchema, input)),
    ),
};

export default missingTripApi;
