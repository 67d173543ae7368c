import { toInstant } from "../../../helpers/dates.js";
import {
  buildSearchCondition,
  buildTermCondition,
  parseSearchTerms,
} from "../../../helpers/searchText.js";
import { buildNearestJobsClauses } from "../../jobs/api/jobQueries.js";

const NOON_MINUTE_OF_DAY = 12 * 60;
const DOCUMENT_COLUMNS = ["id", "number", "status", "totalCents", "clientName"];
const COMPUTED_COLUMNS = {
  clientName: "(SELECT name FROM clients WHERE clients.id = clientId)",
  isArchived: "json(iif(isArchived, 'true', 'false'))",
};

const hasDigit = (text) => /\d/.test(text);

const buildJsonArraySql = (columns, rowsSql) => {
  const pairs = columns.map((name) => `'${name}', ${COMPUTED_COLUMNS[name] ?? name}`);
  return `(SELECT json_group_array(json_object(${pairs})) FROM (${rowsSql}))`;
};

// Matches in the name, which ends at the first space of searchText, come first.
const buildClientSearch = ({ query, terms, limit, offset }) => {
  const condition = buildSearchCondition("searchText", query);
  return {
    sql: buildJsonArraySql(
      ["id", "name", "phone", "email", "address", "isArchived"],
      `SELECT * FROM clients WHERE ${condition.sql}
       ORDER BY isArchived, instr(searchText, ?) > instr(searchText || ' ', ' '), sortName, rowid
       LIMIT ? OFFSET ?`,
    ),
    params: [...condition.params, terms[0], limit, offset],
  };
};

// Nearest to noon today first, which lists today's jobs first and keeps the order between pages.
const buildJobSearch = (search) => {
  const { sql, params } = buildNearestJobsClauses(
    toInstant(search.today, NOON_MINUTE_OF_DAY),
    search,
  );
  const columns = ["id", "title", "address", "startAt", "status", "priceCents", "clientName"];
  return { sql: buildJsonArraySql(columns, `SELECT * FROM jobs ${sql}`), params };
};

const buildDocumentSearch = (table, columns, { query, terms, limit, offset }) => {
  // "inv46" becomes "inv" and "46", which both occur in "inv0046".
  const splitTerms = parseSearchTerms(terms.join(" ").replace(/\d+/g, " $& "));
  const numberTerm = splitTerms.findLast(hasDigit);
  // For "46", INV-0046 comes before INV-0146 and INV-0460.
  const order = numberTerm
    ? { sql: "searchText NOT LIKE ?, length(searchText), searchText", params: [`%${numberTerm}`] }
    : { sql: "createdAt DESC", params: [] };
  // Digits mean the document's number, not every client with them in a phone or ZIP code.
  // The number is tested first, because its prefix matches every row.
  const condition = buildTermCondition([...splitTerms].reverse(), (term) => !hasDigit(term));
  // A complete number names one document, which the unique index finds without a scan.
  const exactSql = `SELECT rowid FROM ${table} WHERE number IN (?, upper(?))`;
  const exactParams = [query, query];
  return {
    sql: buildJsonArraySql(
      [...DOCUMENT_COLUMNS, ...columns],
      `SELECT * FROM ${table} WHERE rowid IN (${exactSql} UNION ALL SELECT * FROM (
         SELECT rowid FROM ${table} WHERE ${condition.sql}
         ORDER BY ${order.sql} LIMIT iif(EXISTS (${exactSql}), 0, ?)
       )) ORDER BY ${order.sql} LIMIT ? OFFSET ?`,
    ),
    params: [
      ...[...exactParams, ...condition.params, ...order.params, ...exactParams, offset + limit],
      ...[...order.params, limit, offset],
    ],
  };
};

/**
 * By record type: a function from `{ query, terms, today, limit, offset }` to `{ sql, params }`,
 * an SQL expression whose value is one page of matches as a JSON array.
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
        "issueDate",
        "dueDate",
      ],
      search,
    ),
  estimates: (search) => buildDocumentSearch("estimates", ["createdAt"], search),
};
