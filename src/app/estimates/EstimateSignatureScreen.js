import { Screen } from "../../components/index.js";

// PENDING
const EstimateSignatureScreen = () => <Screen title="EstimateSignature" />;

export default EstimateSignatureScreen;
