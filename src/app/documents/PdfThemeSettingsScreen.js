import { Screen } from "../../components/index.js";

// PENDING
const PdfThemeSettingsScreen = () => <Screen title="PdfThemeSettings" />;

export default PdfThemeSettingsScreen;
