import { hasContactCell } from "./cells.js";

const toHeaderKey = (cell) => cell.toLowerCase();

/**
 * Follows header rows that recur, as where two exports were pasted together. A later header can
 * reorder the columns or add some, so `alignCells` moves cells to the columns of `headers`.
 */
const createHeaderTracker = (firstHeaders) => {
  const headers = [...firstHeaders];
  const headerKeys = new Set(headers.filter(Boolean).map(toHeaderKey));
  let sourceIndexes = null;

  const isHeaderRow = (cells) => {
    if (!headerKeys.has(toHeaderKey(cells.find(Boolean)))) return false;
    const knownCount = cells.filter((cell) => headerKeys.has(toHeaderKey(cell))).length;
    return knownCount >= Math.min(2, headerKeys.size) && !hasContactCell(cells);
  };

  const applyHeaderRow = (cells) => {
    const addedHeaders = cells.filter((cell) => cell && !headerKeys.has(toHeaderKey(cell)));
    headers.push(...addedHeaders);
    addedHeaders.forEach((header) => headerKeys.add(toHeaderKey(header)));
    const unusedKeys = cells.map(toHeaderKey);
    const indexes = headers.map((header) => {
      const index = unusedKeys.indexOf(toHeaderKey(header));
      if (index !== -1) unusedKeys[index] = null;
      return index;
    });
    sourceIndexes = indexes.every((sourceIndex, index) => sourceIndex === index) ? null : indexes;
  };

  const alignCells = (cells) => sourceIndexes?.map((index) => cells[index] ?? "") ?? cells;

  return { headers, isHeaderRow, applyHeaderRow, alignCells };
};

export default createHeaderTracker;
