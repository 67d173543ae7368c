const WEEKDAY_NAMES = "Sunday Monday Tuesday Wednesday Thursday Friday Saturday".split(" ");
const ORDINAL_SUFFIXES = { 1: "st", 2: "nd", 3: "rd", 21: "st", 22: "nd", 23: "rd", 31: "st" };

/** "22nd" */
export const formatMonthDay = (monthDay) => `${monthDay}${ORDINAL_SUFFIXES[monthDay] ?? "th"}`;

/** "Every Tuesday", "Every 2 weeks on Tuesday" or "Monthly on the 31st" */
export const describePattern = ({ rule, interval, weekday, monthDay }) => {
  if (rule === "monthly") return `Monthly on the ${formatMonthDay(monthDay)}`;
  const weekdayName = WEEKDAY_NAMES[weekday];
  return interval === 1 ? `Every ${weekdayName}` : `Every ${interval} weeks on ${weekdayName}`;
};
