import { Screen } from "../../components/index.js";

// PENDING
const MoneyScreen = () => <Screen title="Money" isTab />;

export default MoneyScreen;
