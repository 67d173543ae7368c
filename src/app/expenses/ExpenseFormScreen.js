import { Screen } from "../../components/index.js";

// PENDING
const ExpenseFormScreen = () => <Screen title="ExpenseForm" />;

export default ExpenseFormScreen;
