import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import clientApi from "../api/clientApi.js";

const useClientOptions = (query, limit) =>
  useDatabaseQuery(
    ["clientOptions", query, limit],
    (services) => clientApi.listClients(services, { query, limit: limit + 1 }),
    { keepsPreviousData: true },
  );

export default useClientOptions;
