import ADDRESS_ABBREVIATIONS from "./addressAbbreviations.js";
import { foldText } from "./text.js";

const MAX_SEARCH_TERM_COUNT = 12;
// SQLite rejects a GLOB pattern of more than 50,000 bytes.
const MAX_PATTERN_LENGTH = 10_000;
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

// A condition is `{ sql, params, guard? }`. Its guard is a cheap condition that reads no row of the
// searched table, and fails only when no row can match.
const TRUE_CONDITION = { sql: "1", params: [] };

const joinExpressions = (operator, expressions) => ({
  sql: `(${expressions.map(({ sql }) => sql).join(` ${operator} `) || "1"})`,
  params: expressions.flatMap(({ params }) => params),
});

export const joinConditions = (operator, conditions) => ({
  ...joinExpressions(operator, conditions),
  guard: joinExpressions(
    operator,
    conditions.map(({ guard = TRUE_CONDITION }) => guard),
  ),
});

// GLOB takes half the time of instr, and a term has no wildcard. A pattern that is only a parameter
// would make SQLite prepare the statement again for each value.
const buildSubstringCondition = (columnSql, text) => ({
  sql: `${columnSql} GLOB '*' || ? || '*'`,
  params: [text.slice(0, MAX_PATTERN_LENGTH)],
});

// A space in `text` is a word boundary. The first test saves most rows the concatenation.
const buildBoundaryCondition = (columnSql, text) =>
  joinExpressions("AND", [
    buildSubstringCondition(columnSql, text.trim()),
    buildSubstringCondition(`' ' || ${columnSql} || ' '`, text),
  ]);

/** Holds when `columnSql` contains `term`, or the word that `term` abbreviates or spells out. */
export const buildTextCondition = (columnSql, term) => {
  if (term.startsWith(" ")) return buildBoundaryCondition(columnSql, term);
  const synonyms = [...ADDRESS_ABBREVIATIONS].flatMap(([word, abbreviation]) => {
    if (term === abbreviation) return word.includes(term) ? [] : word;
    return isPrefixOf(term, word) ? abbreviation : [];
  });
  return joinExpressions("OR", [
    buildSubstringCondition(columnSql, term),
    ...synonyms.map((word) => buildBoundaryCondition(columnSql, ` ${word} `)),
  ]);
};

/** buildTextCondition for `searchText` of `table`, guarded by that table's rows in searchWords. */
export const buildIndexedTextCondition = (table, term) => {
  const { sql, params } = buildTextCondition("word", term.replace(/\d/g, "0"));
  return {
    ...buildTextCondition("searchText", term),
    guard: {
      sql: `EXISTS (SELECT 1 FROM searchWords WHERE tableName = '${table}' AND ${sql})`,
      params,
    },
  };
};

/** Holds when `idSql` is among the rows of `selectSql` whose `searchText` matches `term`. */
export const buildRelatedCondition = (idSql, selectSql, term) => {
  const { sql, params } = buildTextCondition("searchText", term);
  const rowsSql = `(${selectSql} WHERE ${sql})`;
  // The unary + keeps the planner on the outer table's covering index, which also gives the order.
  return { sql: `+${idSql} IN ${rowsSql}`, params, guard: { sql: `EXISTS ${rowsSql}`, params } };
};

export const hasDigit = (text) => /\d/.test(text);

// A number or a long word matches fewer rows, so the terms after it are seldom tested.
const compareSelectivity = (left, right) =>
  hasDigit(right) - hasDigit(left) || right.length - left.length;

/** Holds when, for each of `terms`, one of `listConditions(term)` does. */
export const buildAllTermsCondition = (terms, listConditions) =>
  joinConditions(
    "AND",
    [...terms].sort(compareSelectivity).map((term) => joinConditions("OR", listConditions(term))),
  );

/** With a bare parameter as its LIMIT, SQLite would prepare a cached statement again at each run. */
export const PAGE_SQL = "LIMIT +? OFFSET ?";

/**
 * A query of the rowids that can be among the first `rowCount` matches of `condition`, once those that
 * meet `rank` are moved to the front. `buildScan(condition)` is a query of rowids in index order. Each
 * scan stops at `rowCount`, and the second runs only if the first stopped so. Neither runs if
 * its guard fails.
 */
export const buildRankedCandidates = (buildScan, { condition, rank, rowCount }) => {
  const scan = buildScan(condition);
  const rankedScan = buildScan(joinConditions("AND", [condition, rank]));
  return {
    sql: `SELECT * FROM (
      WITH candidates AS MATERIALIZED (${scan.sql} LIMIT iif(${condition.guard.sql}, ?, 0))
      SELECT * FROM candidates UNION ALL SELECT * FROM (${rankedScan.sql}
        LIMIT (SELECT iif(COUNT(*) = ? AND ${rank.guard.sql}, COUNT(*), 0) FROM candidates)))`,
    params: [
      ...scan.params,
      ...condition.guard.params,
      rowCount,
      ...rankedScan.params,
      rowCount,
      ...rank.guard.params,
    ],
  };
};

/** Holds when `columnSql` matches every term of `query`. */
export const buildSearchCondition = (columnSql, query) =>
  buildAllTermsCondition(parseSearchTerms(query), (term) => [buildTextCondition(columnSql, term)]);
