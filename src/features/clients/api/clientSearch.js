import {
  buildAllTermsCondition,
  buildRelatedCondition,
  buildTextCondition,
  parseSearchTerms,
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
