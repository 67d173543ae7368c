export { default as showQuickPaymentSheet } from "./components/showQuickPaymentSheet.js";
