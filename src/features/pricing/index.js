export { default as DocumentCards } from "./components/DocumentCards.js";
export { default as DocumentClientField } from "./components/DocumentClientField.js";
export { default as DocumentTextSections } from "./components/DocumentTextSections.js";
export { default as JobPriceField } from "./components/JobPriceField.js";
export { default as LineItemsCard } from "./components/LineItemsCard.js";
export { default as OptionalAmountField } from "./components/OptionalAmountField.js";
export { default as PercentageField } from "./components/PercentageField.js";
export { default as PortionField } from "./components/PortionField.js";
export { default as PricingFields } from "./components/PricingFields.js";
export { default as PricingSummary } from "./components/PricingSummary.js";
export { default as TermsField } from "./components/TermsField.js";
export { default as TotalRows } from "./components/TotalRows.js";
export { default as useFormTotals } from "./hooks/useFormTotals.js";
export { default as useDefaultPricing } from "./hooks/useDefaultPricing.js";
export {
  listChosenIndexes,
  listChosenLines,
  selectOptions,
  toggleOption,
} from "./lib/lineOptions.js";
