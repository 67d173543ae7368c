export const SendReminderButton = () => null; // PENDING
export const useReminderSync = () => ({}); // PENDING
