export { default as estimateApi } from "./api/estimateApi.js";
export { default as EstimateCard } from "./components/EstimateCard.js";
export { default as EstimateCards } from "./components/EstimateCards.js";
export { default as EstimateFooter } from "./components/EstimateFooter.js";
export { default as EstimateForm } from "./components/EstimateForm.js";
export { default as EstimateLinks } from "./components/EstimateLinks.js";
export { default as EstimateList } from "./components/EstimateList.js";
export { default as EstimateNotice } from "./components/EstimateNotice.js";
export { default as EstimateReview } from "./components/EstimateReview.js";
export { default as EstimateSummaryCard } from "./components/EstimateSummaryCard.js";
export { default as PriceChangeRows } from "./components/PriceChangeRows.js";
export { default as useEstimate } from "./hooks/useEstimate.js";
export { default as useFollowUpItems } from "./hooks/useFollowUpItems.js";
export {
  buildDuplicateValues,
  buildNewEstimateValues,
  buildRevisionValues,
} from "./lib/estimateFormValues.js";
export {
  applySelection,
  describeScope,
  getEstimateKindLabel,
  isDepositRequested,
  listPriceChangeRows,
  needsReview,
} from "./lib/estimateRules.js";
export { getEstimateValues } from "./lib/estimateSchema.js";
