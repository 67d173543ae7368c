import { toInstant } from "../../../helpers/dates.js";
import {
  buildAllTermsCondition,
  buildIndexedTextCondition,
  buildRankedCandidates,
  hasDigit,
  isPrefixOf,
  PAGE_SQL,
  toWordStartTerms,
} from "../../../helpers/searchText.js";
import { buildClientCandidates, buildRelevanceOrder } from "../../clients/api/clientSearch.js";
import buildExpenseSearch from "../../expenses/api/buildExpenseSearch.js";
import { JOB_PROPERTY_NAME_SQL } from "../../jobs/api/jobLocation.js";
import { buildNearestJobsClauses, SIGNED_PRICE_SQL } from "../../jobs/api/jobQueries.js";

const NOON_MINUTE_OF_DAY = 12 * 60;
const DOCUMENT_COLUMNS = ["id", "number", "status", "totalCents", "clientName"];
const DOCUMENT_NOUNS = { invoices: ["invoices"], estimates: ["estimates", "quotes"] };
const COMPUTED_COLUMNS = {
  clientName: "(SELECT name FROM clients WHERE clients.id = clientId)",
  creditCents: "(SELECT creditCents FROM invoiceListItems AS item WHERE item.id = matches.id)",
  isArchived: "json(iif(isArchived, 'true', 'false'))",
};

const buildJsonArraySql = (columns, rowsSql) => {
  const pairs = columns.map((name) => `'${name}', ${COMPUTED_COLUMNS[name] ?? name}`);
  return `(SELECT json_group_array(json_object(${pairs})) FROM (${rowsSql}) AS matches)`;
};

const buildClientSearch = ({ query, limit, offset }) => {
  const candidates = buildClientCandidates(query, offset + limit);
  const order = buildRelevanceOrder(query);
  return {
    sql: buildJsonArraySql(
      ["id", "name", "phone", "email", "address", "isArchived"],
      `SELECT * FROM clients WHERE rowid IN (${candidates.sql}) ORDER BY ${order.sql} ${PAGE_SQL}`,
    ),
    params: [...candidates.params, ...order.params, limit, offset],
  };
};

// Nearest to noon today first, which lists today's jobs first and keeps the order between pages.
const buildJobSearch = (search) => {
  const { sql, params } = buildNearestJobsClauses(
    toInstant(search.today, NOON_MINUTE_OF_DAY),
    search,
  );
  const columns = [
    "id",
    "title",
    "propertyName",
    "startAt",
    "status",
    "priceCents",
    "signedPriceCents",
    "hourlyRateCents",
    "clientName",
  ];
  return {
    sql: buildJsonArraySql(
      columns,
      `SELECT *, ${JOB_PROPERTY_NAME_SQL} AS propertyName, ${SIGNED_PRICE_SQL} FROM jobs ${sql}`,
    ),
    params,
  };
};

const buildDocumentSearch = (table, columns, { query, terms, limit, offset, clientMatcher }) => {
  // "inv46" becomes "inv" and "46". The name of the document type matches every row.
  const splitTerms = terms
    .flatMap((term) => term.match(/\d+|\D+/g))
    .filter((term) => !DOCUMENT_NOUNS[table].some((noun) => isPrefixOf(term, noun)));
  // Digits can be in a client's name, but do not mean every client with them in a phone or ZIP code.
  const listConditions = (term) => [
    buildIndexedTextCondition(table, term),
    clientMatcher.buildCondition(term, hasDigit(term) ? "sortName" : "searchText"),
  ];
  const condition = buildAllTermsCondition(splitTerms, listConditions);
  const rank = buildAllTermsCondition(toWordStartTerms(splitTerms), listConditions);
  const numberTerm = splitTerms.findLast(hasDigit);
  // For "46", INV-0046 comes before INV-0146 and INV-0460, and these before matches by client.
  const order = numberTerm
    ? {
        sql: "searchText NOT LIKE ?, iif(instr(searchText, ?), printf('%40s', searchText), '~'), createdAt DESC",
        params: [`%${numberTerm}`, numberTerm],
      }
    : { sql: `NOT ${rank.sql}, createdAt DESC`, params: rank.params };
  const buildScan = ({ sql, params }) => ({
    sql: `SELECT rowid FROM ${table} WHERE ${sql} ORDER BY createdAt DESC`,
    params,
  });
  // A complete number names one document, which the unique index finds without a scan.
  const exactSql = `SELECT rowid FROM ${table} WHERE number IN (?, upper(?))`;
  const exactParams = [query, query];
  const candidates = numberTerm
    ? {
        sql: `${exactSql} UNION ALL SELECT * FROM (
          SELECT rowid FROM ${table} WHERE ${condition.sql}
          ORDER BY ${order.sql} LIMIT iif(EXISTS (${exactSql}) OR NOT ${condition.guard.sql}, 0, ?))`,
        params: [
          ...exactParams,
          ...condition.params,
          ...order.params,
          ...exactParams,
          ...condition.guard.params,
          offset + limit,
        ],
      }
    : buildRankedCandidates(buildScan, { condition, rank, rowCount: offset + limit });
  return {
    sql: buildJsonArraySql(
      [...DOCUMENT_COLUMNS, ...columns],
      `SELECT * FROM ${table} WHERE rowid IN (${candidates.sql})
       ORDER BY ${order.sql} ${PAGE_SQL}`,
    ),
    params: [...candidates.params, ...order.params, limit, offset],
  };
};

/**
 * By record type: a function from `{ query, terms, today, limit, offset, clientMatcher }` to
 * `{ sql, params }`, an SQL expression whose value is one page of matches as a JSON array.
 */
export const SEARCH_BUILDERS = {
  clients: buildClientSearch,
  jobs: buildJobSearch,
  invoices: (search) =>
    buildDocumentSearch(
      "invoices",
      [
        "paidCents",
        "writeOffCents",
        "balanceWriteOffCents",
        "balanceCents",
        "creditCents",
        "issueDate",
        "dueDate",
      ],
      search,
    ),
  estimates: (search) => buildDocumentSearch("estimates", ["createdAt"], search),
  expenses: buildExpenseSearch,
};
