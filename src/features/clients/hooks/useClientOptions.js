import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import clientApi from "../api/clientApi.js";

/** Archived clients are offered only as matches of a `query`. */
const useClientOptions = (query, limit) =>
  useDatabaseQuery(
    ["clientOptions", query, limit],
    (services) =>
      clientApi.listClients(services, {
        query,
        limit: limit + 1,
        isArchived: query.trim() ? null : false,
      }),
    { keepsPreviousData: true },
  );

export default useClientOptions;
