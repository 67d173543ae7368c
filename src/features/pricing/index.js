export { default as DocumentCards } from "./components/DocumentCards.js";
export { default as LineItemsCard } from "./components/LineItemsCard.js";
export { default as OptionalAmountField } from "./components/OptionalAmountField.js";
export { default as PortionField } from "./components/PortionField.js";
export { default as PricingFields } from "./components/PricingFields.js";
export { default as PricingSummary } from "./components/PricingSummary.js";
export { default as useFormTotals } from "./hooks/useFormTotals.js";
