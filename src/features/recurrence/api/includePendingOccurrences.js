import { addDays, getMaxDate, toLocalDate } from "../../../helpers/dates.js";
import { PREVIEW_DATE_COUNT } from "../constants.js";
import { buildOccurrence } from "../lib/bookings.js";
import findTimeOffPeriodId from "../lib/findTimeOffPeriodId.js";
import { getPeriodDayCount } from "../lib/occurrenceDates.js";
import { getLatestPattern, listPendingDates } from "../lib/revisions.js";
import { readPendingTurnovers } from "./occurrenceRows.js";
import { readActiveRecurrences } from "./recurrenceRows.js";
import { readTimeOffPeriods } from "./timeOffRows.js";

const MAX_DATE = "9999-12-31";

/**
 * Resolves to `clients`, `[{ id, nextJobAt }]`, with `nextJobAt` replaced by the start of an
 * earlier pending occurrence outside time off.
 */
const includePendingOccurrences = async ({ clock }, executor, clients) => {
  const today = toLocalDate(clock.getNow());
  const [recurrences, turnovers, timeOffPeriods] = await Promise.all([
    readActiveRecurrences(executor, today),
    readPendingTurnovers(executor, today, MAX_DATE),
    readTimeOffPeriods(executor, today),
  ]);
  const isWorkDate = (date) => !findTimeOffPeriodId(timeOffPeriods, date);

  const listFirstOccurrence = (recurrence, nextJobAt) => {
    const pattern = getLatestPattern(recurrence);
    const toDate = nextJobAt
      ? toLocalDate(nextJobAt)
      : addDays(
          getMaxDate(today, pattern.startDate, timeOffPeriods.at(-1)?.endDate),
          PREVIEW_DATE_COUNT * getPeriodDayCount(pattern),
        );
    const date = listPendingDates(recurrence, recurrence.generatedDates, today, toDate).find(
      isWorkDate,
    );
    return date ? [buildOccurrence(recurrence, date)] : [];
  };

  return clients.map((client) => {
    const isOfClient = ({ clientId }) => clientId === client.id;
    const startTimes = [
      ...recurrences
        .filter(isOfClient)
        .flatMap((item) => listFirstOccurrence(item, client.nextJobAt)),
      ...turnovers.filter((item) => isOfClient(item) && isWorkDate(item.occurrenceDate)),
    ].map(({ startAt }) => startAt);
    if (startTimes.length === 0) return client;
    return { ...client, nextJobAt: Math.min(client.nextJobAt ?? Infinity, ...startTimes) };
  });
};

export default includePendingOccurrences;
