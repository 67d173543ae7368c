import { PagedList } from "../../../components/index.js";
import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import searchApi from "../api/searchApi.js";
import NoMatches from "./NoMatches.js";
import RESULT_TYPES from "./resultTypes.js";

const MatchList = ({ type, query }) => {
  const matchesQuery = usePagedQuery(["matches", type, query], (services, page) =>
    searchApi.listMatches(services, { type, query, ...page }),
  );
  return (
    <PagedList
      query={matchesQuery}
      emptyState={<NoMatches />}
      renderItem={({ item }) => RESULT_TYPES[type].renderCard(item)}
    />
  );
};

export default MatchList;
