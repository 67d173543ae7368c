import { Screen } from "../../components/index.js";

// PENDING
const BackupScreen = () => <Screen title="Backup" />;

export default BackupScreen;
