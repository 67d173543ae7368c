import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import clientApi from "../api/clientApi.js";

const useClient = (clientId) =>
  useDatabaseQuery(["client", clientId], (services) => clientApi.getClient(services, clientId), {
    isEnabled: Boolean(clientId),
  });

export default useClient;
