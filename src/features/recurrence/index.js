export const useDeleteJobAction = () => ({ run: () => {}, isPending: false }); // PENDING
export const useBlockedOccurrences = () => ({}); // PENDING
export const BlockedOccurrenceCard = () => null; // PENDING
export const RecurrenceSummary = () => null; // PENDING
export const useRecurrenceGeneration = () => ({}); // PENDING
