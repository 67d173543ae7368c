import { Fragment } from "react";
import { View } from "react-native";
import {
  AppText,
  Button,
  Divider,
  ListRow,
  openOverlay,
  QueryBoundary,
  Sheet,
  useAction,
  useCurrency,
} from "../../../components/index.js";
import { formatRelativeDate, formatShortDate } from "../../../helpers/dates.js";
import { sumBy } from "../../../helpers/numbers.js";
import { joinDetails } from "../../../helpers/text.js";
import { useCurrentMinute, useToday } from "../../../services/hooks/useClock.js";
import { formatJobTimeRange } from "../../jobs/lib/jobText.js";
import { getEntryMinutes } from "../../jobs/lib/timerRules.js";
import { formatMinutes } from "../../pricing/lib/describeLine.js";
import { formatJobPrice } from "../../properties/lib/jobPrice.js";
import { useTimeEntries } from "../hooks/useTimeEntries.js";
import { endEntryAt, proposeEntryRange } from "../lib/timeEntryRules.js";
import { formatEntryRange } from "../lib/timeText.js";
import showTimeEntrySheet from "./showTimeEntrySheet.js";

const TimeSheet = ({ job, onClose }) => {
  const today = useToday();
  const now = useCurrentMinute();
  const { formatAmount } = useCurrency();
  const query = useTimeEntries(job.id);
  const getMinutes = (entry) => getEntryMinutes(endEntryAt(entry, now));
  const { run: editEntry } = useAction((services, entry) => showTimeEntrySheet(entry));
  const addEntry = () =>
    editEntry({ jobId: job.id, ...proposeEntryRange(job, query.data ?? [], now) });

  const renderEntries = (entries) =>
    entries.length === 0 ? (
      <AppText color="textMuted">No time yet. Starting the job starts its timer.</AppText>
    ) : (
      <View>
        {entries.map((entry) => (
          <Fragment key={entry.id}>
            <ListRow
              title={formatRelativeDate(entry.startedAt, today)}
              subtitle={joinDetails(
                formatEntryRange(entry),
                entry.invoiceName && `On ${entry.invoiceName}`,
              )}
              value={formatMinutes(getMinutes(entry))}
              onPress={() => editEntry(entry)}
            />
            <Divider />
          </Fragment>
        ))}
        <ListRow
          title="Total"
          value={
            <AppText variant="header" isTabular>
              {formatMinutes(sumBy(entries, getMinutes))}
            </AppText>
          }
        />
      </View>
    );

  return (
    <Sheet
      title="Time worked"
      subtitle={joinDetails(
        `Booked ${formatShortDate(job.startAt, today)}, ${formatJobTimeRange(job)}`,
        formatJobPrice(job, formatAmount),
      )}
      icon="stopwatch"
      footer={<Button label="Add time" icon="add" variant="tinted" onPress={addEntry} />}
      onClose={onClose}
    >
      <QueryBoundary query={query} isInline>
        {renderEntries}
      </QueryBoundary>
    </Sheet>
  );
};

/** Lists the job's time entries. Resolves when the sheet closes. */
const showTimeSheet = (job) => openOverlay((close) => <TimeSheet job={job} onClose={close} />);

export default showTimeSheet;
