import { US_STATES } from "../../../profile/constants.js";
import { NAME_ROLES } from "../../constants.js";
import { containsWords } from "../words.js";
import { cleanCell, detectContactRole, isGroupLabel, isStreetAddress } from "./cells.js";
import classifyHeader from "./classifyHeader.js";

const SAMPLE_CELL_COUNT = 40;
const MAX_SAMPLE_LENGTH = 200;
const MIN_MATCHING_SHARE = 0.6;
// Columns whose cells can look like a client's name, phone or email, but are not.
const UNRELATED_HEADER_PATTERN =
  /fax|pager|id$|\bid\b|ref|account|acct|tax|vat|abn|ssn|licen[sc]e|card|invoice|order|(?:client|customer|company|job)\W*(?:#|n[ou])|date|day$|amount|total|balance|price|rate|assistant|manager|spouse|emergency|rep$|by$|type|status|source|\bip\b|web/i;

const BOOLEAN_PATTERN = /^(?:y|n|yes|no|true|false)$/i;
const ID_OR_DATE_PATTERN = /^[\d#/.:\s-]+$|^[A-Z]{1,4}-?\d{3,}$/;
// Up to three capitalized words, and not a way to pay.
const CITY_PATTERN =
  /^(?!(?:Cash|Check|Card|Venmo|Zelle|PayPal)\b)\p{Lu}[\p{L}.'-]+(?: \p{Lu}[\p{L}.'-]+){0,2}$/u;
const HEADER_KEYWORD_PATTERNS = {
  firstName: /\bfirst name\b/i,
  lastName: /\b(?:last |sur)name\b/i,
  street: /\baddress\b/i,
  // Its cells can be addresses, which assignRolesByContent has claimed by now.
  propertyName: /^(?:property|listing|rental)$/i,
};

const CONTENT_TESTS = {
  email: (cell) => detectContactRole(cell) === "email",
  phone: (cell) => detectContactRole(cell) !== null,
  street: isStreetAddress,
  postalCode: (cell) => /^(?:\d{5}(?:-\d{4})?|[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z][A-Z\d])$/i.test(cell),
  state: (cell) => Object.hasOwn(US_STATES, cell.toUpperCase()),
};
const isText = (cell) =>
  /^\p{L}[^@]+$/u.test(cell) &&
  !BOOLEAN_PATTERN.test(cell) &&
  !/^(?:mrs?|ms|dr|\S*\d)\.?$/i.test(cell);
const isSingleWord = (cell) => isText(cell) && !cell.includes(" ");
const isCityName = (cell) => CITY_PATTERN.test(cell) && !isGroupLabel(cell);

const isMostly = (column, testCell) =>
  column?.samples.length > 0 &&
  column.samples.filter(testCell).length >= column.samples.length * MIN_MATCHING_SHARE;

const findColumn = (columns, roles) =>
  columns.find(({ role, samples }) => roles.includes(role) && samples.length > 0);

const isUnassigned = (column) =>
  column?.role === "ignored" && !UNRELATED_HEADER_PATTERN.test(column.header);

const collectSamples = (rows, index) => {
  const samples = [];
  for (let rowIndex = 0; rowIndex < rows.length && samples.length < SAMPLE_CELL_COUNT; rowIndex++) {
    const cell = rows[rowIndex].cells[index]?.slice(0, MAX_SAMPLE_LENGTH);
    if (cell && cleanCell(cell)) samples.push(cleanCell(cell));
  }
  return samples;
};

// "Client" can head ids, "Last" the dates of visits, and "Text" a yes or no.
const removeContradictedRoles = (columns) => {
  for (const column of columns) {
    const isContradiction = (cell) =>
      BOOLEAN_PATTERN.test(cell) ||
      (NAME_ROLES.includes(column.role) && ID_OR_DATE_PATTERN.test(cell));
    if (!["notes", "archived"].includes(column.role) && isMostly(column, isContradiction))
      column.role = "ignored";
  }
};

const assignRolesByContent = (columns) => {
  for (const [role, testCell] of Object.entries(CONTENT_TESTS)) {
    const isContactRole = role === "phone" || role === "email";
    const hasRole = Boolean(findColumn(columns, [role]));
    if (!isContactRole && role !== "street" && !findColumn(columns, ["street"])) continue;
    for (const column of columns) {
      // "Contact" can head people, phone numbers or emails.
      const isCandidate =
        (isUnassigned(column) && (isContactRole || !hasRole)) ||
        (isContactRole && column.role === "contactName");
      if (isCandidate && isMostly(column, testCell)) column.role = role;
    }
  }
  columns.forEach((column, index) => {
    const isAfterStreet = columns[index - 1]?.role === "street";
    // A county can stand between the city and the state.
    const isBeforeRegion = columns
      .slice(index + 1, index + 3)
      .some(({ role }) => role === "state" || role === "postalCode");
    const isCandidate = isUnassigned(column) && !findColumn(columns, ["city"]);
    if (!isCandidate || !isAfterStreet || !isMostly(column, isText)) return;
    const completesStreet =
      !column.header &&
      isMostly(column, isCityName) &&
      !isMostly(columns[index - 1], (cell) => cell.includes(","));
    if (isBeforeRegion || completesStreet) column.role = "city";
  });
};

// A header that is a sentence, as in a form's answers: "Address of the home to clean".
const assignRolesByKeyword = (columns) => {
  for (const [role, pattern] of Object.entries(HEADER_KEYWORD_PATTERNS)) {
    const column = columns.find(
      (candidate) => isUnassigned(candidate) && pattern.test(candidate.header),
    );
    if (column && !columns.some((other) => other.role === role)) column.role = role;
  }
};

// Any table has a column of words, so they count as names only beside contact details.
const assignNameRoles = (columns) => {
  if (findColumn(columns, NAME_ROLES) || !findColumn(columns, ["phone", "email", "street"])) return;
  const candidates = columns.filter((column) => isUnassigned(column) && isMostly(column, isText));
  const column =
    candidates.find(({ header }) => /name|client|customer/i.test(header)) ?? candidates[0];
  if (!column) return;
  const nextColumn = columns[columns.indexOf(column) + 1];
  const isSplitName =
    isUnassigned(nextColumn) &&
    isMostly(column, isSingleWord) &&
    isMostly(nextColumn, isSingleWord);
  column.role = isSplitName ? "firstName" : "fullName";
  if (isSplitName) nextColumn.role = "lastName";
};

// Beside "Surname" alone, "Name" is the first name; beside "Vorname" alone, it is the last.
const completeSplitName = (columns) => {
  const partColumns = columns.filter(({ role }) => role === "firstName" || role === "lastName");
  const nameColumn = findColumn(columns, ["fullName"]);
  if (partColumns.length !== 1 || !nameColumn) return;
  const isMissingFromNames = (part) =>
    !nameColumn.samples.some((name) => containsWords(name, part));
  if (isMostly(partColumns[0], isMissingFromNames)) {
    nameColumn.role = partColumns[0].role === "firstName" ? "lastName" : "firstName";
  }
};

// A name header that recurs after an empty column starts another list, whose people are not these.
const ignoreAdjacentLists = (columns) => {
  const nameColumn = findColumn(columns, NAME_ROLES);
  const startIndex = columns.findIndex(
    ({ header }, index) =>
      index > columns.indexOf(nameColumn) &&
      header &&
      header === nameColumn?.header &&
      !columns[index - 1].header,
  );
  if (startIndex !== -1) columns.slice(startIndex).forEach((column) => (column.role = "ignored"));
};

/**
 * Returns `[{ header, role, example }]`. A role comes from the header or, where that does not
 * tell, from the cells. `example` is undefined for an empty column.
 */
const inferColumns = (headers, rows) => {
  const columns = headers.map((header, index) => ({
    header,
    role: classifyHeader(header)?.role ?? "ignored",
    samples: collectSamples(rows, index),
  }));
  removeContradictedRoles(columns);
  assignRolesByContent(columns);
  assignRolesByKeyword(columns);
  assignNameRoles(columns);
  completeSplitName(columns);
  ignoreAdjacentLists(columns);
  const hasNames = Boolean(findColumn(columns, NAME_ROLES));
  return columns.map((column) => {
    const isNotesColumn =
      hasNames && !column.header && column.role === "ignored" && isMostly(column, isText);
    return {
      header: column.header,
      role: isNotesColumn ? "notes" : column.role,
      example: column.samples[0],
    };
  });
};

export default inferColumns;
