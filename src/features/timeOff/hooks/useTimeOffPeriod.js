import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import timeOffApi from "../api/timeOffApi.js";

const useTimeOffPeriod = (id) =>
  useDatabaseQuery(["timeOffPeriod", id], (services) => timeOffApi.getPeriod(services, id));

export default useTimeOffPeriod;
