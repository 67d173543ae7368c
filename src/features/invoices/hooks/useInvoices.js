import { usePagedQuery } from "../../../database/hooks/useDatabaseQuery.js";
import invoiceApi from "../api/invoiceApi.js";

/** `filters` is `{ filter?, clientId? }`. */
const useInvoices = (filters) =>
  usePagedQuery(["invoices", filters], (services, page) =>
    invoiceApi.listInvoices(services, { ...filters, ...page }),
  );

export default useInvoices;
