import { memo } from "react";
import { Icon, ListRow, StatusPill } from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { RowAmount } from "../../pricing/index.js";

/** `onToggle` receives an array of job ids. */
const BillableJobRow = ({ job, today, isSelected, onToggle }) => (
  <ListRow
    role="checkbox"
    aria-checked={isSelected}
    leading={
      <Icon
        name={isSelected ? "checkmark-circle" : "ellipse-outline"}
        size={26}
        color={isSelected ? "successText" : "textMuted"}
      />
    }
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
