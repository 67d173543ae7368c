import { Screen } from "../../components/index.js";

// PENDING
const BusinessProfileScreen = () => <Screen title="BusinessProfile" />;

export default BusinessProfileScreen;
