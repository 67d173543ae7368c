import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import insightApi from "../api/insightApi.js";

const useJobProfits = () => usePagedQuery(["jobProfits"], insightApi.listJobProfits);

export default useJobProfits;
