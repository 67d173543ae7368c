import { z } from "zod";
import { createDecimalSchema } from "../../../helpers/validation.js";

export const setAsideSchema = z.object({
  setAsidePct: createDecimalSchema({
    maxValue: 100,
    maxDecimals: 2,
    emptyValue: null,
    unitPattern: /%\s*$/,
  }),
  isTaxReminderEnabled: z.boolean().default(false),
});
