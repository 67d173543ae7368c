export { default as estimateApi } from "./api/estimateApi.js";
export { linkEstimateJob } from "./api/estimateRows.js";
export { default as EstimateCard } from "./components/EstimateCard.js";
export { default as EstimateCards } from "./components/EstimateCards.js";
export { default as EstimateList } from "./components/EstimateList.js";
export { ESTIMATE_STATUS_CONFIG } from "./constants.js";
export { default as useEstimate } from "./hooks/useEstimate.js";
