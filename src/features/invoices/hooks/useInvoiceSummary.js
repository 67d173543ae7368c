import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import invoiceApi from "../api/invoiceApi.js";

const useInvoiceSummary = () => useDatabaseQuery(["invoiceSummary"], invoiceApi.getSummary);

export default useInvoiceSummary;
