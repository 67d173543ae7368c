import { Screen } from "../../components/index.js";

// PENDING
const SavedItemsScreen = () => <Screen title="SavedItems" />;

export default SavedItemsScreen;
