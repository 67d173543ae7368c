import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import rebookApi from "../api/rebookApi.js";

const usePropertyDueDates = (clientId) =>
  useDatabaseQuery(["propertyDueDates", clientId], (services) =>
    rebookApi.getPropertyDueDates(services, clientId),
  );

export default usePropertyDueDates;
