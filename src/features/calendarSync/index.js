export const CalendarSyncRow = () => null; // PENDING
export const useCalendarSync = () => ({}); // PENDING
