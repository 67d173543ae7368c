import { PAGE_SQL } from "../../../helpers/searchText.js";
import { buildClientCondition, buildRelevanceOrder } from "../../clients/api/clientSearch.js";
import createNextStartFinder from "../../recurrence/api/createNextStartFinder.js";
import createJobHistorySql from "../../retention/api/createJobHistorySql.js";
import { CLIENT_BALANCE_SQL, CLIENT_BALANCES_SQL } from "../../invoices/api/balanceQueries.js";

const CLIENT_JOBS_SQL = "history.clientId = clients.id";

// A sort is a list of groups, which are read in turn until the page is full. Each is driven by an
// index, so no sort computes a value for every client.
const listGroups = (sort, { isPastSql, selectLastJobs }) =>
  ({
    name: [{}],
    balance: [
      {
        fromSql: `${CLIENT_BALANCES_SQL} AS balances CROSS JOIN clients ON id = clientId`,
        whereSql: "balances.balanceCents != 0",
        orderSql: "balances.balanceCents DESC, sortName, id",
      },
      { whereSql: `${CLIENT_BALANCE_SQL} = 0` },
    ],
    lastJob: [
      {
        fromSql: `(SELECT id AS jobId, clientId, startAt FROM jobs WHERE ${isPastSql}) AS pastJobs
          CROSS JOIN clients ON id = clientId`,
        whereSql: `jobId = (${selectLastJobs("id", CLIENT_JOBS_SQL)})`,
        orderSql: "startAt DESC",
      },
      { whereSql: `NOT EXISTS (${selectLastJobs("1", CLIENT_JOBS_SQL)})` },
    ],
  })[sort];

const clientOverviewApi = {
  /**
   * A page of clients with `balanceCents`, `lastJobAt` and `nextJobAt`. `sort` is "name", "balance"
   * (highest first) or "lastJob" (latest first). Clients without that value follow in name order.
   */
  listClients: async (services, options) => {
    const { database, clock } = services;
    const { limit, offset = 0, query = "", isArchived = false, sort = "name" } = options;
    const history = createJobHistorySql(clock.getNow());
    const condition = buildClientCondition(query);
    const groups = listGroups(sort, history).map(
      ({ fromSql = "clients", whereSql = "1", orderSql }) => {
        const order = orderSql ? { sql: orderSql, params: [] } : buildRelevanceOrder(query);
        return {
          sql: `SELECT * FROM (
          SELECT id FROM ${fromSql} WHERE isArchived = ? AND ${condition.sql} AND ${whereSql}
          ORDER BY ${order.sql} LIMIT +?)`,
          params: [isArchived, ...condition.params, ...order.params, offset + limit],
        };
      },
    );
    const clients = await database.getAll(
      `SELECT id, name, phone, email, address, isArchived, ${CLIENT_BALANCE_SQL} AS balanceCents,
         (${history.selectLastJobs("startAt", CLIENT_JOBS_SQL)}) AS lastJobAt,
         (${history.selectNextJob("startAt", CLIENT_JOBS_SQL)}) AS nextJobAt
       FROM (${groups.map(({ sql }) => sql).join(" UNION ALL ")} ${PAGE_SQL})
         CROSS JOIN clients USING (id)`,
      [...groups.flatMap(({ params }) => params), limit, offset],
    );
    const findNextStartAt = await createNextStartFinder(services, database);
    return clients.map((client) => ({
      ...client,
      nextJobAt: findNextStartAt({ clientId: client.id, nextJobAt: client.nextJobAt }),
    }));
  },
};

export default clientOverviewApi;
