import { Banner, useAction } from "../../../components/index.js";
import { useCurrentMinute } from "../../../services/hooks/useClock.js";
import { getEntryMinutes } from "../../jobs/lib/timerRules.js";
import { formatMinutes } from "../../pricing/lib/describeLine.js";
import { useTimeEntries } from "../hooks/useTimeEntries.js";
import { needsConfirmation } from "../lib/timeEntryRules.js";
import askForRealEnd from "./askForRealEnd.js";

/** Renders nothing unless a timer of `job` was left running. */
const OverrunBanner = ({ job }) => {
  const now = useCurrentMinute();
  const entry = useTimeEntries(job.id).data?.find((other) => needsConfirmation(other, job, now));
  const askAction = useAction((services) => askForRealEnd(services, job));
  if (!entry) return null;
  return (
    <Banner
      tone="warning"
      icon="stopwatch"
      title="The timer was left running"
      message={
        entry.endedAt === null
          ? "When did you stop?"
          : `It counts as ${formatMinutes(getEntryMinutes(entry))} for now.`
      }
      action={{ label: "Set time", onPress: askAction.run }}
    />
  );
};

export default OverrunBanner;
