import { SUPPLIES_PURPOSE } from "../constants.js";
import { DESTINATION_KEY_SQL } from "./knownDistances.js";

const RECENT_TRIP_COUNT = 300;
const MAX_SUPPLIER_COUNT = 6;

/** Resolves to the distinct destinations of recent trips for supplies, newest first. */
const listRecentSuppliers = async ({ database }) => {
  const trips = await database.getAll(
    `SELECT destination, max(date) AS lastDate
     FROM (SELECT destination, purpose, date FROM trips ORDER BY date DESC LIMIT +?)
     WHERE purpose = ? AND destination IS NOT NULL
     GROUP BY ${DESTINATION_KEY_SQL} ORDER BY lastDate DESC LIMIT +?`,
    [RECENT_TRIP_COUNT, SUPPLIES_PURPOSE, MAX_SUPPLIER_COUNT],
  );
  return trips.map(({ destination }) => destination);
};

export default listRecentSuppliers;
