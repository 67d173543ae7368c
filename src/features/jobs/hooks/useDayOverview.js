import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobApi from "../api/jobApi.js";

const useDayOverview = (today) =>
  useDatabaseQuery(["dayOverview", today], (services) => jobApi.getDayOverview(services, today));

export default useDayOverview;
