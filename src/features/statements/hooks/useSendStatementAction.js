import { useAction } from "../../../components/index.js";
import { useChannelChoice } from "../../contact/index.js";
import statementApi from "../api/statementApi.js";

const useSendStatementAction = (client, period) => {
  const chooseChannel = useChannelChoice(client, "statement");
  return useAction(async (services) => {
    const channel = await chooseChannel();
    if (channel)
      await statementApi.sendStatement(services, { clientId: client.id, period }, channel);
  });
};

export default useSendStatementAction;
