import { formatShortDate } from "../../../helpers/dates.js";
import { formatMoney } from "../../../helpers/money.js";
import { formatHowToPay, formatInvoiceLines } from "../../invoices/lib/clientMessages.js";

const formatDueClause = (dueDate, today) => {
  if (dueDate === today) return "is due today";
  return `${dueDate < today ? "was" : "is"} due on ${formatShortDate(dueDate, today)}`;
};

/** Returns `{ subject, body }` of a message about `invoices`, which asks for `dueCents`. */
const buildReminderMessage = ({ invoices, dueCents, creditCents, client, profile, today }) => {
  const [{ number, dueDate, isDeposit }] = invoices;
  const isSingle = invoices.length === 1;
  const creditClause =
    creditCents > 0 ? `, after your ${formatMoney(creditCents, profile.currency)} credit,` : "";
  const balanceSentence = `The ${invoices.some((invoice) => invoice.isDeposit) ? "amount due" : "balance"}${creditClause} is ${formatMoney(dueCents, profile.currency)}.`;
  const paragraphs = [
    `Hi ${client.name},`,
    isSingle
      ? `A friendly reminder that ${isDeposit ? "the deposit on " : ""}invoice ${number} ${formatDueClause(dueDate, today)}. ${balanceSentence}`
      : `A friendly reminder about these invoices:\n${formatInvoiceLines(invoices, profile, today)}\n${balanceSentence}`,
    formatHowToPay(profile),
    "If you've already paid, please ignore this. Thank you!",
    profile.name,
  ];
  return {
    subject: `Reminder: ${isSingle ? `invoice ${number}` : `${invoices.length} invoices`} from ${profile.name}`,
    body: paragraphs.join("\n\n"),
  };
};

export default buildReminderMessage;
