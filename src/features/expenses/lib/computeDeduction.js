import Big from "big.js";
import { roundCents } from "../../../helpers/money.js";
import { EXPENSE_CATEGORIES } from "../constants.js";

/** Returns `{ deductiblePct, deductibleCents }`. The percentage defaults to the category's. */
export const computeDeduction = (expense) => {
  const deductiblePct =
    expense.deductiblePct ?? EXPENSE_CATEGORIES[expense.category].defaultDeductiblePct;
  const deductibleCents = roundCents(new Big(expense.amountCents).times(deductiblePct).div(100));
  return { deductiblePct, deductibleCents };
};
