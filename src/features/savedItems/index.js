export const SavedItemSheet = () => null; // PENDING
