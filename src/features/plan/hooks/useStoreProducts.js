import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import planApi from "../api/planApi.js";

const useStoreProducts = () => useDatabaseQuery(["storeProducts"], planApi.listProducts);

export default useStoreProducts;
