import { Screen } from "../../components/index.js";

// PENDING
const JobBillingScreen = () => <Screen title="JobBilling" />;

export default JobBillingScreen;
