import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobApi from "../api/jobApi.js";

const useUninvoicedJobs = () => usePagedQuery(["uninvoicedJobs"], jobApi.listUninvoicedJobs);

export default useUninvoicedJobs;
