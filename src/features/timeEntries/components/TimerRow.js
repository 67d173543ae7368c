import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../../../assets/theme/index.js";
import { AppText, Button, IconBox, Row, Touchable, useAction } from "../../../components/index.js";
import { sumBy } from "../../../helpers/numbers.js";
import { useCurrentSecond, useToday } from "../../../services/hooks/useClock.js";
import { describeJobStart } from "../../jobs/lib/jobText.js";
import timeEntryApi from "../api/timeEntryApi.js";
import { useTimeEntries } from "../hooks/useTimeEntries.js";
import { endEntryAt } from "../lib/timeEntryRules.js";
import { formatStopwatch } from "../lib/timeText.js";
import askForRealEnd from "./askForRealEnd.js";
import showTimeSheet from "./showTimeSheet.js";

const Stopwatch = ({ entries, now }) => {
  const endedEntries = entries.map((entry) => endEntryAt(entry, now));
  return (
    <AppText variant="bodyStrong" isTabular>
      {formatStopwatch(sumBy(endedEntries, ({ startedAt, endedAt }) => endedAt - startedAt))}
    </AppText>
  );
};

// Its own component, so that only this text renders each second.
const RunningStopwatch = ({ entries }) => <Stopwatch entries={entries} now={useCurrentSecond()} />;

/** The time worked on a job in progress, with Pause or Resume. */
const TimerRow = ({ job }) => {
  const today = useToday();
  const { data: entries } = useTimeEntries(job.id);
  const isPaused = entries?.every(({ endedAt }) => endedAt !== null);
  const openAction = useAction(() => showTimeSheet(job));
  const toggleAction = useAction(async (services) => {
    if (isPaused) return timeEntryApi.resumeTimer(services, job.id);
    await timeEntryApi.pauseTimer(services, job.id);
    return askForRealEnd(services, job);
  });
  const StopwatchText = isPaused ? Stopwatch : RunningStopwatch;

  return (
    <Row gap={8}>
      <Touchable aria-label="Time worked" onPress={openAction.run} style={styles.summary}>
        <IconBox icon="stopwatch" tone={isPaused ? "neutral" : "primary"} />
        <View style={styles.text}>
          <StopwatchText entries={entries ?? []} />
          <AppText variant="secondary" color="textMuted" numberOfLines={1}>
            {isPaused && entries.length > 0 ? "Paused" : describeJobStart(job, today)}
          </AppText>
        </View>
      </Touchable>
      <Button
        label={isPaused ? "Resume" : "Pause"}
        icon={isPaused ? "play" : "pause"}
        variant="tinted"
        isCompact
        onPress={toggleAction.run}
        style={styles.button}
      />
    </Row>
  );
};

export default TimerRow;

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  text: { flex: 1 },
  button: { gap: 4, paddingHorizontal: 10 },
});
