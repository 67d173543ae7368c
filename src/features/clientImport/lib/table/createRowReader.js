import { MAX_NOTES_LENGTH } from "../../../../helpers/limits.js";
import { COLUMN_ROLE_LABELS, NAME_ROLES, TOO_LONG_REASON } from "../../constants.js";
import { cleanCell, detectContactRole, isStreetAddress } from "./cells.js";
import classifyHeader from "./classifyHeader.js";
import { isArchivedStatus, isStatusNote } from "./statuses.js";

const NAME_PART_ROLES = [...NAME_ROLES, "middleName", "nameSuffix"];
const CONTACT_ROLES = ["phone", "email"];
const ADDRESS_ROLES = [
  "propertyName",
  "street",
  "houseNumber",
  "unit",
  "poBox",
  "city",
  "state",
  "postalCode",
  "country",
];
const UNKNOWN_HEADER = { rank: 3, addressKey: "1", isUnlabeled: false };
// Google Contacts puts values that share a label in one cell.
const MULTIPLE_VALUE_SEPARATOR = ":::";

const sortByRank = (items) =>
  [...items].sort(
    (left, right) =>
      left.rank - right.rank || left.ordinal - right.ordinal || left.index - right.index,
  );

/** Returns the columns of each address, with the preferred address first. */
const groupAddressColumns = (columns) => {
  // A header that occurs again belongs to another address.
  const keyedColumns = columns.map((column, index) => {
    const repeatCount = columns
      .slice(0, index)
      .filter(({ header }) => header && header === column.header).length;
    return { ...column, key: `${column.addressKey}:${repeatCount}` };
  });
  const streetColumns = keyedColumns.filter(({ role }) => role === "street");
  const groupsByKey = new Map();
  for (const column of keyedColumns) {
    // In "Service address, City, ZIP", the last two belong to the street before them.
    const anchorColumn =
      streetColumns.find((street) => street.key === column.key) ??
      streetColumns.findLast((street) => street.index < column.index) ??
      streetColumns[0] ??
      column;
    const { key } = anchorColumn;
    if (!groupsByKey.has(key)) groupsByKey.set(key, { ...anchorColumn, columns: [] });
    groupsByKey.get(key).columns.push(column);
  }
  return sortByRank(groupsByKey.values()).map((group) =>
    group.columns.sort((left, right) => left.lineNumber - right.lineNumber),
  );
};

/** Returns `[{ column, text }]` for those of `columns` that have a value in `cells`. */
const readValues = (columns, cells, isName) =>
  columns
    .filter(({ index }) => cells[index])
    .map((column) => ({ column, text: cleanCell(cells[column.index], isName) }))
    .filter(({ text }) => text);

// German and Dutch addresses put the number after the street.
const getAddressPart = ({ role, header }) =>
  role === "houseNumber" && /haus|huis/i.test(header) ? "trailingHouseNumber" : role;

const readAddresses = (columns, cells) => {
  const addresses = [];
  for (const { column, text } of readValues(columns, cells)) {
    // After a complete address, "Address 2" holds another one, not a second line.
    const firstLine = column.role === "street" && addresses[0]?.streetLines[0];
    if (firstLine && /^\d.*,/.test(firstLine) && isStreetAddress(text)) {
      addresses.push({ streetLines: [text] });
      continue;
    }
    text.split(MULTIPLE_VALUE_SEPARATOR).forEach((value, index) => {
      addresses[index] ??= { streetLines: [] };
      if (column.role === "street") addresses[index].streetLines.push(value.trim());
      else addresses[index][getAddressPart(column)] ??= value.trim();
    });
  }
  return addresses;
};

const hasShiftedContact = (columns, cells) =>
  columns.some(
    ({ role }, index) =>
      CONTACT_ROLES.includes(role) &&
      ![role, "ignored"].includes(columns[index + 1]?.role) &&
      detectContactRole(cells[index + 1]) === role &&
      detectContactRole(cells[index]) !== role,
  );

// An unquoted comma adds a cell. It is known to be in the last column only when the value before
// that column is a phone or email in its own column.
const mergeExtraCells = (columns, cells) => {
  const lastIndex = columns.length - 1;
  if (cells.length <= columns.length) return cells;
  if (hasShiftedContact(columns, cells)) return null;
  if (!cells.slice(columns.length).some(Boolean)) return cells;
  const leadingCells = cells.slice(0, lastIndex);
  const anchorIndex = leadingCells.findLastIndex(Boolean);
  if (anchorIndex === -1 || detectContactRole(cells[anchorIndex]) !== columns[anchorIndex].role)
    return null;
  return [...leadingCells, cells.slice(lastIndex).filter(Boolean).join(", ")];
};

/** Returns `readRow({ cells })`, which gives `{ record }` for buildClientValues, or `{ reason }`. */
const createRowReader = (tableColumns) => {
  const columns = tableColumns.map(({ header, role }, index) => ({
    ...(classifyHeader(header) ?? UNKNOWN_HEADER),
    header,
    role,
    index,
    // "Address 2 Street Line 1" has ordinal 2 and lineNumber 1, wherever its column is.
    ordinal: Number(/\d+/.exec(header)?.[0] ?? 1),
    lineNumber: Number(/\d$/.exec(header)?.[0] ?? 1),
  }));
  const selectColumns = (roles) => columns.filter(({ role }) => roles.includes(role));
  const importedColumns = columns.filter(({ role }) => role !== "ignored");
  const nameColumns = sortByRank(selectColumns(NAME_PART_ROLES));
  const contactColumns = sortByRank(selectColumns(CONTACT_ROLES));
  const addressGroups = groupAddressColumns(selectColumns(ADDRESS_ROLES));
  const noteColumns = selectColumns(["notes"]);
  const archivedColumns = selectColumns(["archived"]);

  return (row) => {
    const cells = mergeExtraCells(columns, row.cells);
    if (!cells) {
      return {
        reason: "It has more cells than there are headings. Put quotes around text with commas.",
      };
    }
    if (importedColumns.some(({ index }) => cells[index]?.length > MAX_NOTES_LENGTH)) {
      return { reason: TOO_LONG_REASON };
    }
    const statuses = readValues(archivedColumns, cells);
    const record = {
      contactTexts: readValues(contactColumns, cells).map(({ column, text }) => ({
        label: COLUMN_ROLE_LABELS[column.role],
        text,
      })),
      addresses: addressGroups.flatMap((group) => readAddresses(group, cells)),
      notes: readValues(noteColumns, cells)
        .concat(statuses.filter(isStatusNote))
        .map(({ column, text }) =>
          column.isUnlabeled || !column.header ? text : `${column.header}: ${text}`,
        ),
      isArchived: row.isInInactiveSection || statuses.some(isArchivedStatus),
    };
    for (const { column, text } of readValues(nameColumns, cells, true)) {
      // A second name column, such as "Full Name" after "Customer", names the person to ask for.
      const role = column.role === "fullName" && record.fullName ? "contactName" : column.role;
      record[role] ??= text;
    }
    return { record };
  };
};

export default createRowReader;
