import dayjs from "dayjs";
import { z } from "zod";

// April; dayjs counts months from 0.
const LAST_FILING_MONTH_INDEX = 3;
const YEAR_MESSAGE = "Pick a tax year.";

export const taxYearSchema = z.int(YEAR_MESSAGE).min(1, YEAR_MESSAGE).max(9999, YEAR_MESSAGE);

/**
 * `years` is `recordedYears` with the year of `now` and the one before, newest first.
 * `defaultYear` is the previous year from January to April, provided that it has records.
 */
export const buildYearChoices = (recordedYears, now) => {
  const currentYear = dayjs(now).year();
  const previousYear = currentYear - 1;
  const isFilingSeason = dayjs(now).month() <= LAST_FILING_MONTH_INDEX;
  return {
    years: [...new Set([currentYear, previousYear, ...recordedYears])].sort(
      (first, second) => second - first,
    ),
    defaultYear:
      isFilingSeason && recordedYears.includes(previousYear) ? previousYear : currentYear,
  };
};
