import {
  addDays,
  countDaysBetween,
  getMaxDate,
  getMinDate,
  getMonthDay,
  getMonthKey,
  getWeekday,
  isLastDayOfMonth,
} from "../../src/helpers/dates.js";

const isPatternDay = ({ rule, weekdays, weekOfMonth, monthDay }, date) => {
  const day = getMonthDay(date);
  if (rule !== "monthly") return weekdays.includes(getWeekday(date));
  if (!weekOfMonth) return day === monthDay || (day < monthDay && isLastDayOfMonth(date));
  const isInWeek =
    weekOfMonth === -1 ? getMonthDay(addDays(date, 7)) < day : Math.ceil(day / 7) === weekOfMonth;
  return isInWeek && getWeekday(date) === weekdays[0];
};

/** A reference implementation of listOccurrenceDates, which tests each day in turn. */
export const listPatternDates = (pattern, toDate) => {
  const dates = [];
  let periodIndex = 0;
  for (let date = pattern.startDate; date <= toDate; date = addDays(date, 1)) {
    const isPeriodStart = (pattern.rule === "monthly" ? getMonthDay(date) : getWeekday(date)) === 1;
    if (isPeriodStart && dates.length > 0) periodIndex++;
    if (periodIndex % pattern.interval === 0 && isPatternDay(pattern, date)) dates.push(date);
  }
  return dates;
};

const MODEL_DAY_COUNT = 400;

const getMonday = (date) => (getWeekday(date) === 1 ? date : getMonday(addDays(date, -1)));

/**
 * A naive model of one recurrence, with no revisions and no generation: it holds the values of
 * every day, and every occurrence. An occurrence has the `patternDate` that it represents, its
 * actual `date`, a `status`, and `ownValues` that differ from those of its day.
 */
export const createScheduleModel = (firstDate, firstPattern, firstValues) => {
  const allDates = Array.from({ length: MODEL_DAY_COUNT }, (_, index) => addDays(firstDate, index));
  const days = Object.fromEntries(
    allDates.map((date) => [date, { values: firstValues, rule: firstPattern.rule }]),
  );
  const listDays = (fromDate) =>
    allDates.filter((date) => date >= fromDate).map((date) => days[date]);
  const createOccurrence = (date, status = "open") => ({
    patternDate: date,
    date,
    status,
    ownValues: {},
  });
  let patternDates = listPatternDates(firstPattern, allDates.at(-1));
  let occurrences = patternDates.map((date) => createOccurrence(date));
  let endDate = null;
  let timeOff = null;

  const isTimeOff = (date) =>
    timeOff !== null && timeOff.startDate <= date && date <= timeOff.endDate;
  const isAfterEnd = (date) => endDate !== null && date > endDate;
  const isMoved = ({ date, patternDate }) => date !== patternDate;
  const findOccurrence = (date) =>
    occurrences.find((item) => item.date === date && item.status !== "skipped");
  const getValues = ({ date, ownValues }) => ({ ...days[date].values, ...ownValues });
  const areEqual = (first, second) => JSON.stringify(first) === JSON.stringify(second);
  const markDeleted = (occurrence) =>
    Object.assign(occurrence, { status: "skipped", date: occurrence.patternDate });

  const changePattern = (date, pattern) => {
    const anchor = findOccurrence(date);
    const splitDate = getMinDate(date, pattern.startDate);
    const newDates = listPatternDates(pattern, allDates.at(-1));
    const freeDates = new Set(newDates.slice(1));
    const isReplaced = (item) => item !== anchor && item.patternDate >= splitDate;
    const exceptions = occurrences
      .filter((item) => isReplaced(item) && (item.status !== "open" || isMoved(item)))
      .sort((first, second) => first.patternDate.localeCompare(second.patternDate));
    occurrences = [
      ...occurrences.filter((item) => item !== anchor && !isReplaced(item)),
      ...exceptions,
    ];

    const listCounterparts = ({ patternDate }) => {
      const getPeriod =
        pattern.rule === "monthly" && days[patternDate].rule === "monthly"
          ? getMonthKey
          : getMonday;
      const getDistance = (other) => Math.abs(countDaysBetween(patternDate, other));
      return [...freeDates]
        .filter((other) => getDistance(other) < 31 && getPeriod(other) === getPeriod(patternDate))
        .sort((first, second) => getDistance(first) - getDistance(second));
    };
    const exactMatches = exceptions.filter(
      (item) => listCounterparts(item).includes(item.date) && freeDates.delete(item.date),
    );
    for (const item of exceptions) {
      const [counterpart] = exactMatches.includes(item) ? [item.date] : listCounterparts(item);
      freeDates.delete(counterpart);
      if (counterpart && item.status === "skipped" && !isMoved(item)) item.date = counterpart;
      item.patternDate =
        counterpart ?? (newDates.includes(item.patternDate) ? null : item.patternDate);
    }

    if (anchor.patternDate < splitDate) occurrences.push(markDeleted(anchor));
    occurrences.push(
      createOccurrence(pattern.startDate),
      ...[...freeDates].map((newDate) =>
        createOccurrence(newDate, findOccurrence(newDate) ? "skipped" : "open"),
      ),
    );
    for (const other of allDates.filter((item) => item >= splitDate)) {
      days[other] = { rule: pattern.rule, values: days[getMaxDate(other, date)].values };
    }
    patternDates = [...patternDates.filter((other) => other < splitDate), ...newDates];
    endDate = null;
  };

  return {
    // The model does not follow a job's own values through a change of pattern, so these two
    // exclude the steps that would need it. They also keep each date to one occurrence.
    canChangePattern: (date, newDate) =>
      !isTimeOff(newDate) &&
      [undefined, findOccurrence(date)].includes(
        occurrences.find(
          (item) =>
            item.date === newDate &&
            (item.status === "started" || (item.status === "open" && isMoved(item))),
        ),
      ) &&
      occurrences.every(
        (item) => item.status !== "open" || areEqual(getValues(item), days[item.date].values),
      ),
    canMove: (date, newDate) =>
      !isTimeOff(newDate) &&
      !isAfterEnd(newDate) &&
      !findOccurrence(newDate) &&
      areEqual(days[date].values, days[newDate].values),

    changePattern,
    changeValues: (fromDate, changes) => {
      for (const day of listDays(fromDate)) day.values = { ...day.values, ...changes };
      for (const item of occurrences) {
        const takesTime = item.date === fromDate || (item.date > fromDate && !isMoved(item));
        if (changes.startMinute && takesTime && item.status === "open") item.ownValues = {};
      }
    },
    setEndDate: (date) => {
      endDate = date;
      for (const item of occurrences.filter(
        (other) => other.status !== "started" && isAfterEnd(other.date),
      )) {
        if (item.status === "skipped" || !isAfterEnd(item.patternDate)) markDeleted(item);
        else if (patternDates.includes(item.patternDate))
          Object.assign(item, createOccurrence(item.patternDate));
        else occurrences = occurrences.filter((other) => other !== item);
      }
    },
    moveOccurrence: (date, newDate) => {
      const occurrence = findOccurrence(date);
      Object.assign(occurrence, {
        date: newDate,
        ownValues: { startMinute: getValues(occurrence).startMinute },
      });
    },
    skipOccurrence: (date) => (findOccurrence(date).status = "skipped"),
    deleteOccurrence: (date) => markDeleted(findOccurrence(date)),
    startOccurrence: (date) =>
      Object.assign(findOccurrence(date), {
        status: "started",
        ownValues: getValues(findOccurrence(date)),
      }),
    setTimeOff: (range) => (timeOff = range),

    listOccurrences: (fromDate, toDate) =>
      occurrences
        .filter(({ date }) => date >= fromDate && date <= toDate)
        .filter(
          ({ date, status }) =>
            status === "started" || (status === "open" && !isTimeOff(date) && !isAfterEnd(date)),
        )
        .sort((first, second) => first.date.localeCompare(second.date))
        .map((item) => ({ date: item.date, ...getValues(item) })),
  };
};
