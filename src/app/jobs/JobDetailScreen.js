import { Screen } from "../../components/index.js";

// PENDING
const JobDetailScreen = () => <Screen title="JobDetail" />;

export default JobDetailScreen;
