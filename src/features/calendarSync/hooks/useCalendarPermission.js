import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";

const useCalendarPermission = (isEnabled) =>
  useDatabaseQuery(["calendarPermission"], ({ calendar }) => calendar.hasPermission(), {
    isEnabled,
  });

export default useCalendarPermission;
