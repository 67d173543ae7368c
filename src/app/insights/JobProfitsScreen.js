import { Screen } from "../../components/index.js";

// PENDING
const JobProfitsScreen = () => <Screen title="JobProfits" />;

export default JobProfitsScreen;
