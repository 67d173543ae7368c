export { default as expenseApi } from "./api/expenseApi.js";
export const ExpenseList = () => null; // PENDING
