import { MAX_AMOUNT_CENTS } from "../../../helpers/limits.js";
import {
  buildAllTermsCondition,
  buildIndexedTextCondition,
  buildRankedCandidates,
  isPrefixOf,
  PAGE_SQL,
  splitSearchWords,
  toWordStartTerms,
} from "../../../helpers/searchText.js";
import { EXPENSE_CATEGORIES } from "../constants.js";
import { IS_COVERED_SQL, RECEIPT_COUNT_SQL } from "./expenseSql.js";

const CARD_COLUMNS = [
  "id",
  "date",
  "vendor",
  "category",
  "amountCents",
  "deductiblePct",
  "recurrenceId",
];

const CATEGORY_WORDS = Object.entries(EXPENSE_CATEGORIES).flatMap(([category, { label }]) =>
  splitSearchWords(label.replace(" and ", " ")).map((word) => ({ category, word })),
);

// A term has no punctuation, so "42.50" arrives as its cents.
const listTermConditions = (term) => [
  buildIndexedTextCondition("expenses", term),
  ...CATEGORY_WORDS.filter(({ word }) => isPrefixOf(term.trim(), word)).map(({ category }) => ({
    sql: "category = ?",
    params: [category],
  })),
  ...(/^ ?\d+$/.test(term) && Number(term) <= MAX_AMOUNT_CENTS
    ? [{ sql: "? IN (amountCents, amountCents / 100)", params: [Number(term)] }]
    : []),
];

/** An SQL expression: a page of the expenses whose vendor, category or amount matches, as JSON. */
const buildExpenseSearch = ({ terms, limit, offset }) => {
  // "and" is in several category names, and also the start of a name such as Andy.
  const condition = buildAllTermsCondition(
    terms.filter((term, index) => index === 0 || term !== "and"),
    listTermConditions,
  );
  const rank = buildAllTermsCondition(toWordStartTerms(terms), listTermConditions);
  const candidates = buildRankedCandidates(
    ({ sql, params }) => ({
      sql: `SELECT rowid FROM expenses WHERE ${sql} ORDER BY date DESC, createdAt DESC`,
      params,
    }),
    { condition, rank, rowCount: offset + limit },
  );
  return {
    sql: `(
      SELECT json_group_array(json_object(${CARD_COLUMNS.map((name) => `'${name}', ${name}`)},
        'isCovered', ${IS_COVERED_SQL}, 'receiptCount', ${RECEIPT_COUNT_SQL}))
      FROM (SELECT * FROM expenses WHERE rowid IN (${candidates.sql})
            ORDER BY NOT ${rank.sql}, date DESC, createdAt DESC ${PAGE_SQL}) AS expenses)`,
    params: [...candidates.params, ...rank.params, limit, offset],
  };
};

export default buildExpenseSearch;
