import { Screen } from "../../components/index.js";

// PENDING
const ClientDetailScreen = () => <Screen title="ClientDetail" />;

export default ClientDetailScreen;
