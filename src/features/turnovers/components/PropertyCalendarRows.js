import { useNavigation } from "@react-navigation/native";
import { ListRow, RowGroup } from "../../../components/index.js";
import { formatCount } from "../../../helpers/text.js";
import ROUTES from "../../../routes/routeNames.js";
import { FEED_PROBLEMS } from "../constants.js";
import { useCalendarFeeds } from "../hooks/useCalendarFeeds.js";
import { useMissingStayItems } from "../hooks/useTurnoverItems.js";

/** The calendars that a property follows. Without any, `isOffered` shows one row that adds one. */
const PropertyCalendarRows = ({ propertyId, isOffered }) => {
  const navigation = useNavigation();
  const { data: feeds } = useCalendarFeeds(propertyId);
  const missingStayItems = useMissingStayItems(propertyId);
  const openFeed = (feedId) => navigation.navigate(ROUTES.CALENDAR_FEED, { propertyId, feedId });
  if (!feeds || (feeds.length === 0 && !isOffered)) return null;

  return (
    <RowGroup>
      {missingStayItems.map(({ key, ...item }) => (
        <ListRow key={key} {...item} />
      ))}
      {feeds.map(({ id, title, problem, stayCount }) => (
        <ListRow
          key={id}
          icon={problem ? "warning" : "calendar"}
          tone={problem ? "warning" : "success"}
          title={problem ? `Can't read “${title}”` : `Follows “${title}”`}
          subtitle={FEED_PROBLEMS[problem] ?? formatCount(stayCount, "upcoming checkout")}
          onPress={() => openFeed(id)}
        />
      ))}
      {feeds.length === 0 && (
        <ListRow
          icon="calendar"
          title="Follow a host's calendar"
          subtitle="Each checkout books its own turnover"
          onPress={openFeed}
        />
      )}
    </RowGroup>
  );
};

export default PropertyCalendarRows;
