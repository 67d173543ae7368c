import expenseApi from "../../src/features/expenses/api/expenseApi.js";
import { TEST_DATE } from "./testData.js";

export const TEST_EXPENSE = {
  amountCents: 4_250,
  date: TEST_DATE,
  category: "supplies",
  vendor: "Harbor Hardware",
};

/** Resolves to the new expense's id. */
export const createTestExpense = (services, overrides) =>
  expenseApi.createExpense(services, { ...TEST_EXPENSE, ...overrides });
