import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import taxExportApi from "../api/taxExportApi.js";

const useTaxSummary = (selectedYear) =>
  useDatabaseQuery(
    ["taxSummary", selectedYear],
    (services) => taxExportApi.getSummary(services, selectedYear),
    { keepsPreviousData: true },
  );

export default useTaxSummary;
