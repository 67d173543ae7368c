import { foldText } from "./text.js";

const MAX_SEARCH_TERM_COUNT = 12;

const normalizeTerm = (text) => foldText(text).replace(/[^\p{L}\p{M}\p{N}]+/gu, "");

/**
 * The value of a row's `searchText` column. Punctuation and spaces inside each value are removed,
 * so "(555) 010-0142" matches "5550100142" and "O'Neil" matches "oneil".
 */
export const buildSearchText = (...values) => values.filter(Boolean).map(normalizeTerm).join(" ");

export const parseSearchTerms = (query) =>
  query.split(/\s+/).map(normalizeTerm).filter(Boolean).slice(0, MAX_SEARCH_TERM_COUNT);

/** An SQL condition that holds when `columnSql` contains every term of `query`. */
export const buildSearchCondition = (columnSql, query) => {
  const terms = parseSearchTerms(query);
  return { sql: terms.map(() => `instr(${columnSql}, ?)`).join(" AND ") || "1", params: terms };
};

/** Each term must be in the row's own searchText or, if `canMatchClient(term)`, in its client's. */
export const buildTermCondition = (terms, canMatchClient = () => true) => ({
  // The unary + keeps the planner on the covering index, which also gives the order.
  sql:
    terms
      .map((term) =>
        canMatchClient(term)
          ? "(instr(searchText, ?) OR +clientId IN (SELECT id FROM clients WHERE instr(searchText, ?)))"
          : "instr(searchText, ?)",
      )
      .join(" AND ") || "1",
  params: terms.flatMap((term) => (canMatchClient(term) ? [term, term] : [term])),
});
