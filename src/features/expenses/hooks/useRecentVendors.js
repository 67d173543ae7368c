import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import expenseApi from "../api/expenseApi.js";

const useRecentVendors = () => useDatabaseQuery(["recentVendors"], expenseApi.listRecentVendors);

export default useRecentVendors;
