export const EstimateList = () => null; // PENDING
export const EstimateCards = () => null; // PENDING
