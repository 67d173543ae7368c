import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import { readIsPro } from "../api/quotas.js";

/** Undefined until it has loaded. */
const useIsPro = () =>
  useDatabaseQuery(["isPro"], (services) => readIsPro(services, services.database)).data;

export default useIsPro;
