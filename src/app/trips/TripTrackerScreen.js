import { Screen } from "../../components/index.js";

// PENDING
const TripTrackerScreen = () => <Screen title="TripTracker" />;

export default TripTrackerScreen;
