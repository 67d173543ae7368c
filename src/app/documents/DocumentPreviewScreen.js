import { Screen } from "../../components/index.js";

// PENDING
const DocumentPreviewScreen = () => <Screen title="DocumentPreview" />;

export default DocumentPreviewScreen;
