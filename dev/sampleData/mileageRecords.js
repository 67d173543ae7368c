import { updateExpenseRecurrence } from "../../src/features/expenses/api/expenseRecurrenceRows.js";
import { insertExpense } from "../../src/features/expenses/api/expenseRows.js";
import { replaceReceiptRows } from "../../src/features/expenses/api/receiptFiles.js";
import { updateProfileRow } from "../../src/features/profile/api/profileRows.js";
import { RETURN_PURPOSE } from "../../src/features/trips/constants.js";
import { addDays, getYear, toLocalDate } from "../../src/helpers/dates.js";
import { RECEIPT_EXPENSE } from "./images/artwork.js";
import { RECEIPT_FILE } from "./images/sampleMedia.js";

const UNLOGGED_DAYS_AGO = [2, 7, 9, 14, 21];
const FIRST_ODOMETER_MILES = 38_400;
const PERSONAL_MILES_PER_YEAR = 2_150;

const insertOdometerReadings = async (transaction, currentYear) => {
  const years = await transaction.getAll(
    `SELECT CAST(substr(date, 1, 4) AS INTEGER) AS year, round(sum(miles)) AS miles FROM trips
     GROUP BY year ORDER BY year`,
  );
  let startMiles = FIRST_ODOMETER_MILES;
  // A year ends where the next one starts, so last year's end is still to be entered.
  for (const { year, miles } of years.filter((row) => row.year < currentYear)) {
    await transaction.insertRow("odometerReadings", { year, startMiles, commutingMiles: 0 });
    startMiles += miles + PERSONAL_MILES_PER_YEAR;
  }
};

const insertReturnTrips = (transaction, today) =>
  transaction.run(
    `INSERT INTO trips (id, jobId, date, miles, source, createdAt, origin, destination, purpose)
     SELECT trips.id || '-return', jobId, date, miles, 'manual', max(startAt) + 1, destination, origin, ?
     FROM trips JOIN jobs ON jobs.id = jobId WHERE date < ? GROUP BY date`,
    [RETURN_PURPOSE, today],
  );

/** Adds drives back, unlogged days, the vehicle, a set-aside, a monthly expense and a two-page receipt. */
const applyMileageSamples = async (services, transaction) => {
  const today = toLocalDate(services.clock.getNow());
  const firstDate = await transaction.getValue("SELECT min(date) FROM trips");
  await insertReturnTrips(transaction, today);
  await transaction.run("DELETE FROM trips WHERE date IN (SELECT value FROM json_each(?))", [
    JSON.stringify(UNLOGGED_DAYS_AGO.map((daysAgo) => addDays(today, -daysAgo))),
  ]);
  await insertOdometerReadings(transaction, getYear(today));
  await updateProfileRow(transaction, { vehicleInServiceDate: firstDate, setAsidePct: 25 });

  const rent = {
    date: firstDate,
    category: "equipmentRent",
    vendor: "Fairview Trailers",
    amountCents: 4_500,
  };
  const id = await insertExpense(services, transaction, rent);
  await updateExpenseRecurrence(services, transaction, {
    ...rent,
    id,
    isMonthly: true,
    shouldBackfill: true,
  });
  const expenseId = await insertExpense(services, transaction, {
    ...RECEIPT_EXPENSE,
    date: addDays(today, -3),
  });
  await replaceReceiptRows(transaction, expenseId, [RECEIPT_FILE, RECEIPT_FILE]);
};

export default applyMileageSamples;
