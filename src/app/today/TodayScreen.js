import { Screen } from "../../components/index.js";

// PENDING
const TodayScreen = () => <Screen title="Today" isTab />;

export default TodayScreen;
