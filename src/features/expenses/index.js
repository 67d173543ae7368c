export const ExpenseList = () => null; // PENDING
