import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { formatDateRange } from "../../../helpers/dates.js";
import { formatCount } from "../../../helpers/text.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { useToday } from "../../../services/hooks/useClock.js";
import timeOffApi from "../api/timeOffApi.js";
import { countUnnotifiedClients } from "../lib/describeTimeOff.js";

/** The nearest time off that skips work of a client who has not been told. */
const useTimeOffItems = () => {
  const { openTimeOff } = useRecordNavigation();
  const today = useToday();
  const { data: periods } = useDatabaseQuery(["upcomingTimeOff"], timeOffApi.listUpcomingPeriods);
  const period = periods?.find(countUnnotifiedClients);
  if (!period) return [];

  return [
    {
      key: "timeOff",
      icon: "airplane",
      title: `${formatCount(countUnnotifiedClients(period), "client")} to tell`,
      subtitle: `You're off ${formatDateRange(period.startDate, period.endDate, today)}`,
      onPress: () => openTimeOff(period.id),
    },
  ];
};

export default useTimeOffItems;
