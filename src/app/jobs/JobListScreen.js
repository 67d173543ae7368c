import { Screen } from "../../components/index.js";

// PENDING
const JobListScreen = () => <Screen title="JobList" />;

export default JobListScreen;
