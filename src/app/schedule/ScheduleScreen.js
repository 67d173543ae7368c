import { useCallback, useState } from "react";
import { View } from "react-native";
import { createThemedStyles, SCREEN_MARGIN } from "../../assets/theme/index.js";
import {
  Button,
  FloatingButton,
  pickDate,
  Row,
  Screen,
  SegmentedControl,
  useAction,
} from "../../components/index.js";
import { usePendingOccurrenceMenu } from "../../features/recurrence/index.js";
import {
  DEFAULT_START_MINUTE,
  listWeekDates,
  VIEW_OPTIONS,
} from "../../features/schedule/index.js";
import { showTimeOffSheet } from "../../features/timeOff/index.js";
import { getMaxDate, toInstant } from "../../helpers/dates.js";
import ROUTES from "../../routes/routeNames.js";
import useRecordNavigation from "../../routes/useRecordNavigation.js";
import { useToday } from "../../services/hooks/useClock.js";
import ScheduleGrid from "./ScheduleGrid.js";
import ScheduleList from "./ScheduleList.js";

const ScheduleScreen = ({ navigation }) => {
  const styles = useStyles();
  const { openJob, openTimeOff } = useRecordNavigation();
  const today = useToday();
  const [view, setView] = useState("week");
  // Null follows today across midnight.
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? today;
  const isTodayVisible = (view === "week" ? listWeekDates(date) : [date]).includes(today);
  const openOccurrenceMenu = usePendingOccurrenceMenu().run;

  const jumpToDateAction = useAction(async () => {
    setSelectedDate((await pickDate("Go to date", date)) ?? selectedDate);
  });
  const addTimeOffAction = useAction(async () => {
    const startDate = getMaxDate(date, today);
    const periodId = await showTimeOffSheet({ startDate, endDate: startDate });
    if (periodId) openTimeOff(periodId);
  });
  const openDay = (dayDate) => {
    setSelectedDate(dayDate);
    setView("day");
  };
  const openJobForm = (startAt) => navigation.navigate(ROUTES.JOB_FORM, { startAt });
  const openEntry = useCallback(
    (entry) => (entry.jobId ? openJob(entry.jobId) : openOccurrenceMenu(entry)),
    [openJob, openOccurrenceMenu],
  );

  return (
    <Screen
      title="Schedule"
      isTab
      actions={[
        { label: "Add time off", icon: "airplane-outline", onPress: addTimeOffAction.run },
        { label: "Go to date", icon: "calendar-number-outline", onPress: jumpToDateAction.run },
      ]}
    >
      <View style={[styles.body, view !== "list" && styles.gridBody]}>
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
        {view === "list" ? (
          <ScheduleList
            key={date}
            fromDate={date}
            today={today}
            onPressEntry={openEntry}
            onPressTimeOff={openTimeOff}
          />
        ) : (
          <ScheduleGrid
            view={view}
            date={date}
            today={today}
            onChangeDate={setSelectedDate}
            onOpenDay={openDay}
            onPressSlot={openJobForm}
            onPressEntry={openEntry}
          />
        )}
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
  body: { flex: 1 },
  gridBody: { backgroundColor: colors.surface },
  viewControl: { flex: 1 },
  toolbar: { paddingHorizontal: SCREEN_MARGIN, paddingTop: 10 },
}));
