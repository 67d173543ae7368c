export { default as invoiceApi } from "./api/invoiceApi.js";
export { default as paymentApi } from "./api/paymentApi.js";
export { INVOICE_STATUS_CONFIG, PAYMENT_METHOD_LABELS } from "./constants.js";
export { default as useInvoiceSummary } from "./hooks/useInvoiceSummary.js";
export { paymentSchema } from "./lib/paymentSchema.js";
export const InvoiceCard = () => null; // PENDING
export const InvoiceCards = () => null; // PENDING
export const ClientBalanceCard = () => null; // PENDING
export const PaymentFields = () => null; // PENDING
