import { Screen } from "../../components/index.js";

// PENDING
const TripFormScreen = () => <Screen title="TripForm" />;

export default TripFormScreen;
