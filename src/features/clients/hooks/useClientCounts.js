import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import clientApi from "../api/clientApi.js";

const useClientCounts = (query) =>
  useDatabaseQuery(
    ["clientCounts", query],
    async (services) => ({ query, ...(await clientApi.countClients(services, query)) }),
    { keepsPreviousData: true },
  );

export default useClientCounts;
