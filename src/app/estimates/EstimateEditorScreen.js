import { Screen } from "../../components/index.js";

// PENDING
const EstimateEditorScreen = () => <Screen title="EstimateEditor" />;

export default EstimateEditorScreen;
