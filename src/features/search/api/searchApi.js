import { toInstant, toLocalDate } from "../../../helpers/dates.js";
import {
  buildSearchCondition,
  buildTermCondition,
  parseSearchTerms,
} from "../../../helpers/searchText.js";
import { SEARCH_TYPES, splitDocumentTerms } from "../lib/searchTerms.js";

const CLIENT_NAME_SQL = "(SELECT name FROM clients WHERE clients.id = clientId) AS clientName";
const NOON_MINUTE_OF_DAY = 12 * 60;

const hasDigit = (text) => /\d/.test(text);

// Nearest to noon today first, which lists today's jobs first and keeps the order between pages.
// One index scan runs in each direction from noon, and stops once it could fill the page.
const searchJobs = ({ database, clock }, terms, { limit, offset }) => {
  const noonAt = toInstant(toLocalDate(clock.getNow()), NOON_MINUTE_OF_DAY);
  const condition = buildTermCondition(terms);
  const buildScanSql = (operator, direction) => `SELECT * FROM (
    SELECT rowid FROM jobs WHERE startAt ${operator} ? AND ${condition.sql}
    ORDER BY startAt ${direction}, rowid LIMIT ?)`;
  const scanParams = [noonAt, ...condition.params, offset + limit];
  return database.getAll(
    `SELECT id, title, address, startAt, status, priceCents, ${CLIENT_NAME_SQL} FROM jobs
     WHERE rowid IN (${buildScanSql(">=", "ASC")} UNION ALL ${buildScanSql("<", "DESC")})
     ORDER BY abs(startAt - ?), rowid LIMIT ? OFFSET ?`,
    [...scanParams, ...scanParams, noonAt, limit, offset],
  );
};

const createDocumentSearch =
  (table, columnsSql) =>
  async ({ database }, terms, page, query) => {
    // A complete number names one document, which the unique index finds without a scan.
    const exactMatches = hasDigit(query)
      ? await database.getAll(
          `SELECT ${columnsSql}, ${CLIENT_NAME_SQL} FROM ${table} WHERE number IN (?, upper(?))`,
          [query, query],
        )
      : [];
    if (exactMatches.length > 0) return exactMatches.slice(page.offset, page.offset + page.limit);

    const splitTerms = splitDocumentTerms(terms);
    const numberTerm = splitTerms.findLast(hasDigit);
    // For "46", INV-0046 comes before INV-0146 and INV-0460.
    const order = numberTerm
      ? { sql: "searchText NOT LIKE ?, length(searchText), searchText", params: [`%${numberTerm}`] }
      : { sql: "createdAt DESC", params: [] };
    // Digits mean the document's number, not every client with them in a phone or ZIP code.
    // The number is tested first, because its prefix matches every row.
    const condition = buildTermCondition([...splitTerms].reverse(), (term) => !hasDigit(term));
    return database.getAll(
      `SELECT ${columnsSql}, ${CLIENT_NAME_SQL} FROM ${table} WHERE rowid IN (
       SELECT rowid FROM ${table} WHERE ${condition.sql} ORDER BY ${order.sql} LIMIT ? OFFSET ?
     ) ORDER BY ${order.sql}`,
      [...condition.params, ...order.params, page.limit, page.offset, ...order.params],
    );
  };

const SEARCHES_BY_TYPE = {
  // Matches in the name, which ends at the first space of searchText, come first.
  clients: ({ database }, terms, { limit, offset }) => {
    const { sql, params } = buildSearchCondition("searchText", terms.join(" "));
    return database.getAll(
      `SELECT id, name, phone, email, address, isArchived FROM clients WHERE ${sql}
       ORDER BY isArchived, instr(searchText, ?) > instr(searchText || ' ', ' '), sortName, rowid
       LIMIT ? OFFSET ?`,
      [...params, terms[0], limit, offset],
    );
  },
  jobs: searchJobs,
  invoices: createDocumentSearch(
    "invoices",
    `id, number, status, totalCents, paidCents, writeOffCents, balanceWriteOffCents, balanceCents,
     issueDate, dueDate`,
  ),
  estimates: createDocumentSearch("estimates", "id, number, status, totalCents, createdAt"),
};

const buildCorpusColumn = (type) =>
  `(SELECT coalesce(group_concat(searchText, ' '), '') FROM ${type}) AS ${type}`;

const searchApi = {
  /** The `corpus` of listCandidateTypes. */
  getCorpus: ({ database }) => database.getFirst(`SELECT ${SEARCH_TYPES.map(buildCorpusColumn)}`),

  /** `type` is "clients", "jobs", "invoices" or "estimates". An empty `query` matches nothing. */
  listMatches: async (services, { type, query, limit, offset = 0 }) => {
    const terms = parseSearchTerms(query);
    return terms.length > 0
      ? SEARCHES_BY_TYPE[type](services, terms, { limit, offset }, query)
      : [];
  },

  /** Resolves to `[{ type, records }]` with the first `limit` records of each type that has any. */
  listMatchGroups: async (services, { query, limit, types = SEARCH_TYPES }) => {
    const groups = await Promise.all(
      types.map(async (type) => ({
        type,
        records: await searchApi.listMatches(services, { type, query, limit }),
      })),
    );
    return groups.filter(({ records }) => records.length > 0);
  },
};

export default searchApi;
