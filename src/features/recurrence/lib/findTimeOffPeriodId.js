/** The id of the first of `timeOffPeriods` that includes `date`, or null. */
const findTimeOffPeriodId = (timeOffPeriods, date) =>
  timeOffPeriods.find(({ startDate, endDate }) => startDate <= date && date <= endDate)?.id ?? null;

export default findTimeOffPeriodId;
