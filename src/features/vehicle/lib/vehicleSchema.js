import { z } from "zod";
import { dateSchema } from "../../../helpers/validation.js";
import { createDistanceSchema } from "../../trips/lib/miles.js";

const MAX_ODOMETER_MILES = 2_000_000;

export const createVehicleSchema = (unit, today) => {
  const distanceSchema = createDistanceSchema(unit, {
    maxMiles: MAX_ODOMETER_MILES,
    emptyValue: null,
  });
  return z
    .object({
      inServiceDate: dateSchema
        .refine((date) => date <= today, "Pick today or an earlier day.")
        .nullish(),
      startMiles: distanceSchema,
      endMiles: distanceSchema,
      commutingMiles: distanceSchema,
    })
    .refine(({ startMiles, endMiles }) => endMiles === null || endMiles >= (startMiles ?? 0), {
      path: ["endMiles"],
      error: "This is lower than the reading at the start.",
    });
};
