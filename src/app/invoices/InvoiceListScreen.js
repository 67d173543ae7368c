import { Screen } from "../../components/index.js";

// PENDING
const InvoiceListScreen = () => <Screen title="InvoiceList" />;

export default InvoiceListScreen;
