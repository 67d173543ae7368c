import { z } from "zod";
import { minuteOfDaySchema } from "../../properties/lib/propertySchema.js";
import { boundedDateSchema } from "../../recurrence/lib/bookingSchema.js";
import { computeEndTime, getDurationMinutes, toLocalTimes } from "../../recurrence/lib/jobTimes.js";

/** Without `startMinute`, each job keeps its own. */
export const moveSchema = z.object({
  date: boundedDateSchema,
  startMinute: minuteOfDaySchema.optional(),
});

/** The local times of `entry` after `move`. It keeps its duration. */
export const getMovedTimes = (entry, move) => {
  const times = toLocalTimes(entry);
  const { date, startMinute = times.startMinute } = move;
  return { date, startMinute, ...computeEndTime(startMinute, getDurationMinutes(times)) };
};
