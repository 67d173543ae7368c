import { PagedList } from "../../../components/index.js";
import useMatches from "../hooks/useMatches.js";
import NoMatches from "./NoMatches.js";
import RESULT_TYPES from "./resultTypes.js";

const MatchList = ({ type, query }) => {
  const matchesQuery = useMatches(type, query);
  return (
    <PagedList
      query={matchesQuery}
      emptyState={<NoMatches />}
      renderItem={({ item }) => RESULT_TYPES[type].renderCard(item)}
    />
  );
};

export default MatchList;
