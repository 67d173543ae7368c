import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobBillingApi from "../api/jobBillingApi.js";

const useUninvoicedSummary = (year) =>
  useDatabaseQuery(["uninvoicedSummary", year], (services) =>
    jobBillingApi.getUninvoicedSummary(services, year),
  );

export default useUninvoicedSummary;
