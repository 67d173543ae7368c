import { Screen } from "../../components/index.js";

// PENDING
const JobSignOffScreen = () => <Screen title="JobSignOff" />;

export default JobSignOffScreen;
