import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import insightApi from "../api/insightApi.js";

const useInsights = () => useDatabaseQuery(["insights"], insightApi.getOverview);

export default useInsights;
