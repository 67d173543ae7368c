import { Screen } from "../../components/index.js";

// PENDING
const SearchScreen = () => <Screen title="Search" />;

export default SearchScreen;
