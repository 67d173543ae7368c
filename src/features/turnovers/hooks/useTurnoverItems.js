import { formatWeekdayDate } from "../../../helpers/dates.js";
import { formatCount, joinDetails } from "../../../helpers/text.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { useCalendarFeeds } from "./useCalendarFeeds.js";
import useMissingStayAction from "./useMissingStayAction.js";
import { useMissingStays } from "./useStays.js";

/** One item for the missing stays of `propertyId`, or of every property. */
export const useMissingStayItems = (propertyId) => {
  const today = useToday();
  const missingStayAction = useMissingStayAction();
  const stays = (useMissingStays().data ?? []).filter(
    (stay) => stay.propertyId === (propertyId ?? stay.propertyId),
  );
  if (stays.length === 0) return [];

  return [
    {
      key: "missingStays",
      icon: "help-circle",
      tone: "warning",
      title: `${formatCount(stays.length, "stay")} gone from the calendar`,
      subtitle: joinDetails(
        stays[0].propertyName,
        formatWeekdayDate(stays[0].checkoutDate, today),
        "Keep or cancel?",
      ),
      onPress: () => missingStayAction.run(stays),
    },
  ];
};

export const useFeedProblemItems = () => {
  const { openProperty } = useRecordNavigation();
  const feeds = (useCalendarFeeds().data ?? []).filter(({ problem }) => problem);
  if (feeds.length === 0) return [];

  return [
    {
      key: "feedProblems",
      icon: "calendar",
      tone: "warning",
      title: `${formatCount(feeds.length, "host calendar")} can't be read`,
      subtitle: `No new turnovers for ${feeds[0].propertyName}`,
      onPress: () => openProperty(feeds[0].propertyId),
    },
  ];
};
