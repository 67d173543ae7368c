import { Divider, IconBox, ListRow, useAction } from "../../../components/index.js";
import { sumBy } from "../../../helpers/numbers.js";
import { getEntryMinutes } from "../../jobs/lib/timerRules.js";
import { formatMinutes } from "../../pricing/lib/describeLine.js";
import { useTimeEntries } from "../hooks/useTimeEntries.js";
import showTimeSheet from "./showTimeSheet.js";

/** The time of a job that is not in progress. Renders nothing while it has none. */
const TrackedTimeRow = ({ job }) => {
  const { data: entries = [] } = useTimeEntries(job.id);
  const openAction = useAction(() => showTimeSheet(job));
  const minutes = sumBy(
    entries.filter(({ endedAt }) => endedAt),
    getEntryMinutes,
  );
  if (minutes === 0) return null;
  return (
    <>
      <Divider />
      <ListRow
        leading={<IconBox icon="stopwatch" />}
        title="Time worked"
        value={formatMinutes(minutes)}
        onPress={openAction.run}
      />
    </>
  );
};

export default TrackedTimeRow;
