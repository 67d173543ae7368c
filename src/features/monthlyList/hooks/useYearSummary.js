import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";

const useYearSummary = ({ name, summaryYear, getYearSummary }) =>
  useDatabaseQuery(
    [name, "summary", summaryYear],
    (services) => getYearSummary(services, summaryYear),
    { keepsPreviousData: true },
  );

export default useYearSummary;
