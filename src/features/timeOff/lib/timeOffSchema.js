import { z } from "zod";
import { countDaysBetween } from "../../../helpers/dates.js";
import { boundedDateSchema } from "../../recurrence/lib/bookingSchema.js";

const MAX_DAY_COUNT = 366;

/** Both dates are included. */
export const timeOffSchema = z
  .object({ startDate: boundedDateSchema, endDate: boundedDateSchema })
  .refine(({ startDate, endDate }) => endDate >= startDate, {
    path: ["endDate"],
    message: "Pick a day on or after the first.",
  })
  .refine(({ startDate, endDate }) => countDaysBetween(startDate, endDate) < MAX_DAY_COUNT, {
    path: ["endDate"],
    message: `The limit is ${MAX_DAY_COUNT} days.`,
  });
