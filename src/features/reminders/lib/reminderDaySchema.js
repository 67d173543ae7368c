import { z } from "zod";
import { createDecimalSchema } from "../../../helpers/validation.js";
import { MAX_REMINDER_DAY } from "../constants.js";

export const reminderDaySchema = z.object({
  day: createDecimalSchema({
    minValue: 1,
    maxValue: MAX_REMINDER_DAY,
    maxDecimals: 0,
    requiredMessage: "Enter a number of days.",
  }),
});
