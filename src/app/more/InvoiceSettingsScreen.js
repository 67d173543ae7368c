import { Screen } from "../../components/index.js";

// PENDING
const InvoiceSettingsScreen = () => <Screen title="InvoiceSettings" />;

export default InvoiceSettingsScreen;
