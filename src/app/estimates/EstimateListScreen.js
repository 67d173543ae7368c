import { Screen } from "../../components/index.js";
import { useClient } from "../../features/clients/index.js";
import { EstimateList } from "../../features/estimates/index.js";
import { joinDetails } from "../../helpers/text.js";

const EstimateListScreen = ({ route }) => {
  const { clientId } = route.params;
  const { data: client } = useClient(clientId);
  return (
    <Screen title={joinDetails("Estimates", client?.name)}>
      <EstimateList clientId={clientId} />
    </Screen>
  );
};

export default EstimateListScreen;
