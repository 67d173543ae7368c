import { cleanCell, detectContactRole, hasContactCell } from "./cells.js";
import classifyHeader from "./classifyHeader.js";

const MAX_TITLE_ROW_COUNT = 5;

const countHeaderRoles = (cells) =>
  hasContactCell(cells)
    ? 0
    : new Set(cells.map((cell) => classifyHeader(cell)?.role).filter(Boolean)).size;

// The best row before the data starts: a later header belongs to another, appended export.
const findKnownHeaderIndex = (rows, roleCounts) => {
  const firstIndex = roleCounts.findIndex((count) => count > 1);
  if (firstIndex === -1) return -1;
  const endIndex = rows.findIndex((cells, index) => index > firstIndex && hasContactCell(cells));
  return roleCounts.indexOf(
    Math.max(...roleCounts.slice(0, endIndex === -1 ? undefined : endIndex)),
  );
};

// Headers in unknown words: the only row with text above each phone and email of the first client.
const findUnknownHeaderIndex = (rows, dataIndex) => {
  const isTextAboveContacts = (cells) =>
    rows[dataIndex].every(
      (cell, index) => !detectContactRole(cell) || /^\D+\d?$/.test(cleanCell(cells[index])),
    );
  return dataIndex > 0 && rows.findIndex(isTextAboveContacts) === dataIndex - 1
    ? dataIndex - 1
    : -1;
};

// A title such as "Clients" reads like a header too, so the last of a run of them is taken.
const findSingleHeaderIndex = (rows, roleCounts, dataIndex) => {
  let index = roleCounts.slice(0, dataIndex === -1 ? MAX_TITLE_ROW_COUNT : dataIndex).indexOf(1);
  if (index === -1) return -1;
  while (roleCounts[index + 1] === 1) index++;
  return rows[index].length < rows[dataIndex]?.length ? -1 : index;
};

const isSubheaderRow = (cells) =>
  countHeaderRoles(cells) > 1 && cells.every((cell) => !cell || classifyHeader(cell));

// With "Name, , Phone" above "First, Last, ", a header that is empty comes from the row above.
const mergeHeaderRows = (upperCells, cells) =>
  upperCells?.filter(Boolean).length > 1
    ? cells.map((cell, index) => cell || (upperCells[index] ?? ""))
    : cells;

/**
 * Returns `{ index, headers, roleCount }` for the header among the first rows of a file, each an
 * array of cells. `index` is -1 when there is no header.
 */
const findHeaderRow = (rows) => {
  const roleCounts = rows.map(countHeaderRoles);
  const dataIndex = rows.findIndex(hasContactCell);
  let index = findKnownHeaderIndex(rows, roleCounts);
  if (index === -1) index = findUnknownHeaderIndex(rows, dataIndex);
  if (index === -1) index = findSingleHeaderIndex(rows, roleCounts, dataIndex);
  if (index === -1) return { index, headers: [], roleCount: 0 };
  const roleCount = roleCounts[index];
  if (isSubheaderRow(rows[index + 1] ?? [])) index++;
  return { index, headers: mergeHeaderRows(rows[index - 1], rows[index]), roleCount };
};

export default findHeaderRow;
