import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import jobApi from "../api/jobApi.js";

const useUninvoicedSummary = () =>
  useDatabaseQuery(["uninvoicedSummary"], jobApi.getUninvoicedSummary);

export default useUninvoicedSummary;
