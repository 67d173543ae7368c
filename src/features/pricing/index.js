export { computeLineCents, computeTotals } from "./lib/computeTotals.js";
export const PricingFields = () => null; // PENDING
export const PricingSummary = () => null; // PENDING
export const LineItemsCard = () => null; // PENDING
