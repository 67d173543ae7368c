import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobBillingApi from "../api/jobBillingApi.js";

const useUninvoicedJobs = () => usePagedQuery(["uninvoicedJobs"], jobBillingApi.listUninvoicedJobs);

export default useUninvoicedJobs;
