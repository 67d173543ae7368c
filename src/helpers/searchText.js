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
