import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import scheduleApi from "../api/scheduleApi.js";

const useAgenda = (fromDate, toDate) =>
  useDatabaseQuery(
    ["agenda", fromDate, toDate],
    (services) => scheduleApi.getAgenda(services, fromDate, toDate),
    {
      keepsPreviousData: true,
    },
  );

export default useAgenda;
