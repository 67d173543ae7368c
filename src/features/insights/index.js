export { default as HourlyEarningsSection } from "./components/HourlyEarningsSection.js";
export { default as JobProfitRow } from "./components/JobProfitRow.js";
export { default as JobProfitsSection } from "./components/JobProfitsSection.js";
export { default as RevenueCard } from "./components/RevenueCard.js";
export { default as TopClientsSection } from "./components/TopClientsSection.js";
export { NO_JOB_PROFITS_MESSAGE } from "./constants.js";
export { default as useInsights } from "./hooks/useInsights.js";
export { default as useJobProfits } from "./hooks/useJobProfits.js";
