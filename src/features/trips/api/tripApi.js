import { getDayBounds, toLocalDate } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import { toSingleLine } from "../../../helpers/text.js";
import jobApi from "../../jobs/api/jobApi.js";
import { JOB_ADDRESS_SQL } from "../../jobs/api/jobLocation.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import createMonthlyQueries from "../../monthlyList/api/createMonthlyQueries.js";
import { buildJobTripValues, buildTripSuggestions } from "../lib/tripDefaults.js";
import { insertTrip, parseTripInput } from "./tripRows.js";
import { RANGE_TRIPS_SQL, TOTAL_MILES_SQL, VALUED_TRIPS_SQL } from "./tripValueSql.js";

const monthlyQueries = createMonthlyQueries({
  table: "trips",
  sourceSql: VALUED_TRIPS_SQL,
  totalsSourceSql: RANGE_TRIPS_SQL,
  columnsSql: "id, jobId, date, miles, valueCents, source, origin, destination, purpose",
  totalsSql: `count(*) AS tripCount, total(isUnrated) AS unratedCount,
    max(date) FILTER (WHERE isUnrated) AS unratedDate,
    ${TOTAL_MILES_SQL} AS miles, coalesce(sum(valueCents), 0) AS valueCents`,
});

const readBusinessAddress = async (database) =>
  toSingleLine(await database.getValue("SELECT address FROM businessProfile"));

const SELECT_JOBS_SQL = `SELECT title, ${JOB_ADDRESS_SQL} AS address, name AS clientName
  FROM jobs CROSS JOIN clients ON clients.id = clientId`;

/**
 * Where the day's last trip ended, or the business. A recording starts at a job that was completed
 * since then, although the drive to that job was not logged.
 */
const readDefaultOrigin = async (database, date, startedAt) => {
  const lastTrip = await database.getFirst(
    "SELECT destination, createdAt FROM trips WHERE date = ? ORDER BY createdAt DESC LIMIT 1",
    [date],
  );
  const lastJob = await database.getFirst(
    `${SELECT_JOBS_SQL} WHERE startAt >= ? AND startAt < ? AND completedAt BETWEEN ? AND ?
     ORDER BY completedAt DESC LIMIT 1`,
    [...getDayBounds(date), lastTrip?.createdAt ?? 0, startedAt],
  );
  if (lastJob) return buildJobTripValues(lastJob).destination;
  return lastTrip ? toSingleLine(lastTrip.destination) : readBusinessAddress(database);
};

const tripApi = {
  listTrips: monthlyQueries.listRows,
  listJobTrips: monthlyQueries.listJobRows,
  getYearSummary: monthlyQueries.getYearSummary,

  getTrip: ({ database }, id) =>
    database.getFirst(`SELECT * FROM ${VALUED_TRIPS_SQL} WHERE id = ?`, [id]),

  /** The likely fields of a new trip on `date`, or of a recording from `startedAt`. */
  getTripDefaults: async ({ database }, { startedAt, date = toLocalDate(startedAt), jobId }) => {
    const origin = await readDefaultOrigin(database, date, startedAt);
    const job = await database.getFirst(`${SELECT_JOBS_SQL} WHERE jobs.id = ?`, [jobId]);
    if (!job) return { date, origin };
    const { destination, purpose } = buildJobTripValues(job);
    // When the last trip ended at this job, the new one leaves it.
    return {
      date,
      origin,
      destination: destination === origin ? null : destination,
      purpose,
      jobId,
    };
  },

  /** Resolves to the result of buildTripSuggestions for `date`. */
  listSuggestions: async (services, date) =>
    buildTripSuggestions(
      await jobApi.listJobsBetween(services, ...getDayBounds(date)),
      await readBusinessAddress(services.database),
    ),

  createTrip: async (services, input) => {
    const values = await parseTripInput(services.database, input);
    return services.database.runTransaction((transaction) =>
      insertTrip(services, transaction, { ...values, source: "manual" }),
    );
  },

  updateTrip: async ({ database }, id, input) => {
    const values = await parseTripInput(database, input);
    await database.runTransaction(async (transaction) => {
      if (values.jobId) await requireJob(transaction, values.jobId);
      requireRecord(await transaction.updateRow("trips", id, values), "trip", id);
    });
  },

  deleteTrip: async ({ database }, id) => {
    await database.runTransaction((transaction) => transaction.deleteRow("trips", id));
  },
};

export default tripApi;
