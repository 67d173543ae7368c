export const useInvoiceSummary = () => ({}); // PENDING
export const InvoiceCards = () => null; // PENDING
export const ClientBalanceCard = () => null; // PENDING
