import { memo } from "react";
import { CheckboxIcon, ListRow, RowAmount, StatusPill } from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { joinDetails, joinWithAnd } from "../../../helpers/text.js";
import { formatJobTitle } from "../../jobs/lib/jobText.js";

/** `onToggle` receives an array of job ids. */
const BillableJobRow = ({ job, today, isSelected, onToggle }) => (
  <ListRow
    role="checkbox"
    aria-checked={isSelected}
    leading={<CheckboxIcon isChecked={isSelected} />}
    title={formatRelativeDate(job.startAt, today)}
    subtitle={joinDetails(
      formatJobTitle(job),
      job.cancellationFeeCents && "Cancellation fee",
      job.address,
      job.estimateNumbers.length > 0 && `As signed in ${joinWithAnd(job.estimateNumbers)}`,
    )}
    trailing={null}
    value={
      job.unbilledCents === null ? (
        <StatusPill label="No price" tone="warning" />
      ) : (
        <RowAmount amountCents={job.unbilledCents} />
      )
    }
    onPress={() => onToggle([job.id])}
  />
);

export default memo(BillableJobRow);
