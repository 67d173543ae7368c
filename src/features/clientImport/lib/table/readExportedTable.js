import {
  CLIENT_COLUMNS,
  EXPORT_HEADERS,
  PROPERTY_COLUMNS,
} from "../../../clientExport/lib/exportColumns.js";

const decodeCells = (columns, cells) =>
  Object.fromEntries(
    columns.map(({ header, field, decodeCell }) => [
      field,
      decodeCell(cells[EXPORT_HEADERS.indexOf(header)] ?? ""),
    ]),
  );

export const isExportHeaderRow = (row) =>
  row?.cells.filter(Boolean).join() === EXPORT_HEADERS.join();

/** The table of the app's own export. Its rows hold `values`, which need no interpretation. */
export const readExportedTable = ([, ...dataRows]) => {
  const rowsByClient = new Map();
  for (const { rowNumber, cells } of dataRows) {
    // A row that the user added or changed is another client.
    const key = cells[0] ? JSON.stringify(cells.slice(0, CLIENT_COLUMNS.length + 1)) : rowNumber;
    if (!rowsByClient.has(key)) {
      const values = { ...decodeCells(CLIENT_COLUMNS, cells), properties: [] };
      rowsByClient.set(key, { rowNumber, cells, values });
    }
    const property = decodeCells(PROPERTY_COLUMNS, cells);
    if (property.name || property.address || property.plate || property.accessNotes) {
      rowsByClient.get(key).values.properties.push(property);
    }
  }
  return { format: "export", columns: null, rows: [...rowsByClient.values()] };
};
