import { useMemo, useState } from "react";
import { EmptyState, PagedList, TextButton } from "../../components/index.js";
import { DaySection, useAgenda } from "../../features/schedule/index.js";
import { TimeOffSection } from "../../features/timeOff/index.js";
import { useTurnoverFlags } from "../../features/turnovers/index.js";
import { groupBy } from "../../helpers/arrays.js";
import {
  addDays,
  countDaysBetween,
  formatShortDate,
  getMaxDate,
  toLocalDate,
} from "../../helpers/dates.js";

const PAGE_DAY_COUNT = 30;

/** One section for each day with entries, and one for each time off in place of what it skipped. */
const listSections = ({ entries, timeOffPeriods }, fromDate) => {
  const days = groupBy(
    entries.filter((entry) => !entry.timeOffPeriodId),
    ({ startAt }) => getMaxDate(toLocalDate(startAt), fromDate),
  );
  return [
    ...timeOffPeriods.map((period) => ({
      id: period.id,
      type: "timeOff",
      date: period.startDate,
      period,
    })),
    ...days.map(([date, dayEntries]) => ({ id: date, type: "day", date, entries: dayEntries })),
  ].sort((first, second) => countDaysBetween(second.date, first.date));
};

const ScheduleList = ({ fromDate, today, onPressEntry, onPressTimeOff }) => {
  const [toDate, setToDate] = useState(addDays(fromDate, PAGE_DAY_COUNT));
  const query = useAgenda(fromDate, toDate);
  const flags = useTurnoverFlags(fromDate, toDate);
  const items = useMemo(() => {
    const sections = query.data ? listSections(query.data, fromDate) : [];
    return sections.length > 0 ? [...sections, { id: "more", type: "more" }] : [];
  }, [fromDate, query.data]);

  const moreAction = {
    label: `Show after ${formatShortDate(toDate, today)}`,
    onPress: () => setToDate(addDays(toDate, PAGE_DAY_COUNT)),
  };
  const renderItem = ({ item: { type, date, entries, period } }) => {
    if (type === "more") return <TextButton {...moreAction} />;
    if (type === "timeOff") return <TimeOffSection period={period} onPress={onPressTimeOff} />;
    return <DaySection {...{ date, today, entries, flags, onPressEntry }} />;
  };

  return (
    <PagedList
      query={{ ...query, items }}
      renderItem={renderItem}
      getItemType={({ type }) => type}
      emptyState={
        <EmptyState
          icon="calendar-outline"
          title="Nothing booked"
          message={`You have no jobs up to ${formatShortDate(toDate, today)}.`}
          actions={[{ ...moreAction, variant: "secondary" }]}
        />
      }
    />
  );
};

export default ScheduleList;
