import { PagedList } from "../../../components/index.js";
import useRecordNavigation from "../../../routes/useRecordNavigation.js";
import useMatches from "../hooks/useMatches.js";
import NoMatches from "./NoMatches.js";
import RESULT_TYPES from "./resultTypes.js";

const MatchList = ({ type, query }) => {
  const recordNavigation = useRecordNavigation();
  const matchesQuery = useMatches(type, query);
  return (
    <PagedList
      query={matchesQuery}
      emptyState={<NoMatches />}
      renderItem={({ item }) => RESULT_TYPES[type].renderCard(item, recordNavigation)}
    />
  );
};

export default MatchList;
