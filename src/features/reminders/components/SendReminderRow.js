import {
  ListRow,
  showDialog,
  showToast,
  useAction,
  useCurrency,
} from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { useChannelChoice } from "../../contact/index.js";
import { paymentApi } from "../../invoices/index.js";
import reminderApi from "../api/reminderApi.js";

/** `invoice` is an open result of invoiceApi.getInvoiceDetail. */
const SendReminderRow = ({ invoice }) => {
  const today = useToday();
  const { formatAmount } = useCurrency();
  const { client, lastReminderAt, balanceCents, clientCreditCents } = invoice;
  const chooseChannel = useChannelChoice(client, "reminder");

  const offerCredit = () => {
    const isCovered = clientCreditCents >= balanceCents;
    return showDialog({
      title: `${client.name} has ${formatAmount(clientCreditCents)} of credit`,
      message: isCovered ? "It covers this invoice." : "It covers part of this invoice.",
      choices: [
        { value: "credit", label: "Use the credit" },
        ...(isCovered
          ? []
          : [{ value: "send", label: "Remind about the rest", variant: "tinted" }]),
      ],
    });
  };

  const sendAction = useAction(async (services) => {
    const choice = clientCreditCents > 0 ? await offerCredit() : "send";
    if (choice === "credit") {
      showToast(
        `${formatAmount(await paymentApi.applyCredit(services, invoice.id))} of credit applied`,
      );
    }
    const channel = choice === "send" && (await chooseChannel());
    if (channel) await reminderApi.sendReminder(services, invoice.id, channel);
  });

  return (
    <ListRow
      aria-label="Send reminder"
      icon="notifications"
      title="Send reminder"
      subtitle={
        lastReminderAt
          ? `Last reminder: ${formatRelativeDate(lastReminderAt, today)}`
          : "A polite text or email, ready to send"
      }
      onPress={sendAction.run}
    />
  );
};

export default SendReminderRow;
