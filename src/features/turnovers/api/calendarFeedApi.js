import { toLocalDate } from "../../../helpers/dates.js";
import { requireRecord } from "../../../helpers/errors.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { requireProperty } from "../../properties/api/propertyRows.js";
import { insertDueJobs } from "../../recurrence/api/generateJobs.js";
import { checkFeeds, encodeKindChoices, readFeedEvents } from "./feedEvents.js";
import { readFeeds, writeStays } from "./stayRows.js";

const readFeedRows = ({ database, clock }, propertyId) =>
  database.getAll(
    `SELECT *, (SELECT name FROM properties WHERE id = propertyId) AS propertyName, (
       SELECT COUNT(*) FROM stays WHERE stays.propertyId = calendarFeeds.propertyId
         AND checkoutDate >= ? AND +feedId = calendarFeeds.id AND NOT isMissing
     ) AS stayCount
     FROM calendarFeeds WHERE propertyId = COALESCE(?, propertyId) ORDER BY rowid`,
    [toLocalDate(clock.getNow()), propertyId],
  );

/** A feed is a calendar of the phone that a property follows. The app only reads it. */
const calendarFeedApi = {
  /** The feeds of one property, or all, each with its `problem` and its upcoming `stayCount`. */
  listFeeds: async (services, propertyId) =>
    checkFeeds(services, await readFeedRows(services, propertyId)),

  /** Resolves to `{ hasPermission, calendars }`. Read-only ones, as subscriptions are, come first. */
  listCalendars: async ({ calendar, database }) => {
    if (!(await calendar.hasPermission())) return { hasPermission: false, calendars: [] };
    const { calendarId: jobCalendarId } = await readProfile(database);
    const calendars = (await calendar.listAllCalendars())
      .filter(({ id }) => id !== jobCalendarId)
      .sort((first, second) => second.isReadOnly - first.isReadOnly);
    return { hasPermission: true, calendars };
  },

  /** The result of readFeedEvents, with the choices of the feed `feedId` if there is one. */
  previewCalendar: async (services, calendarId, feedId) => {
    const feed = await services.database.getFirst("SELECT * FROM calendarFeeds WHERE id = ?", [
      feedId,
    ]);
    return readFeedEvents(services, { ...feed, calendarId });
  },

  /**
   * Follows `calendarId`, in place of the feed `feedId` if given, and books its turnovers. `kinds`
   * is as in the preview. Resolves to the feed's id.
   */
  followCalendar: async (services, { propertyId, feedId, calendarId, kinds = [] }) => {
    const { calendars } = await calendarFeedApi.listCalendars(services);
    const { title } = requireRecord(
      calendars.find(({ id }) => id === calendarId),
      "calendar",
      calendarId,
    );
    const columns = {
      calendarId,
      title,
      kindChoicesJson: await encodeKindChoices(services, kinds),
    };
    const feeds = await readFeedRows(services, propertyId);
    const previousFeed =
      feeds.find(({ id }) => id === feedId) ?? feeds.find((feed) => feed.calendarId === calendarId);
    const id = previousFeed?.id ?? services.crypto.createId();
    const readings = await readFeeds(services, [
      ...feeds.filter((feed) => feed !== previousFeed),
      { id, propertyId, ...columns },
    ]);

    await services.database.runTransaction(async (transaction) => {
      const now = services.clock.getNow();
      await requireProperty(transaction, propertyId);
      if (previousFeed) await transaction.updateRow("calendarFeeds", id, columns);
      else
        await transaction.insertRow("calendarFeeds", {
          id,
          propertyId,
          ...columns,
          createdAt: now,
        });
      // Event ids are valid only in their own calendar.
      if (previousFeed?.calendarId !== calendarId) {
        await transaction.run("UPDATE stays SET eventId = NULL WHERE feedId = ?", [id]);
      }
      await writeStays(services, transaction, { propertyId, readings, now });
      await insertDueJobs(services, transaction);
    });
    return id;
  },

  /** Its jobs remain. So do its stays that had one, so that following again doubles none. */
  unfollowCalendar: ({ database }, feedId) =>
    database.runTransaction(async (transaction) => {
      await transaction.run(
        `UPDATE stays SET feedId = NULL, eventId = NULL
         WHERE feedId = ? AND NOT isPending AND NOT isMissing`,
        [feedId],
      );
      await transaction.deleteRow("calendarFeeds", feedId);
    }),

  /** Reads every feed and applies its changes. With none, it writes nothing. */
  syncFeeds: async (services) => {
    const readings = await readFeeds(services, await readFeedRows(services));
    if (readings.length === 0) return;
    await services.database.runTransaction(async (transaction) => {
      for (const propertyId of new Set(readings.map(({ feed }) => feed.propertyId))) {
        await writeStays(services, transaction, {
          propertyId,
          readings,
          now: services.clock.getNow(),
        });
      }
      await insertDueJobs(services, transaction);
    });
  },
};

export default calendarFeedApi;
