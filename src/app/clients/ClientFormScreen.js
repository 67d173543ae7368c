import { Screen } from "../../components/index.js";

// PENDING
const ClientFormScreen = () => <Screen title="ClientForm" />;

export default ClientFormScreen;
