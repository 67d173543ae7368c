import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import insightApi from "../api/insightApi.js";

const useHourlyEarnings = () => useDatabaseQuery(["hourlyEarnings"], insightApi.getHourlyEarnings);

export default useHourlyEarnings;
