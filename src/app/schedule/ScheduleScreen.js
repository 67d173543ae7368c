import { useState } from "react";
import { View } from "react-native";
import { createThemedStyles, SCREEN_MARGIN } from "../../assets/theme/index.js";
import {
  Button,
  FloatingButton,
  pickDate,
  QueryBoundary,
  Row,
  Screen,
  SegmentedControl,
  useAction,
} from "../../components/index.js";
import {
  PENDING_STATUS_CONFIG,
  usePendingOccurrenceMenu,
} from "../../features/recurrence/index.js";
import {
  DEFAULT_START_MINUTE,
  filterEntriesByDate,
  listWeekDates,
  PeriodPager,
  TimeGrid,
  useWeekEntries,
  VIEW_OPTIONS,
  WeekStrip,
} from "../../features/schedule/index.js";
import { addDays, formatDateRange, formatRelativeDate, toInstant } from "../../helpers/dates.js";
import ROUTES from "../../routes/routeNames.js";
import { useToday } from "../../services/hooks/useClock.js";

const ScheduleScreen = ({ navigation }) => {
  const styles = useStyles();
  const today = useToday();
  const [view, setView] = useState("week");
  // Null follows today across midnight.
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? today;
  const isDayView = view === "day";
  const weekDates = listWeekDates(date);
  const visibleDates = isDayView ? [date] : weekDates;
  const isTodayVisible = visibleDates.includes(today);

  const query = useWeekEntries(weekDates[0]);
  const weekEntries = query.data ?? [];
  const visibleEntries = isDayView ? filterEntriesByDate(weekEntries, date) : weekEntries;
  const isLoaded = query.isSuccess && !query.isPlaceholderData;
  const occurrenceMenu = usePendingOccurrenceMenu();

  const changePage = (direction) => setSelectedDate(addDays(date, direction * visibleDates.length));
  const jumpToDateAction = useAction(async () => {
    setSelectedDate((await pickDate("Go to date", date)) ?? selectedDate);
  });
  const openDay = (dayDate) => {
    setSelectedDate(dayDate);
    setView("day");
  };
  const openJobForm = (startAt) => navigation.navigate(ROUTES.JOB_FORM, { startAt });
  const openEntry = (entry) => {
    if (entry.status in PENDING_STATUS_CONFIG) occurrenceMenu.run(entry);
    else navigation.navigate(ROUTES.JOB_DETAIL, { jobId: entry.id });
  };

  return (
    <Screen
      title="Schedule"
      isTab
      actions={[
        { label: "Go to date", icon: "calendar-number-outline", onPress: jumpToDateAction.run },
      ]}
    >
      <View style={styles.body}>
        <Row style={styles.toolbar}>
          <View style={styles.viewControl}>
            <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
          </View>
          {isTodayVisible ? null : (
            <Button
              label="Today"
              variant="tinted"
              isCompact
              onPress={() => setSelectedDate(null)}
            />
          )}
        </Row>
        <PeriodPager
          view={view}
          title={
            isDayView
              ? formatRelativeDate(date, today)
              : formatDateRange(weekDates[0], weekDates[6])
          }
          entries={isLoaded ? visibleEntries : null}
          onPage={changePage}
        />
        <WeekStrip
          dates={weekDates}
          today={today}
          selectedDate={isDayView ? date : null}
          entries={weekEntries}
          onSelect={openDay}
        />
        <QueryBoundary query={query}>
          {() => (
            <TimeGrid
              dates={visibleDates}
              today={today}
              entries={visibleEntries}
              onPage={changePage}
              onPressSlot={openJobForm}
              onPressEntry={openEntry}
            />
          )}
        </QueryBoundary>
      </View>
      <FloatingButton
        label="Add job"
        onPress={() =>
          openJobForm(isTodayVisible ? undefined : toInstant(date, DEFAULT_START_MINUTE))
        }
      />
    </Screen>
  );
};

export default ScheduleScreen;

const useStyles = createThemedStyles(({ colors }) => ({
  body: { flex: 1, backgroundColor: colors.surface },
  viewControl: { flex: 1 },
  toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10 },
}));
