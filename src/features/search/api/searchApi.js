import { toLocalDate } from "../../../helpers/dates.js";
import { parseSearchTerms } from "../../../helpers/searchText.js";
import createClientMatcher from "../../clients/api/createClientMatcher.js";
import { SEARCH_BUILDERS } from "./searchQueries.js";

// One statement, so SQLite scans every type on its own thread while the keystroke is drawn.
const readMatchGroups = async ({ database, clock }, types, { query, limit, offset = 0 }) => {
  const terms = parseSearchTerms(query);
  if (terms.length === 0) return types.map((type) => ({ type, records: [] }));
  const clientMatcher = createClientMatcher();
  const search = { query, terms, today: toLocalDate(clock.getNow()), limit, offset, clientMatcher };
  const expressions = types.map((type) => ({ type, ...SEARCH_BUILDERS[type](search) }));
  const jsonByType = await database.getFirst(
    ...clientMatcher.buildStatement({
      sql: `SELECT ${expressions.map(({ type, sql }) => `${sql} AS ${type}`)}`,
      params: expressions.flatMap(({ params }) => params),
    }),
  );
  return types.map((type) => ({ type, records: JSON.parse(jsonByType[type]) }));
};

/** `search` is `{ query, limit, offset? }`. An empty `query` matches nothing. */
const searchApi = {
  /** `type` is a key of SEARCH_BUILDERS. */
  listMatches: async (services, { type, ...search }) =>
    (await readMatchGroups(services, [type], search))[0].records,

  /** Resolves to `[{ type, records }]` with the first `limit` records of each type that has any. */
  listMatchGroups: async (services, search) => {
    const groups = await readMatchGroups(services, Object.keys(SEARCH_BUILDERS), search);
    return groups.filter(({ records }) => records.length > 0);
  },
};

export default searchApi;
