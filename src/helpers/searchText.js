import ADDRESS_ABBREVIATIONS from "./addressAbbreviations.js";
import { foldText } from "./text.js";

const MAX_SEARCH_TERM_COUNT = 12;
// From this length, a word that is still being typed stands for the whole word.
const MIN_PREFIX_LENGTH = 3;
const PHONE_QUERY_PATTERN = /^(?:\+\d+|\d{7,})$/;
// A calling code or a trunk prefix. Codes other than 1 have up to three digits.
const DIALING_PREFIX_PATTERN = /^(?:(?:\+|00)(?:1|\d{3})|0|1(?=\d{10}$))(?=\d)/;

/** The words of `text` without case, accents or punctuation: "O'Neil" gives "oneil". */
export const splitSearchWords = (text) =>
  foldText(text)
    .replace(/[^\p{L}\p{M}\p{N}\s]+/gu, "")
    .match(/\S+/g) ?? [];

/**
 * The value of a row's `searchText` column. Adjacent groups of digits are joined, so
 * "(555) 010-0142" matches "5550100142".
 */
export const buildSearchText = (...values) =>
  values
    .filter(Boolean)
    .map((value) =>
      splitSearchWords(value)
        .join(" ")
        .replace(/(\d) (?=\d)/g, "$1"),
    )
    .join(" ");

/** A `query` that is a phone number gives one term, without its dialing prefix. */
export const parseSearchTerms = (query) => {
  const words = splitSearchWords(query);
  const number = `${query.includes("+") ? "+" : ""}${words.join("")}`;
  return PHONE_QUERY_PATTERN.test(number)
    ? splitSearchWords(number.replace(DIALING_PREFIX_PATTERN, ""))
    : words.slice(0, MAX_SEARCH_TERM_COUNT);
};

/** The first of `terms`, as one that matches only at the start of a word. Such matches rank first. */
export const toWordStartTerms = (terms) => terms.slice(0, 1).map((term) => ` ${term}`);

export const isPrefixOf = (term, word) => term.length >= MIN_PREFIX_LENGTH && word.startsWith(term);

// A condition is `{ sql, params }`.
export const joinConditions = (operator, conditions) => ({
  sql: `(${conditions.map(({ sql }) => sql).join(` ${operator} `) || "1"})`,
  params: conditions.flatMap(({ params }) => params),
});

/** Holds when `columnSql` contains `term`, or the word that `term` abbreviates or spells out. */
export const buildTextCondition = (columnSql, term) => {
  if (term.startsWith(" ")) return { sql: `(instr(' ' || ${columnSql}, ?))`, params: [term] };
  const synonyms = [...ADDRESS_ABBREVIATIONS].flatMap(([word, abbreviation]) => {
    if (term === abbreviation) return word.includes(term) ? [] : word;
    return isPrefixOf(term, word) ? abbreviation : [];
  });
  return joinConditions("OR", [
    { sql: `instr(${columnSql}, ?)`, params: [term] },
    ...synonyms.map((word) => ({
      sql: `instr(' ' || ${columnSql} || ' ', ?)`,
      params: [` ${word} `],
    })),
  ]);
};

/** Holds when `idSql` is among the rows of `selectSql` whose `columnSql` matches `term`. */
export const buildRelatedCondition = (idSql, selectSql, term, columnSql = "searchText") => {
  const { sql, params } = buildTextCondition(columnSql, term);
  // The unary + keeps the planner on the outer table's covering index, which also gives the order.
  return { sql: `+${idSql} IN (${selectSql} WHERE ${sql})`, params };
};

/** Holds when, for each of `terms`, one of `listConditions(term)` does. */
export const buildAllTermsCondition = (terms, listConditions) =>
  joinConditions(
    "AND",
    terms.map((term) => joinConditions("OR", listConditions(term))),
  );

/**
 * A query of the rowids that can be among the first `rowCount` matches of `condition`, once those that
 * meet `rank` are moved to the front. `buildScan(condition)` is a query of rowids in index order. Each
 * scan stops at `rowCount`, and the second runs only if the first stopped so.
 */
export const buildRankedCandidates = (buildScan, { condition, rank, rowCount }) => {
  const scan = buildScan(condition);
  const rankedScan = buildScan(joinConditions("AND", [condition, rank]));
  return {
    sql: `SELECT * FROM (
      WITH candidates AS MATERIALIZED (${scan.sql} LIMIT ?)
      SELECT * FROM candidates UNION ALL SELECT * FROM (
        ${rankedScan.sql} LIMIT (SELECT iif(COUNT(*) = ?, COUNT(*), 0) FROM candidates)))`,
    params: [...scan.params, rowCount, ...rankedScan.params, rowCount],
  };
};

/** Holds when `columnSql` matches every term of `query`. */
export const buildSearchCondition = (columnSql, query) =>
  buildAllTermsCondition(parseSearchTerms(query), (term) => [buildTextCondition(columnSql, term)]);

/** For a row of `jobs`: each term must match the job, its client or its property. */
export const buildTermCondition = (terms) =>
  buildAllTermsCondition(terms, (term) => [
    buildTextCondition("searchText", term),
    buildRelatedCondition("clientId", "SELECT id FROM clients", term),
    buildRelatedCondition("propertyId", "SELECT id FROM properties", term),
  ]);
