import { Screen } from "../../components/index.js";

// PENDING
const MoreScreen = () => <Screen title="More" isTab />;

export default MoreScreen;
