import { Screen } from "../../components/index.js";

// PENDING
const EstimateListScreen = () => <Screen title="EstimateList" />;

export default EstimateListScreen;
