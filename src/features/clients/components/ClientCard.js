import { memo } from "react";
import { Avatar, RecordCard } from "../../../components/index.js";
import formatClientSummary from "../lib/formatClientSummary.js";

const ARCHIVED_STATUS = { label: "Archived", tone: "neutral" };

const ClientCard = ({ client, onPress }) => {
  return (
    <RecordCard
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={formatClientSummary(client)}
      status={client.isArchived ? ARCHIVED_STATUS : null}
      onPress={() => onPress(client.id)}
    />
  );
};

export default memo(ClientCard);
