import { toLocalDate } from "../../../helpers/dates.js";
import { parseInput } from "../../../helpers/validation.js";
import { updateProfileRow } from "../../profile/api/profileRows.js";
import { readDistanceUnit } from "../../trips/api/tripRows.js";
import { createVehicleSchema } from "../lib/vehicleSchema.js";

/**
 * `{ inServiceDate, startMiles, endMiles, commutingMiles }` of `year`; each can be null. A missing
 * reading is the adjacent year's, because both are taken on the same night.
 */
export const readVehicleYear = (executor, year) =>
  executor.getFirst(
    `SELECT vehicleInServiceDate AS inServiceDate, own.commutingMiles,
       coalesce(own.startMiles, previous.endMiles) AS startMiles,
       coalesce(own.endMiles, following.startMiles) AS endMiles
     FROM businessProfile
       LEFT JOIN odometerReadings AS previous ON previous.year = ?
       LEFT JOIN odometerReadings AS own ON own.year = ?
       LEFT JOIN odometerReadings AS following ON following.year = ?`,
    [year - 1, year, year + 1],
  );

const vehicleApi = {
  saveVehicleYear: ({ clock, database }, year, input) =>
    database.runTransaction(async (transaction) => {
      const unit = await readDistanceUnit(transaction);
      const schema = createVehicleSchema(unit, toLocalDate(clock.getNow()));
      const { inServiceDate, ...readings } = parseInput(schema, input);
      await updateProfileRow(transaction, { vehicleInServiceDate: inServiceDate });
      await transaction.run("DELETE FROM odometerReadings WHERE year = ?", [year]);
      // An inherited reading is not stored, so it follows a correction in the adjacent year.
      const inheritedReadings = await readVehicleYear(transaction, year);
      const ownReadings = Object.entries(readings).filter(
        ([name, miles]) => miles !== inheritedReadings[name],
      );
      await transaction.insertRow("odometerReadings", { year, ...Object.fromEntries(ownReadings) });
    }),
};

export default vehicleApi;
