import { Screen } from "../../components/index.js";
import { SavedItemList } from "../../features/savedItems/index.js";

const SavedItemsScreen = () => (
  <Screen title="Saved line items">
    <SavedItemList />
  </Screen>
);

export default SavedItemsScreen;
