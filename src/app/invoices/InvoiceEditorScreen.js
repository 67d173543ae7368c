import { Screen } from "../../components/index.js";

// PENDING
const InvoiceEditorScreen = () => <Screen title="InvoiceEditor" />;

export default InvoiceEditorScreen;
