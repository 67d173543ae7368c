import { useState } from "react";
import { View } from "react-native";
import { Button, openOverlay, Sheet } from "../../../../components/index.js";
import { groupBy } from "../../../../helpers/arrays.js";
import ClientMessageRow from "./ClientMessageRow.js";

const ClientMessagesSheet = ({ title, entries, messageType, onClose }) => {
  const [notifiedClientIds, setNotifiedClientIds] = useState([]);
  return (
    <Sheet
      title={title}
      subtitle="Let your clients know"
      icon="checkmark"
      tone="success"
      footer={<Button label="Done" onPress={onClose} />}
      onClose={onClose}
    >
      <View>
        {groupBy(entries, (entry) => entry.clientId).map(([clientId, clientEntries]) => (
          <ClientMessageRow
            key={clientId}
            entries={clientEntries}
            messageType={messageType}
            isNotified={notifiedClientIds.includes(clientId)}
            onNotified={() => setNotifiedClientIds((ids) => [...ids, clientId])}
          />
        ))}
      </View>
    </Sheet>
  );
};

/** Lists the clients of `props.entries`, each with the text of `props.messageType`. */
const showClientMessages = (props) =>
  openOverlay((close) => <ClientMessagesSheet {...props} onClose={close} />);

export default showClientMessages;
