import { Screen } from "../../components/index.js";
import { EstimateList } from "../../features/estimates/index.js";

const EstimateListScreen = ({ route }) => (
  <Screen title="Estimates">
    <EstimateList clientId={route.params.clientId} />
  </Screen>
);

export default EstimateListScreen;
