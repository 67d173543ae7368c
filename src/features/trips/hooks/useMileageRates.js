import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import mileageRateApi from "../api/mileageRateApi.js";

const useMileageRates = () => useDatabaseQuery(["mileageRates"], mileageRateApi.listRates);

export default useMileageRates;
