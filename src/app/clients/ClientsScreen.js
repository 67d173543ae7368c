import { Screen } from "../../components/index.js";

// PENDING
const ClientsScreen = () => <Screen title="Clients" />;

export default ClientsScreen;
