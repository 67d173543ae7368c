import { Screen } from "../../components/index.js";

// PENDING
const InsightsScreen = () => <Screen title="Insights" isTab />;

export default InsightsScreen;
