import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import clientApi from "../api/clientApi.js";

const useClientRecordCounts = (clientId) =>
  useDatabaseQuery(["clientRecordCounts", clientId], (services) =>
    clientApi.countClientRecords(services, clientId),
  );

export default useClientRecordCounts;
