import { memo } from "react";
import { AppText, RecordCard, useCurrency } from "../../../components/index.js";
import { formatShortDate, formatTime, toLocalDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { formatJobPrice, getEffectivePrice } from "../../properties/lib/jobPrice.js";
import { JOB_STATUS_CONFIG } from "../constants.js";
import { formatJobTitle } from "../lib/jobText.js";

/** A job in a list that spans days. `job` is a row with `clientName`. */
const JobCard = ({ job, hasClientName = true, onPress }) => {
  const today = useToday();
  const { formatAmount } = useCurrency();
  const date = formatShortDate(job.startAt, today);
  const isUpcoming = job.status === "scheduled" && toLocalDate(job.startAt) >= today;
  const { priceCents, hourlyRateCents } = getEffectivePrice(job);
  return (
    <RecordCard
      title={formatJobTitle(job)}
      subtitle={
        hasClientName
          ? joinDetails(date, isUpcoming && formatTime(job.startAt), job.clientName)
          : joinDetails(date, formatTime(job.startAt), !job.propertyName && job.address)
      }
      amountCents={priceCents}
      trailing={
        hourlyRateCents ? (
          <AppText variant="secondary" isTabular>
            {formatJobPrice(job, formatAmount)}
          </AppText>
        ) : null
      }
      status={JOB_STATUS_CONFIG[job.status]}
      onPress={() => onPress(job.id)}
    />
  );
};

export default memo(JobCard);
