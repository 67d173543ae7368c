import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";

const useMonthlyRows = ({ name, filterYear, listRows }) =>
  usePagedQuery([name, "rows", filterYear], (services, page) =>
    listRows(services, { ...page, year: filterYear }),
  );

export default useMonthlyRows;
