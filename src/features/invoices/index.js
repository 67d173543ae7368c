export { default as invoiceApi } from "./api/invoiceApi.js";
export { default as paymentApi } from "./api/paymentApi.js";
export { default as CreditBanner } from "./components/CreditBanner.js";
export { default as HowToPaySection } from "./components/HowToPaySection.js";
export { default as InvoiceCard } from "./components/InvoiceCard.js";
export { default as InvoiceCards } from "./components/InvoiceCards.js";
export { default as InvoiceFooter } from "./components/InvoiceFooter.js";
export { default as InvoiceLinks } from "./components/InvoiceLinks.js";
export { default as InvoiceList } from "./components/InvoiceList.js";
export { default as InvoiceSummaryCard } from "./components/InvoiceSummaryCard.js";
export { default as PaymentFields } from "./components/payments/PaymentFields.js";
export { default as PaymentsSection } from "./components/PaymentsSection.js";
export { default as AllocationsSection } from "./components/payments/AllocationsSection.js";
export {
  showClientPaymentSheet,
  showInvoicePaymentSheet,
  showInvoiceRefundSheet,
} from "./components/payments/paymentSheets.js";
export { default as PaymentSummaryCard } from "./components/payments/PaymentSummaryCard.js";
export { default as saveWithOverpaymentChoice } from "./components/payments/saveWithOverpaymentChoice.js";
export { default as AgeGroupsCard } from "./components/receivables/AgeGroupsCard.js";
export { default as ClientAccountCard } from "./components/receivables/ClientAccountCard.js";
export { INVOICE_STATUS_CONFIG } from "./constants.js";
export { default as useDraftInvoiceItems } from "./hooks/useDraftInvoiceItems.js";
export { default as useInvoice } from "./hooks/useInvoice.js";
export { default as useInvoiceDetail } from "./hooks/useInvoiceDetail.js";
export { default as useInvoices } from "./hooks/useInvoices.js";
export { default as useInvoiceSummary } from "./hooks/useInvoiceSummary.js";
export { default as useIssueActions } from "./hooks/useIssueActions.js";
export { default as usePayment } from "./hooks/usePayment.js";
export { default as usePaymentActions } from "./hooks/usePaymentActions.js";
export * from "./hooks/useReceivables.js";
export {
  getInvoiceValues,
  isPricingLocked,
  listEditedDates,
  PRICING_LOCKED_MESSAGE,
} from "./lib/invoiceEditRules.js";
export { paymentSchema } from "./lib/paymentSchema.js";
