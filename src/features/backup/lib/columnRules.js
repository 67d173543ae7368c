// The rules of a stored value that its table does not enforce, as SQL conditions: SQLite checks ten
// years of rows off the JavaScript thread. They hold for every released schema version.
import { EXPENSE_CATEGORIES } from "../../expenses/constants.js";
import JSON_SHAPES, { COUNTRY_CODE, CURRENCY } from "./jsonShapes.js";

// The range of a Date, which is within that of exact integers.
const MAX_MAGNITUDE = 8.64e15;

const createMemberRule = (strings) => (value) =>
  `${value} IN (${[...strings].map((text) => `'${text}'`)})`;
const buildDateSql = (value) => `date(${value}, '+0 days') = ${value}`;
const buildRangeSql = (value) => `${value} BETWEEN -${MAX_MAGNITUDE} AND ${MAX_MAGNITUDE}`;
const buildColorSql = (value) => `${value} GLOB '#${"[0-9A-Fa-f]".repeat(6)}'`;

const RULES_BY_COLUMN = {
  "businessProfile.currency": createMemberRule(CURRENCY),
  "businessProfile.countryCode": createMemberRule(COUNTRY_CODE),
  "businessProfile.brandColor": buildColorSql,
  "expenses.category": createMemberRule(Object.keys(EXPENSE_CATEGORIES)),
  "invoices.number": () => "partiesJson IS NOT NULL AND issueDate IS NOT NULL",
  // The first revision holds the pattern.
  "recurrenceRevisions.recurrenceId": (id) => `changesJson ->> 'pattern' IS NOT NULL
    OR effectiveDate > (SELECT MIN(effectiveDate) FROM recurrenceRevisions AS others
      WHERE others.recurrenceId = ${id})`,
};

const SCALAR_RULES = {
  any: () => "1",
  text: (value, type) => `${type} = 'text'`,
  number: (value, type) => `${type} IN ('integer', 'real') AND ${buildRangeSql(value)}`,
  positiveInteger: (value, type) => `${type} = 'integer' AND ${value} > 0`,
  date: buildDateSql,
  color: buildColorSql,
};

// `type` and `value` are the SQL of a JSON node's json_type and of its value. CASE keeps SQLite
// from reading a string as JSON.
const buildShapeSql = (shape, type, value, depth = 0) => {
  if (typeof shape === "string") return SCALAR_RULES[shape](value, type);
  if (shape instanceof Set) return createMemberRule(shape)(value);
  if (Array.isArray(shape)) {
    const item = `item${depth}`;
    const itemSql = buildShapeSql(shape[0], `${item}.type`, `${item}.value`, depth + 1);
    return `CASE ${type} WHEN 'array' THEN NOT EXISTS (
      SELECT 1 FROM json_each(${value}) AS ${item} WHERE (${itemSql}) IS NOT 1) END`;
  }
  const conditions = Object.entries(shape).map(([key, keyShape]) => {
    const path = `'$.${key.replace("?", "")}'`;
    const keySql = buildShapeSql(
      keyShape,
      `json_type(${value}, ${path})`,
      `(${value} ->> ${path})`,
      depth,
    );
    return key.endsWith("?") ? `(${value} ->> ${path} IS NULL OR ${keySql})` : `(${keySql})`;
  });
  return `CASE ${type} WHEN 'object' THEN ${conditions.join(" AND ") || 1} END`;
};

/** The condition that a value other than NULL must meet, or null when any value is valid. */
const buildColumnRule = (table, { name, type }) => {
  const key = `${table}.${name}`;
  const column = `"${table}"."${name}"`;
  if (RULES_BY_COLUMN[key]) return RULES_BY_COLUMN[key](column);
  if (JSON_SHAPES[key]) return buildShapeSql(JSON_SHAPES[key], `json_type(${column})`, column);
  if (/^(is|has)[A-Z]/.test(name)) return `${column} IN (0, 1)`;
  if (["INTEGER", "REAL"].includes(type)) return buildRangeSql(column);
  // Queries compare dates as text, so a row with another format would drop out of every total.
  if (/^date$|Date$|Until$/.test(name)) return buildDateSql(column);
  // A file name becomes part of a URI, and must stay inside the media directory.
  if (name.endsWith("File"))
    return `${column} GLOB '[^.]*' AND ${column} NOT GLOB '*[^-A-Za-z0-9_.]*'`;
  return null;
};

export default buildColumnRule;
