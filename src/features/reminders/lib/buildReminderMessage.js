import { formatShortDate } from "../../../helpers/dates.js";
import { formatMoney } from "../../../helpers/money.js";

const formatDueClause = (dueDate, today) => {
  if (dueDate === today) return "is due today";
  return `${dueDate < today ? "was" : "is"} due on ${formatShortDate(dueDate, today)}`;
};

/** Returns `{ subject, body }` of the message to the client. */
const buildReminderMessage = ({ invoice, client, profile, today }) => {
  const balance = formatMoney(invoice.balanceCents, profile.currency);
  const paymentLines = [
    profile.paymentInstructions && `How to pay: ${profile.paymentInstructions}`,
    profile.paymentLink && `Pay online: ${profile.paymentLink}`,
  ].filter(Boolean);
  const paragraphs = [
    `Hi ${client.name},`,
    `A friendly reminder that invoice ${invoice.number} ${formatDueClause(invoice.dueDate, today)}. ` +
      `The balance is ${balance}.`,
    paymentLines.join("\n") || "To arrange payment, just reply to this message.",
    "If you've already paid, please ignore this. Thank you!",
    profile.name,
  ];
  return {
    subject: `Reminder: invoice ${invoice.number} from ${profile.name}`,
    body: paragraphs.join("\n\n"),
  };
};

export default buildReminderMessage;
