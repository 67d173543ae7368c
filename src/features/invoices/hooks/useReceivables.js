import { useDatabaseQuery, usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import invoiceApi from "../api/invoiceApi.js";
import receivableApi from "../api/receivableApi.js";

export const useAgeGroups = () => useDatabaseQuery(["ageGroups"], receivableApi.listAgeGroups);

export const useClientAccounts = () =>
  usePagedQuery(["clientAccounts"], receivableApi.listClientAccounts);

export const useClientAccount = (clientId) =>
  useDatabaseQuery(["clientAccount", clientId], (services) =>
    invoiceApi.getClientBalance(services, clientId),
  );
