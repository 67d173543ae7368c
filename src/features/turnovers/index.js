export { default as calendarFeedApi } from "./api/calendarFeedApi.js";
export { default as CalendarChooser } from "./components/CalendarChooser.js";
export { default as CalendarPreview } from "./components/CalendarPreview.js";
export { default as PropertyCalendarRows } from "./components/PropertyCalendarRows.js";
export { default as TurnoverBanner } from "./components/TurnoverBanner.js";
export { FEED_PROBLEMS } from "./constants.js";
export { useCalendarFeeds, useCalendarPreview, useFeedSync } from "./hooks/useCalendarFeeds.js";
export { useTurnoverFlags } from "./hooks/useStays.js";
export { useFeedProblemItems, useMissingStayItems } from "./hooks/useTurnoverItems.js";
