import { Screen } from "../../components/index.js";

// PENDING
const JobFormScreen = () => <Screen title="JobForm" />;

export default JobFormScreen;
