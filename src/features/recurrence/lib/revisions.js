import { addDays, getMaxDate, getMinDate } from "../../../helpers/dates.js";
import { PREVIEW_DATE_COUNT } from "../constants.js";
import { describePattern } from "./describePattern.js";
import { getPeriodDayCount, listNextDates, listOccurrenceDates } from "./occurrenceDates.js";

// A recurrence is `{ id, clientId, endDate, revisions, exceptionDates }`. `revisions` is
// `[{ effectiveDate, changes }]` in date order, and the first has the `pattern` and every job field.

/** The pattern and the job fields on `date`. The first revision also covers earlier dates. */
export const resolveValues = ({ revisions }, date) =>
  Object.assign(
    {},
    ...revisions
      .filter(({ effectiveDate }, index) => index === 0 || effectiveDate <= date)
      .map(({ changes }) => changes),
  );

const omitFields = (values, omittedValues) =>
  Object.fromEntries(Object.entries(values).filter(([field]) => !(field in omittedValues)));

/**
 * `revisions` with `changes` in force from `effectiveDate` on. Later revisions keep their other
 * fields, and those up to `mergeDate` take effect on `effectiveDate` too.
 */
export const addRevision = (revisions, { effectiveDate, changes }, mergeDate = effectiveDate) => {
  const maxMergedDate = getMaxDate(mergeDate, revisions[0].effectiveDate);
  const earlierRevisions = revisions.filter((revision) => revision.effectiveDate < effectiveDate);
  const laterRevisions = revisions.filter((revision) => revision.effectiveDate > maxMergedDate);
  const mergedChanges = revisions
    .slice(earlierRevisions.length, revisions.length - laterRevisions.length)
    .map((revision) => revision.changes);
  return [
    ...earlierRevisions,
    { effectiveDate, changes: Object.assign({}, ...mergedChanges, changes) },
    ...laterRevisions.map((revision) => ({
      ...revision,
      changes: omitFields(revision.changes, changes),
    })),
  ].filter((revision) => Object.keys(revision.changes).length > 0);
};

const listPatternRevisions = ({ revisions, endDate }) =>
  revisions.filter(
    ({ effectiveDate, changes }, index) =>
      changes.pattern && (index === 0 || effectiveDate <= (endDate ?? effectiveDate)),
  );

/** The first pattern and those that start before the recurrence ends, each with its `effectiveDate`. */
const listPatterns = (recurrence) =>
  listPatternRevisions(recurrence)
    .map(({ effectiveDate, changes: { pattern } }) => ({ effectiveDate, pattern }))
    .filter(
      ({ pattern: { startDate } }, index) =>
        index === 0 || startDate <= (recurrence.endDate ?? startDate),
    );

export const getLatestPattern = (recurrence) => listPatterns(recurrence).at(-1).pattern;

const isContinuation = ({ effectiveDate, pattern }, previousPattern) =>
  describePattern(pattern) === describePattern(previousPattern) &&
  listNextDates(previousPattern, effectiveDate, 1)[0] === pattern.startDate;

/** The `startDate` of the last pattern whose dates differ from its predecessor's, or null. */
export const getPatternChangeDate = (recurrence) =>
  listPatterns(recurrence).findLast(
    (entry, index, entries) => index > 0 && !isContinuation(entry, entries[index - 1].pattern),
  )?.pattern.startDate ?? null;

/** The end of a range from `fromDate` that spans PREVIEW_DATE_COUNT periods of the latest pattern. */
export const getPreviewEndDate = (recurrence, fromDate) => {
  const pattern = getLatestPattern(recurrence);
  return addDays(
    getMaxDate(fromDate, pattern.startDate),
    PREVIEW_DATE_COUNT * getPeriodDayCount(pattern),
  );
};

/** The dates of each pattern while it is in force, exceptions included. */
export const listRecurrenceDates = (recurrence, fromDate, toDate) =>
  listPatternRevisions(recurrence).flatMap(({ effectiveDate, changes }, index, revisions) => {
    const nextEffectiveDate = revisions[index + 1]?.effectiveDate;
    return listOccurrenceDates(
      changes.pattern,
      getMaxDate(fromDate, effectiveDate),
      getMinDate(toDate, recurrence.endDate, nextEffectiveDate && addDays(nextEffectiveDate, -1)),
    );
  });

/** The dates that have neither an exception nor a job. `generatedDates` are those of the jobs. */
export const listPendingDates = (recurrence, generatedDates, fromDate, toDate) => {
  const consumedDates = new Set([...recurrence.exceptionDates, ...generatedDates]);
  return listRecurrenceDates(recurrence, fromDate, toDate).filter(
    (date) => !consumedDates.has(date),
  );
};
