import { useDatabaseQuery } from "../../../database/hooks/useDatabaseQuery.js";
import useReconciliation from "../../../database/hooks/useReconciliation.js";
import calendarFeedApi from "../api/calendarFeedApi.js";

const NO_TABLES = [];

/** Reads the followed calendars at launch and on resume. */
export const useFeedSync = () => useReconciliation(calendarFeedApi.syncFeeds, NO_TABLES);

/** Without `propertyId`, those of every property. */
export const useCalendarFeeds = (propertyId) =>
  useDatabaseQuery(["calendarFeeds", propertyId], (services) =>
    calendarFeedApi.listFeeds(services, propertyId),
  );

export const useDeviceCalendars = () =>
  useDatabaseQuery(["deviceCalendars"], calendarFeedApi.listCalendars);

export const useCalendarPreview = (calendarId, feedId) =>
  useDatabaseQuery(["calendarPreview", calendarId], (services) =>
    calendarFeedApi.previewCalendar(services, calendarId, feedId),
  );
