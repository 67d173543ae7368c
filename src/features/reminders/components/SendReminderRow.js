import { confirmAction, ListRow, showActionSheet, useAction } from "../../../components/index.js";
import { formatRelativeDate } from "../../../helpers/dates.js";
import { useToday } from "../../../services/hooks/useClock.js";
import { isInvoiceOpen } from "../../invoices/lib/invoiceStatus.js";
import reminderApi from "../api/reminderApi.js";

const CHANNELS = [
  { channel: "phone", label: "Text message", icon: "chatbubble" },
  { channel: "email", label: "Email", icon: "mail" },
];

const chooseChannel = (client, channels) =>
  showActionSheet({
    title: "Send reminder",
    subtitle: "You can edit it before sending.",

    actions: channels.map(({ channel, ...action }) => ({
      ...action,
      subtitle: client[channel],
      onPress: () => channel,
    })),
  });

/** `invoice` is the result of invoiceApi.getInvoice. Renders nothing unless a balance is owed. */
const SendReminderRow = ({ invoice, onEditClient }) => {
  const today = useToday();
  const { client, lastReminderAt } = invoice;

  const offerClientForm = async () => {
    const isConfirmed = await confirmAction({
      title: "No phone or email",
      message: `Add a phone number or email for ${client.name} to send a reminder.`,
      confirmLabel: "Edit client",
    });
    if (isConfirmed) onEditClient(client.id);
  };

  const sendAction = useAction(async (services) => {
    const channels = CHANNELS.filter(({ channel }) => client[channel]);
    if (channels.length === 0) {
      await offerClientForm();
      return;
    }
    const channel =
      channels.length === 1 ? channels[0].channel : await chooseChannel(client, channels);
    if (channel) await reminderApi.sendReminder(services, invoice.id, channel);
  });

  if (!isInvoiceOpen(invoice)) return null;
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
