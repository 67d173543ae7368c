import { memo } from "react";
import { CheckboxIcon, ListRow, RowAmount, StatusPill } from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";

/** `onToggle` receives an array of job ids. */
const BillableJobRow = ({ job, today, isSelected, onToggle }) => (
  <ListRow
    role="checkbox"
    aria-checked={isSelected}
    leading={<CheckboxIcon isChecked={isSelected} />}
    title={formatRelativeDate(job.startAt, today)}
    subtitle={joinDetails(
      job.title,
      job.address,
      job.acceptedEstimateId && "Has a signed estimate",
    )}
    trailing={null}
    value={
      job.priceCents === null ? (
        <StatusPill label="No price" tone="warning" />
      ) : (
        <RowAmount amountCents={job.priceCents} />
      )
    }
    onPress={() => onToggle([job.id])}
  />
);

export default memo(BillableJobRow);
