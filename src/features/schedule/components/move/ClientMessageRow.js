import { Button, ListRow, StatusPill, useAction } from "../../../../components/index.js";
import { formatShortDateTime } from "../../../../helpers/dates.js";
import { joinDetails } from "../../../../helpers/text.js";
import { useToday } from "../../../../services/hooks/useClock.js";
import contactApi from "../../../contact/api/contactApi.js";
import { messageApi } from "../../../messages/index.js";

/** One client's changed `entries`, with the ready text of `messageType`. */
const ClientMessageRow = ({ entries, messageType, isNotified, onNotified }) => {
  const today = useToday();
  const [{ clientName, clientPhone }] = entries;
  const textAction = useAction(async (services) => {
    const texts = await messageApi.getTexts(services, entries);
    await contactApi.openTextMessage(services, clientPhone, texts[messageType]);
    await onNotified(entries);
  });

  return (
    <ListRow
      icon={isNotified ? "checkmark" : "person"}
      tone={isNotified ? "success" : "neutral"}
      title={clientName}
      subtitle={joinDetails(
        isNotified && "Told",
        ...entries.map(({ startAt }) => formatShortDateTime(startAt, today)),
      )}
      value={
        clientPhone ? (
          <Button
            label="Text"
            aria-label={`Text ${clientName}`}
            icon="chatbubble"
            variant="tinted"
            isCompact
            onPress={textAction.run}
          />
        ) : (
          <StatusPill label="No phone" />
        )
      }
    />
  );
};

export default ClientMessageRow;
