import { z } from "zod";
import { MAX_TRIP_MILES } from "../../../helpers/limits.js";
import {
  addressSchema,
  createRequiredTextSchema,
  dateSchema,
  optionalIdSchema,
} from "../../../helpers/validation.js";
import { DISTANCE_UNITS } from "../constants.js";
import { createDistanceSchema } from "./miles.js";

const createTripSchema = (unit) =>
  z.object({
    miles: createDistanceSchema(unit, { minValue: 0.1, maxMiles: MAX_TRIP_MILES }),
    date: dateSchema,
    origin: addressSchema,
    destination: addressSchema,
    purpose: createRequiredTextSchema("Say what the trip was for."),
    jobId: optionalIdSchema,
  });

const SCHEMAS_BY_UNIT = new Map(
  Object.values(DISTANCE_UNITS).map((unit) => [unit, createTripSchema(unit)]),
);

export const getTripSchema = (unit) => SCHEMAS_BY_UNIT.get(unit);
