import { Screen } from "../../components/index.js";

// PENDING
const TaxExportScreen = () => <Screen title="TaxExport" />;

export default TaxExportScreen;
