import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import invoiceApi from "../api/invoiceApi.js";

const useInvoice = (invoiceId) =>
  useDatabaseQuery(["invoice", invoiceId], (services) =>
    invoiceApi.getInvoice(services, invoiceId),
  );

export default useInvoice;
