import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobBillingApi from "../api/jobBillingApi.js";

const useUninvoicedSummary = () =>
  useDatabaseQuery(["uninvoicedSummary"], jobBillingApi.getUninvoicedSummary);

export default useUninvoicedSummary;
