import { listWeekdays, WEEKDAY_NAMES } from "../../../helpers/dates.js";
import { joinWithAnd } from "../../../helpers/text.js";

const ORDINAL_SUFFIXES = { 1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd", 31: "st" };
const WEEK_OF_MONTH_NAMES = { 1: "first", 2: "second", 3: "third", 4: "fourth", "-1": "last" };

/** "22nd" or "second Tuesday" */
export const describeMonthlyDay = ({ weekdays, weekOfMonth, monthDay }) =>
  weekOfMonth
    ? `${WEEK_OF_MONTH_NAMES[weekOfMonth]} ${WEEKDAY_NAMES[weekdays[0]]}`
    : `${monthDay}${ORDINAL_SUFFIXES[monthDay] ?? "th"}`;

/** "Every Tuesday", "Every 2 weeks on Mon and Thu" or "Every 3 months on the last Friday" */
export const describePattern = (pattern) => {
  const { rule, interval, weekdays } = pattern;
  if (rule === "monthly") {
    const frequency = interval === 1 ? "Monthly" : `Every ${interval} months`;
    return `${frequency} on the ${describeMonthlyDay(pattern)}`;
  }
  const days = joinWithAnd(
    listWeekdays()
      .filter((weekday) => weekdays.includes(weekday))
      .map((weekday) => WEEKDAY_NAMES[weekday].slice(0, weekdays.length > 1 ? 3 : undefined)),
  );
  return interval === 1 ? `Every ${days}` : `Every ${interval} weeks on ${days}`;
};
