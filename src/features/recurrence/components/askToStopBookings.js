import { showDialog } from "../../../components/index.js";
import { formatCount, joinWithAnd } from "../../../helpers/text.js";

/**
 * Asks before the client or property `name` is archived. `counts` is a result of countUpcomingBookings.
 * Resolves to whether its bookings stop, or to null when cancelled.
 */
const askToStopBookings = async (name, { recurrenceCount, oneOffJobCount, feedCount }) => {
  const bookingTexts = [
    recurrenceCount > 0 && formatCount(recurrenceCount, "repeating job"),
    oneOffJobCount > 0 && formatCount(oneOffJobCount, "upcoming one-time job"),
    feedCount > 0 && formatCount(feedCount, "followed calendar"),
  ].filter(Boolean);
  if (bookingTexts.length === 0) return false;
  return showDialog({
    title: "Stop upcoming visits too?",
    message: `${name} has ${joinWithAnd(bookingTexts)}. If you only archive, the visits stay booked.`,
    choices: [
      { value: true, label: "Archive and stop visits" },
      { value: false, label: "Archive only", variant: "tinted" },
    ],
  });
};

export default askToStopBookings;
