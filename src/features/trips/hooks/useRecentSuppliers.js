import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import listRecentSuppliers from "../api/listRecentSuppliers.js";

const useRecentSuppliers = () => useDatabaseQuery(["recentSuppliers"], listRecentSuppliers);

export default useRecentSuppliers;
