import { Screen } from "../../components/index.js";

// PENDING
const EstimateDetailScreen = () => <Screen title="EstimateDetail" />;

export default EstimateDetailScreen;
