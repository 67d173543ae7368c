import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import quickPaymentApi from "../api/quickPaymentApi.js";

const useRecentSales = () => useDatabaseQuery(["recentSales"], quickPaymentApi.listRecentSales);

export default useRecentSales;
