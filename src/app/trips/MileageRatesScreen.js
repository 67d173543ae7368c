import { Screen } from "../../components/index.js";

// PENDING
const MileageRatesScreen = () => <Screen title="MileageRates" />;

export default MileageRatesScreen;
