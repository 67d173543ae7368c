import { Screen } from "../../components/index.js";

// PENDING
const ScheduleScreen = () => <Screen title="Schedule" isTab />;

export default ScheduleScreen;
