import { cleanCell, detectContactRole, hasContactCell } from "./cells.js";
import classifyHeader from "./classifyHeader.js";

const MAX_TITLE_ROW_COUNT = 5;

const countHeaderRoles = (cells) =>
  hasContactCell(cells)
    ? 0
    : new Set(cells.map((cell) => classifyHeader(cell)?.role).filter(Boolean)).size;

// Headers in unknown words: text above every phone and email of the first row that has one.
const isTextAboveContacts = (cells, dataCells) =>
  dataCells.every(
    (cell, index) => !detectContactRole(cell) || /^\D+\d?$/.test(cleanCell(cells[index])),
  );

/**
 * Returns `{ index, roleCount }` for the header among the first rows of a file, each an array of
 * cells. `index` is -1 when there is no header.
 */
const findHeaderRow = (rows) => {
  const roleCounts = rows.map(countHeaderRoles);
  const roleCount = Math.max(0, ...roleCounts);
  if (roleCount > 1) return { index: roleCounts.indexOf(roleCount), roleCount };

  const dataIndex = rows.findIndex(hasContactCell);
  if (dataIndex > 0 && isTextAboveContacts(rows[dataIndex - 1], rows[dataIndex])) {
    const isFirstWideRow = rows
      .slice(0, dataIndex - 1)
      .every((cells) => !isTextAboveContacts(cells, rows[dataIndex]));
    if (isFirstWideRow) return { index: dataIndex - 1, roleCount };
  }
  // A title such as "Clients" reads like a header too, so the last of a run of them is taken.
  let index = roleCounts.slice(0, dataIndex === -1 ? MAX_TITLE_ROW_COUNT : dataIndex).indexOf(1);
  while (index !== -1 && roleCounts[index + 1] === 1) index++;
  return { index, roleCount: index === -1 ? 0 : 1 };
};

export default findHeaderRow;
