import { formatShortDate } from "../../../helpers/dates.js";

/** Returns `{ subject, body }`. It names no total, which can depend on options. */
const buildFollowUpMessage = ({ number, clientName, sentAt, validUntilDate }, profile, today) => ({
  subject: `Estimate ${number} from ${profile.name}`,
  body: [
    `Hi ${clientName}, this is ${profile.name}, following up on estimate ${number} from ${formatShortDate(sentAt, today)}.`,
    validUntilDate >= today && `The price holds until ${formatShortDate(validUntilDate, today)}.`,
    "Do you have any questions, or shall I book you in?",
  ]
    .filter(Boolean)
    .join(" "),
});

export default buildFollowUpMessage;
