import ROUTES from "../routeNames.js";

export default {
  [ROUTES.EXPENSE_FORM]: {
    getComponent: () => require("../../app/expenses/ExpenseFormScreen.js").default,
  },
};
