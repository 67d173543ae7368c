import { Screen } from "../../components/index.js";

// PENDING
const ReminderSettingsScreen = () => <Screen title="ReminderSettings" />;

export default ReminderSettingsScreen;
