import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import invoiceApi from "../api/invoiceApi.js";

const useInvoiceDetail = (invoiceId) =>
  useDatabaseQuery(["invoiceDetail", invoiceId], (services) =>
    invoiceApi.getInvoiceDetail(services, invoiceId),
  );

export default useInvoiceDetail;
