import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import profileApi from "../api/profileApi.js";

const useIsCurrencyFixed = () =>
  useDatabaseQuery(["isCurrencyFixed"], profileApi.getIsCurrencyFixed);

export default useIsCurrencyFixed;
