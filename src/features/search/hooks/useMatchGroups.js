import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import searchApi from "../api/searchApi.js";

const useMatchGroups = (query, limit) =>
  useDatabaseQuery(
    ["matchGroups", query, limit],
    (services) => searchApi.listMatchGroups(services, { query, limit }),
    { keepsPreviousData: true },
  );

export default useMatchGroups;
