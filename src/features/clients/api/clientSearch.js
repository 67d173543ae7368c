import {
  buildAllTermsCondition,
  buildRelatedCondition,
  buildTextCondition,
  joinConditions,
  parseSearchTerms,
  toWordStartTerms,
} from "../../../helpers/searchText.js";

/** For a row of `clients`: each term of `query` must match the client or one of its properties. */
export const buildClientCondition = (query) =>
  buildAllTermsCondition(parseSearchTerms(query), (term) => [
    buildTextCondition("searchText", term),
    buildRelatedCondition("id", "SELECT clientId FROM properties", term),
  ]);

/** ORDER BY terms: active clients first, then matches at the start of a word, then in the name. */
export const buildRelevanceOrder = (query) => {
  const [term] = parseSearchTerms(query);
  if (!term) return { sql: "isArchived, sortName, rowid", params: [] };
  return {
    sql: `isArchived, NOT instr(' ' || sortName, ?), NOT instr(' ' || searchText, ?),
      NOT instr(sortName, ?), sortName, rowid`,
    params: [` ${term}`, ` ${term}`, term],
  };
};

/**
 * A query of the rowids of the first `rowCount` matches of `query`, which has a term. The best rank is
 * read in index order, and the other matches are sorted only if it has fewer rows.
 */
export const buildClientCandidates = (query, rowCount) => {
  const condition = buildClientCondition(query);
  const order = buildRelevanceOrder(query);
  const [wordStart] = toWordStartTerms(parseSearchTerms(query));
  const best = joinConditions("AND", [
    buildTextCondition("sortName", wordStart),
    buildTextCondition("searchText", wordStart),
    condition,
  ]);
  return {
    sql: `WITH best AS MATERIALIZED (
        SELECT rowid FROM clients WHERE isArchived = 0 AND ${best.sql}
        ORDER BY sortName, rowid LIMIT +?)
      SELECT * FROM best UNION ALL SELECT * FROM (
        SELECT rowid FROM clients WHERE ${condition.sql} ORDER BY ${order.sql}
        LIMIT (SELECT iif(count(*) = ?, 0, ?) FROM best))`,
    params: [...best.params, rowCount, ...condition.params, ...order.params, rowCount, rowCount],
  };
};
