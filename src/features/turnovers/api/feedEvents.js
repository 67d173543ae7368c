import { MS_PER_DAY } from "../../../helpers/dates.js";
import { FEED_FUTURE_DAY_COUNT, FEED_PAST_DAY_COUNT } from "../constants.js";
import { getEventKind, isStayByDefault } from "../lib/eventKinds.js";

/** Adds to each of `feeds` its `problem`: a key of FEED_PROBLEMS, or null. */
export const checkFeeds = async ({ calendar, platform }, feeds) => {
  if (feeds.length === 0) return [];
  const calendars = (await calendar.hasPermission()) ? await calendar.listAllCalendars() : null;
  const getProblem = ({ calendarId, title }) => {
    if (!calendarId) return "unlinked";
    if (!calendars) return "denied";
    const match = calendars.find(({ id }) => id === calendarId);
    // Android reuses the id of a deleted calendar.
    if (!match || (platform === "android" && match.title !== title)) return "missing";
    return match.isHidden ? "hidden" : null;
  };
  return feeds.map((feed) => ({ ...feed, problem: getProblem(feed) }));
};

const computeKindDigest = async ({ crypto }, kind) =>
  (await crypto.computeDigest(new TextEncoder().encode(kind))).slice(0, 8).join(".");

/** The `kindChoicesJson` of `kinds`, `[{ kind, isStay }]`: only those that differ from the default. */
export const encodeKindChoices = async (services, kinds) => {
  const choices = {};
  for (const { kind, isStay } of kinds) {
    if (isStay !== isStayByDefault(kind)) choices[await computeKindDigest(services, kind)] = isStay;
  }
  return JSON.stringify(choices);
};

/**
 * Resolves to the calendar's `events`, `[{ eventId, kind, checkInDate, checkoutDate }]` in checkout
 * order, and their `kinds`, `[{ kind, isStay }]`.
 */
export const readFeedEvents = async (services, { calendarId, kindChoicesJson = "{}" }) => {
  const now = services.clock.getNow();
  const calendarEvents = await services.calendar.listDatedEvents(
    calendarId,
    now - FEED_PAST_DAY_COUNT * MS_PER_DAY,
    now + FEED_FUTURE_DAY_COUNT * MS_PER_DAY,
  );
  const events = calendarEvents
    .sort((first, second) => Date.parse(first.endDate) - Date.parse(second.endDate))
    .map(({ id, title, startDate, endDate }) => ({
      eventId: id,
      kind: getEventKind(title),
      checkInDate: startDate,
      checkoutDate: endDate,
    }));
  const choices = JSON.parse(kindChoicesJson);
  const kinds = await Promise.all(
    [...new Set(events.map(({ kind }) => kind))].map(async (kind) => ({
      kind,
      isStay: choices[await computeKindDigest(services, kind)] ?? isStayByDefault(kind),
    })),
  );
  return { events, kinds };
};
