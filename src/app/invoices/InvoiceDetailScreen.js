import { Screen } from "../../components/index.js";

// PENDING
const InvoiceDetailScreen = () => <Screen title="InvoiceDetail" />;

export default InvoiceDetailScreen;
