import { useNavigation } from "@react-navigation/native";
import {
  ButtonPair,
  confirmDeletion,
  HeroCard,
  ListRow,
  QueryBoundary,
  RowGroup,
  Screen,
  ScreenScrollView,
  Section,
  showToast,
  useAction,
} from "../../components/index.js";
import { formatJobTitle } from "../../features/jobs/index.js";
import { getEntryTarget } from "../../features/recurrence/index.js";
import { ClientMessageRow, showMoveJobSheet } from "../../features/schedule/index.js";
import {
  countUnnotifiedClients,
  describeTimeOff,
  showTimeOffSheet,
  timeOffApi,
  useTimeOffPeriod,
} from "../../features/timeOff/index.js";
import { groupBy } from "../../helpers/arrays.js";
import { formatDateRange, formatWeekdayDate } from "../../helpers/dates.js";
import { joinDetails } from "../../helpers/text.js";
import { useToday } from "../../services/hooks/useClock.js";

const TITLE = "Time off";

const TimeOffDetail = ({ period }) => {
  const navigation = useNavigation();
  const today = useToday();
  const { id, entries } = period;
  const rangeText = formatDateRange(period.startDate, period.endDate, today);

  const editAction = useAction(() => showTimeOffSheet(period));
  const moveAction = useAction((services, entry) => showMoveJobSheet(entry, getEntryTarget(entry)));
  const notifyAction = useAction((services, notifiedEntries = entries) =>
    timeOffApi.markNotified(
      services,
      id,
      notifiedEntries.map((entry) => entry.id),
    ),
  );
  const deleteAction = useAction(async (services) => {
    const isConfirmed = await confirmDeletion({
      title: `Remove time off on ${rangeText}?`,
      message: "The upcoming visits that it skipped go back on your schedule.",
      confirmLabel: "Remove",
    });
    if (!isConfirmed) return;
    await timeOffApi.deletePeriod(services, id);
    showToast("Time off removed");
    navigation.goBack();
  });

  return (
    <Screen
      title={TITLE}
      actions={[{ label: "Remove time off", icon: "trash-outline", onPress: deleteAction.run }]}
      footer={
        <ButtonPair
          secondary={{ label: "Change dates", onPress: editAction.run }}
          primary={{ label: "Done", onPress: navigation.goBack }}
        />
      }
    >
      <ScreenScrollView>
        <HeroCard label="You're off" title={rangeText} detail={describeTimeOff(period)} />
        {entries.length > 0 && (
          <>
            <Section
              title="Clients"
              action={
                countUnnotifiedClients(period) > 0 && {
                  label: "Mark all as told",
                  onPress: notifyAction.run,
                }
              }
            >
              <RowGroup>
                {groupBy(entries, (entry) => entry.clientId).map(([clientId, clientEntries]) => (
                  <ClientMessageRow
                    key={clientId}
                    entries={clientEntries}
                    messageType="skipped"
                    isNotified={clientEntries.every(({ isNotified }) => isNotified)}
                    onNotified={notifyAction.run}
                  />
                ))}
              </RowGroup>
            </Section>
            <Section title="Skipped visits">
              <RowGroup>
                {entries.map((entry) => (
                  <ListRow
                    key={entry.id}
                    title={formatJobTitle(entry)}
                    subtitle={joinDetails(
                      formatWeekdayDate(entry.startAt, today),
                      entry.clientName,
                    )}
                    value="Move"
                    onPress={() => moveAction.run(entry)}
                  />
                ))}
              </RowGroup>
            </Section>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
};

const TimeOffScreen = ({ route }) => (
  <QueryBoundary query={useTimeOffPeriod(route.params.timeOffPeriodId)} screenTitle={TITLE}>
    {(period) => <TimeOffDetail period={period} />}
  </QueryBoundary>
);

export default TimeOffScreen;
