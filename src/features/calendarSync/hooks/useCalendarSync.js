import useReconciliation from "../../../database/hooks/useReconciliation.js";
import calendarSyncApi from "../api/calendarSyncApi.js";

const SOURCE_TABLES = ["jobs", "clients", "properties", "businessProfile"];

const useCalendarSync = () => useReconciliation(calendarSyncApi.syncCalendar, SOURCE_TABLES);

export default useCalendarSync;
