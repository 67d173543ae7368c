import { getMaxDate, toLocalDate } from "../../../helpers/dates.js";
import { buildOccurrence } from "../lib/bookings.js";
import findTimeOffPeriodId from "../lib/findTimeOffPeriodId.js";
import { getPreviewEndDate, listPendingDates, resolveValues } from "../lib/revisions.js";
import { readGenerationSources } from "./generateJobs.js";

const MAX_DATE = "9999-12-31";

/**
 * Resolves to `findNextStartAt({ clientId, propertyId?, nextJobAt })`, which returns `nextJobAt`, or
 * the start of an earlier pending occurrence of that client or property outside time off.
 */
const createNextStartFinder = async ({ clock }, executor) => {
  const today = toLocalDate(clock.getNow());
  const { recurrences, turnovers, timeOffPeriods } = await readGenerationSources(
    executor,
    today,
    MAX_DATE,
  );

  return ({ clientId, propertyId, nextJobAt }) => {
    const isOfClient = (source) => source.clientId === clientId;
    const isMatch = (values, date) =>
      (!propertyId || values.propertyId === propertyId) &&
      !findTimeOffPeriodId(timeOffPeriods, date);

    const listFirstOccurrence = (recurrence) => {
      const toDate = nextJobAt
        ? toLocalDate(nextJobAt)
        : getPreviewEndDate(recurrence, getMaxDate(today, timeOffPeriods.at(-1)?.endDate));
      const firstDate = listPendingDates(recurrence, recurrence.generatedDates, today, toDate).find(
        (date) => isMatch(resolveValues(recurrence, date), date),
      );
      return firstDate ? [buildOccurrence(recurrence, firstDate)] : [];
    };

    const startTimes = [
      ...recurrences.filter(isOfClient).flatMap(listFirstOccurrence),
      ...turnovers.filter((item) => isOfClient(item) && isMatch(item, item.occurrenceDate)),
    ].map(({ startAt }) => startAt);
    return startTimes.length > 0 ? Math.min(nextJobAt ?? Infinity, ...startTimes) : nextJobAt;
  };
};

export default createNextStartFinder;
