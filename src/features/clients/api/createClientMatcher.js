import { buildTextCondition } from "../../../helpers/searchText.js";

// Past this count a term is common, and a scan that looks up each row's client fills its page soon.
const MAX_LISTED_CLIENT_COUNT = 100;

/**
 * Matches rows by their `clientId`. All conditions of one matcher share one scan of the clients for
 * each term, so they must be in one statement, which `buildStatement` completes.
 */
const createClientMatcher = () => {
  const tables = new Map();
  return {
    /** Holds when `column` of the row's client matches `term`. */
    buildCondition: (term, column = "searchText") => {
      const { sql, params } = buildTextCondition(column, term);
      const key = `${column}:${term}`;
      if (!tables.has(key)) tables.set(key, { name: `clientMatches${tables.size}`, sql, params });
      const { name } = tables.get(key);
      return {
        sql: `iif((SELECT count(*) FROM ${name}) < ${MAX_LISTED_CLIENT_COUNT}, clientId IN ${name},
          (SELECT ${sql} FROM clients WHERE clients.id = clientId))`,
        params,
        guard: { sql: `EXISTS (SELECT 1 FROM ${name})`, params: [] },
      };
    },

    /** Returns the `[sql, params]` of `query` with the tables that its conditions read. */
    buildStatement: (query) => {
      const definitions = [...tables.values()].map(
        ({ name, sql }) => `${name} AS MATERIALIZED (
          SELECT id FROM clients WHERE ${sql} LIMIT ${MAX_LISTED_CLIENT_COUNT})`,
      );
      return [
        tables.size > 0 ? `WITH ${definitions} ${query.sql}` : query.sql,
        [...tables.values(), query].flatMap(({ params }) => params),
      ];
    },
  };
};

export default createClientMatcher;
