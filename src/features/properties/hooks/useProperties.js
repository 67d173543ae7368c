import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import propertyApi from "../api/propertyApi.js";

export const useProperties = (clientId) =>
  useDatabaseQuery(
    ["properties", clientId],
    (services) => propertyApi.listProperties(services, clientId),
    {
      isEnabled: Boolean(clientId),
    },
  );

export const useProperty = (id) =>
  useDatabaseQuery(["property", id], (services) => propertyApi.getProperty(services, id), {
    isEnabled: Boolean(id),
  });

export const useLastPhotographedJob = (id) =>
  useDatabaseQuery(["lastPhotographedJob", id], (services) =>
    propertyApi.getLastPhotographedJob(services, id),
  );
