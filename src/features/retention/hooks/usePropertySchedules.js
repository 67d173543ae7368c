import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import rebookApi from "../api/rebookApi.js";

const usePropertySchedules = (clientId) =>
  useDatabaseQuery(["propertySchedules", clientId], (services) =>
    rebookApi.getPropertySchedules(services, clientId),
  );

export default usePropertySchedules;
