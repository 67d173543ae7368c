import { memo } from "react";
import { AppText, IconBox, RecordCard } from "../../../components/index.js";
import { formatShortDate } from "../../../helpers/dates.js";
import { joinDetails } from "../../../helpers/text.js";
import { NO_RATE_STATUS } from "../constants.js";
import useDistanceUnit from "../hooks/useDistanceUnit.js";
import formatShortAddress from "../lib/formatShortAddress.js";
import { formatDistance } from "../lib/miles.js";

const formatEndpoints = (trip) => {
  const [origin, destination] = [trip.origin, trip.destination].map(formatShortAddress);
  if (origin && destination) return `${origin} to ${destination}`;
  return destination ? `To ${destination}` : origin && `From ${origin}`;
};

const TripCard = ({ trip, onPress }) => {
  const unit = useDistanceUnit();
  return (
    <RecordCard
      leading={<IconBox icon={trip.source === "gps" ? "navigate" : "car"} />}
      title={trip.purpose}
      subtitle={joinDetails(formatShortDate(trip.date, trip.date), formatEndpoints(trip))}
      amountCents={trip.valueCents}
      status={trip.valueCents === null ? NO_RATE_STATUS : null}
      trailing={
        <AppText variant="secondary" color="textMuted" isTabular>
          {formatDistance(trip.miles, unit)}
        </AppText>
      }
      onPress={() => onPress(trip.id)}
    />
  );
};

export default memo(TripCard);
