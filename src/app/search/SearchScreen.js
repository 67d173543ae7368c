import { Screen } from "../../components/index.js";
import { SearchPanel } from "../../features/search/index.js";

const SearchScreen = () => (
  <Screen title="Search">
    <SearchPanel />
  </Screen>
);

export default SearchScreen;
