import { QueryBoundary, TextButton, useCurrency } from "../../components/index.js";
import { findTimeOffPeriodId } from "../../features/recurrence/index.js";
import {
  filterEntriesByDate,
  listWeekDates,
  PeriodPager,
  summarizeEntries,
  TimeGrid,
  useAgenda,
  useDayAction,
  WeekStrip,
} from "../../features/schedule/index.js";
import { addDays, formatDateRange, formatRelativeDate } from "../../helpers/dates.js";
import { joinDetails } from "../../helpers/text.js";

/** `view` is "day" or "week". Both use the week's entries, so changing the day runs no query. */
const ScheduleGrid = ({
  view,
  date,
  today,
  onChangeDate,
  onOpenDay,
  onPressSlot,
  onPressEntry,
}) => {
  const { formatAmount } = useCurrency();
  const isDayView = view === "day";
  const weekDates = listWeekDates(date);
  const visibleDates = isDayView ? [date] : weekDates;
  const query = useAgenda(weekDates[0], weekDates.at(-1));
  const { entries = [], timeOffPeriods = [] } = query.data ?? {};
  const visibleEntries = isDayView ? filterEntriesByDate(entries, date) : entries;
  const timeOffDates = visibleDates.filter((day) => findTimeOffPeriodId(timeOffPeriods, day));
  const dayAction = useDayAction(date, isDayView ? entries : []);
  const summary = joinDetails(
    summarizeEntries(visibleEntries, formatAmount),
    timeOffDates.length > 0 && "Time off",
  );
  const changePage = (direction) => onChangeDate(addDays(date, direction * visibleDates.length));

  return (
    <>
      <PeriodPager
        unitName={view}
        title={
          isDayView
            ? formatRelativeDate(date, today)
            : formatDateRange(weekDates[0], weekDates.at(-1))
        }
        caption={
          query.isSuccess && !query.isPlaceholderData
            ? summary || "No jobs. Tap a time to add one."
            : null
        }
        onPage={changePage}
      />
      <WeekStrip
        dates={weekDates}
        today={today}
        selectedDate={isDayView ? date : null}
        entries={entries}
        onSelect={onOpenDay}
      />
      {dayAction ? <TextButton icon="swap-horizontal" {...dayAction} /> : null}
      <QueryBoundary query={query}>
        {() => (
          <TimeGrid
            dates={visibleDates}
            today={today}
            timeOffDates={timeOffDates}
            entries={visibleEntries}
            onPage={changePage}
            onPressSlot={onPressSlot}
            onPressEntry={onPressEntry}
          />
        )}
      </QueryBoundary>
    </>
  );
};

export default ScheduleGrid;
