import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { Avatar, RecordCard } from "../../../components/index.js";
import ROUTES from "../../../navigators/routeNames.js";
import formatClientSummary from "../lib/formatClientSummary.js";

const ARCHIVED_STATUS = { label: "Archived", tone: "neutral" };

const ClientCard = ({ client }) => {
  const navigation = useNavigation();
  return (
    <RecordCard
      leading={<Avatar name={client.name} />}
      title={client.name}
      subtitle={formatClientSummary(client)}
      status={client.isArchived ? ARCHIVED_STATUS : null}
      onPress={() => navigation.navigate(ROUTES.CLIENT_DETAIL, { clientId: client.id })}
    />
  );
};

export default memo(ClientCard);
