import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import invoiceApi from "../api/invoiceApi.js";

const useClientBalance = (clientId) =>
  useDatabaseQuery(["clientBalance", clientId], (services) =>
    invoiceApi.getClientBalance(services, clientId),
  );

export default useClientBalance;
