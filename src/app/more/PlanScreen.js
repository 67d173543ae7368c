import { Screen } from "../../components/index.js";

// PENDING
const PlanScreen = () => <Screen title="Plan" />;

export default PlanScreen;
