import { Screen } from "../../components/index.js";

// PENDING
const ClientImportScreen = () => <Screen title="ClientImport" />;

export default ClientImportScreen;
