import { Screen } from "../../components/index.js";

// PENDING
const TemplatesScreen = () => <Screen title="Templates" />;

export default TemplatesScreen;
