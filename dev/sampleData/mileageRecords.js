import { addDays, toLocalDate } from "../../src/helpers/dates.js";

const FORGOTTEN_DAYS_AGO = [2, 7, 9, 14, 21];

/** Changes the generated rows so that some days have jobs and no trips. */
const applyMileageSamples = async ({ clock }, transaction) => {
  const today = toLocalDate(clock.getNow());
  await transaction.run("DELETE FROM trips WHERE date IN (SELECT value FROM json_each(?))", [
    JSON.stringify(FORGOTTEN_DAYS_AGO.map((daysAgo) => addDays(today, -daysAgo))),
  ]);
};

export default applyMileageSamples;
