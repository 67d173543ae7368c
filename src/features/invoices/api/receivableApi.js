import { toLocalDate } from "../../../helpers/dates.js";
import { PAGE_SQL } from "../../../helpers/searchText.js";
import { sumBalancesByAge } from "../lib/aging.js";
import { buildAccountsSql } from "./balanceQueries.js";
import { OPEN_INVOICE_SQL } from "./invoiceQueries.js";

const receivableApi = {
  /** The open invoices' balances by age. */
  listAgeGroups: async ({ database, clock }) =>
    sumBalancesByAge(
      await database.getAll(
        `SELECT dueDate, sum(balanceCents) AS balanceCents FROM invoices
         WHERE ${OPEN_INVOICE_SQL} GROUP BY dueDate`,
      ),
      toLocalDate(clock.getNow()),
    ),

  /** The clients who owe money or have credit, longest overdue first. */
  listClientAccounts: ({ database, clock }, { limit = -1, offset = 0 } = {}) =>
    database.getAll(
      `SELECT *, clientId AS id, (SELECT name FROM clients WHERE id = clientId) AS clientName
       FROM (${buildAccountsSql("1")} GROUP BY clientId
             ORDER BY firstDueDate NULLS LAST, balanceCents DESC, clientId ${PAGE_SQL})`,
      [toLocalDate(clock.getNow()), limit, offset],
    ),
};

export default receivableApi;
