import Big from "big.js";
import dayjs from "dayjs";
import { addDays, getMonthDay, getWeekday, toLocalDate } from "../../../helpers/dates.js";
import { roundCents } from "../../../helpers/money.js";

const [SUNDAY, MONDAY, FRIDAY, SATURDAY] = [0, 1, 5, 6];

const formatMonthName = (month, format) => dayjs(new Date(2000, month - 1)).format(format);

// A range is `{ firstMonth, lastMonth, label }`. January is 1.
const defineRanges = (lastMonths) =>
  lastMonths.map((lastMonth, index) => {
    const firstMonth = (lastMonths[index - 1] ?? 0) + 1;
    const label =
      firstMonth === lastMonth
        ? formatMonthName(firstMonth, "MMMM")
        : `${formatMonthName(firstMonth, "MMM")} – ${formatMonthName(lastMonth, "MMM")}`;
    return { firstMonth, lastMonth, label };
  });

export const MONTH_RANGES = defineRanges([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]);
export const QUARTER_RANGES = defineRanges([3, 6, 9, 12]);
const IRS_RANGES = defineRanges([3, 5, 8, 12]);

// Only two legal holidays can fall on a due date: Martin Luther King Jr. Day, the third Monday of
// January, and Emancipation Day, which is observed on the weekday nearest to April 16.
const isBusinessDay = (date) => {
  const [weekday, monthDay] = [getWeekday(date), getMonthDay(date)];
  const month = date.slice(5, 7);
  const isKingDay = month === "01" && weekday === MONDAY && Math.ceil(monthDay / 7) === 3;
  const isEmancipationDay =
    month === "04" && (monthDay === 16 || monthDay === { [FRIDAY]: 15, [MONDAY]: 17 }[weekday]);
  return weekday !== SATURDAY && weekday !== SUNDAY && !isKingDay && !isEmancipationDay;
};

const findBusinessDay = (date) => (isBusinessDay(date) ? date : findBusinessDay(addDays(date, 1)));

/**
 * The income tax periods of `year`: ranges with an `endDate` and a `dueDate`. Outside the US they
 * are the quarters, and `dueDate` is null.
 */
export const listTaxPeriods = (year, { usesIrsRules }) =>
  (usesIrsRules ? IRS_RANGES : QUARTER_RANGES).map((range) => {
    const endDate = toLocalDate(new Date(year, range.lastMonth, 0));
    return {
      ...range,
      endDate,
      dueDate: usesIrsRules ? findBusinessDay(addDays(endDate, 15)) : null,
    };
  });

/** The first of `periods` that is not past on `today`. */
export const findOpenPeriod = (periods, today) =>
  periods.find(({ dueDate, endDate }) => (dueDate ?? endDate) >= today);

/** Null until the user has chosen `setAsidePct`. A loss sets nothing aside. */
export const computeSetAsideCents = (profitCents, setAsidePct) =>
  setAsidePct === null
    ? null
    : roundCents(new Big(Math.max(0, profitCents)).times(setAsidePct).div(100));
