import { buildExcerpt } from "../words.js";

/** Those of a table's `columns` that hold data, each with its `index` and its `label` on screen. */
const listDataColumns = (columns) =>
  columns
    .map((column, index) => ({
      ...column,
      index,
      label: buildExcerpt(column.header) || `Column ${index + 1}`,
    }))
    .filter(({ example }) => example);

export default listDataColumns;
