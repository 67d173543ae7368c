import { getDayBounds } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import { toSingleLine } from "../../../helpers/text.js";
import jobApi from "../../jobs/api/jobApi.js";
import { JOB_ADDRESS_SQL } from "../../jobs/api/jobLocation.js";
import { requireJob } from "../../jobs/api/jobRows.js";
import createMonthlyQueries from "../../monthlyList/api/createMonthlyQueries.js";
import { buildJobTripValues, buildTripSuggestions } from "../lib/tripDefaults.js";
import { insertTrip, parseTripInput } from "./tripRows.js";
import { TOTAL_MILES_SQL, VALUED_TRIPS_SQL } from "./tripValueSql.js";

const monthlyQueries = createMonthlyQueries({
  table: "trips",
  sourceSql: VALUED_TRIPS_SQL,
  columnsSql: "id, jobId, date, miles, valueCents, source, origin, destination, purpose",
  totalsSql: `count(*) AS tripCount, count(*) - count(valueCents) AS unratedCount,
    max(date) FILTER (WHERE valueCents IS NULL) AS unratedDate,
    ${TOTAL_MILES_SQL} AS miles, coalesce(sum(valueCents), 0) AS valueCents`,
});

const readBusinessAddress = async (database) =>
  toSingleLine(await database.getValue("SELECT address FROM businessProfile"));

const tripApi = {
  listTrips: monthlyQueries.listRows,
  listJobTrips: monthlyQueries.listJobRows,
  getYearSummary: monthlyQueries.getYearSummary,

  getTrip: ({ database }, id) =>
    database.getFirst(`SELECT * FROM ${VALUED_TRIPS_SQL} WHERE id = ?`, [id]),

  /** The likely fields of a new trip. It starts where the day's last one ended, or at the business. */
  getTripDefaults: async ({ database }, { date, jobId }) => {
    const lastTrip = await database.getFirst(
      "SELECT destination FROM trips WHERE date = ? ORDER BY createdAt DESC LIMIT 1",
      [date],
    );
    const origin = lastTrip ? lastTrip.destination : await readBusinessAddress(database);
    const job = await database.getFirst(
      `SELECT title, ${JOB_ADDRESS_SQL} AS address, name AS clientName
       FROM jobs JOIN clients ON clients.id = clientId WHERE jobs.id = ?`,
      [jobId],
    );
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
