import { showDialog } from "../../../components/index.js";
import { formatStartTime, formatTime, MS_PER_HOUR, toLocalDate } from "../../../helpers/dates.js";
import { getEntryMinutes, getExpectedEnd } from "../../jobs/lib/timerRules.js";
import { formatMinutes } from "../../pricing/lib/describeLine.js";
import timeEntryApi from "../api/timeEntryApi.js";
import { needsConfirmation } from "../lib/timeEntryRules.js";
import showTimeEntrySheet from "./showTimeEntrySheet.js";

const MAX_OFFERED_DURATION_MS = 18 * MS_PER_HOUR;

/** Asks when the work stopped, if a timer of `job` was left running. */
const askForRealEnd = async (services, job) => {
  const now = services.clock.getNow();
  const entries = await timeEntryApi.listEntries(services, job.id);
  const entry = entries.find((other) => needsConfirmation(other, job, now));
  if (!entry) return;
  const { startedAt } = entry;
  const isRunning = entry.endedAt === null;
  const timerEndAt = entry.overrunAt ?? now;
  const buildChoice = (endedAt, variant) => ({
    value: () => timeEntryApi.confirmEnd(services, entry.id, endedAt),
    label: `${formatTime(endedAt)} (${formatMinutes(getEntryMinutes({ startedAt, endedAt }))})`,
    variant,
  });
  const saveAnswer = await showDialog({
    title: "When did you stop?",
    message: `${formatStartTime(startedAt, toLocalDate(now))}, the timer of “${job.title}” ran far past its booked time.`,
    choices: [
      buildChoice(entry.endedAt ?? getExpectedEnd(entry, job)),
      ...(timerEndAt - startedAt < MAX_OFFERED_DURATION_MS
        ? [buildChoice(timerEndAt, "tinted")]
        : []),
      { value: () => showTimeEntrySheet(entry), label: "Another time", variant: "tinted" },
    ],
    cancelLabel: isRunning ? "Still working" : "Not now",
  });
  await saveAnswer?.();
};

export default askForRealEnd;
