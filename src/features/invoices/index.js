export { default as invoiceApi } from "./api/invoiceApi.js";
export { default as CreditBanner } from "./components/CreditBanner.js";
export { default as HowToPaySection } from "./components/HowToPaySection.js";
export { default as InvoiceCard } from "./components/InvoiceCard.js";
export { default as InvoiceCards } from "./components/InvoiceCards.js";
export { default as InvoiceFooter } from "./components/InvoiceFooter.js";
export { default as InvoiceLinks } from "./components/InvoiceLinks.js";
export { default as InvoiceList } from "./components/InvoiceList.js";
export { default as InvoiceSummaryCard } from "./components/InvoiceSummaryCard.js";
export { default as PaymentFields } from "./components/PaymentFields.js";
export { default as PaymentsSection } from "./components/PaymentsSection.js";
export { default as saveWithOverpaymentChoice } from "./components/saveWithOverpaymentChoice.js";
export { INVOICE_STATUS_CONFIG } from "./constants.js";
export { default as useClientBalance } from "./hooks/useClientBalance.js";
export { default as useDraftInvoiceItems } from "./hooks/useDraftInvoiceItems.js";
export { default as useInvoice } from "./hooks/useInvoice.js";
export { default as useInvoiceDetail } from "./hooks/useInvoiceDetail.js";
export { default as useInvoices } from "./hooks/useInvoices.js";
export { default as useInvoiceSummary } from "./hooks/useInvoiceSummary.js";
export {
  getInvoiceValues,
  isPricingLocked,
  PRICING_LOCKED_MESSAGE,
} from "./lib/invoiceEditRules.js";
export { paymentSchema } from "./lib/paymentSchema.js";
