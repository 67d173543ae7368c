export { default as recoverExpenseDraft } from "./api/recoverExpenseDraft.js";
export { default as ExpenseCard } from "./components/ExpenseCard.js";
export { default as ExpenseForm } from "./components/ExpenseForm.js";
export { default as ExpenseList } from "./components/ExpenseList.js";
export { useExpense, useExpenseGeneration, useJobCosts } from "./hooks/useExpenses.js";
