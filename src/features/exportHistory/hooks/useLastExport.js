import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import exportHistoryApi from "../api/exportHistoryApi.js";

const useLastExport = (year) =>
  useDatabaseQuery(["lastExport", year], (services) =>
    exportHistoryApi.getLastExport(services, year),
  );

export default useLastExport;
