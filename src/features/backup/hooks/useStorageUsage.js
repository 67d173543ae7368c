import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import storageApi from "../api/storageApi.js";

const useStorageUsage = (year) =>
  useDatabaseQuery(["storageUsage", year], (services) => storageApi.getUsage(services, year), {
    keepsPreviousData: true,
  });

export default useStorageUsage;
