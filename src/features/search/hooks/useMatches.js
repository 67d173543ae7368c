import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import searchApi from "../api/searchApi.js";

const useMatches = (type, query) =>
  usePagedQuery(["matches", type, query], (services, page) =>
    searchApi.listMatches(services, { type, query, ...page }),
  );

export default useMatches;
