import { Screen } from "../../components/index.js";

// PENDING
const TemplateEditorScreen = () => <Screen title="TemplateEditor" />;

export default TemplateEditorScreen;
