import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobBillingApi from "../api/jobBillingApi.js";

const useUninvoicedJobs = (year) =>
  usePagedQuery(["uninvoicedJobs", year], (services, page) =>
    jobBillingApi.listUninvoicedJobs(services, { ...page, year }),
  );

export default useUninvoicedJobs;
