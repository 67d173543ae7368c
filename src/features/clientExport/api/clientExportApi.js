import { toLocalDate } from "../../../helpers/dates.js";
import { createTemporaryUri } from "../../media/api/temporaryFiles.js";
import { encodeCsv } from "../../taxExport/lib/csv/encodeCsv.js";
import { CLIENT_COLUMNS, CLIENT_NUMBER_HEADER, PROPERTY_COLUMNS } from "../lib/exportColumns.js";

const COLUMNS = [
  ...CLIENT_COLUMNS.map((column) => ({ ...column, sql: `clients.${column.field}` })),
  ...PROPERTY_COLUMNS.map((column) => ({
    ...column,
    field: `property_${column.field}`,
    sql: `properties.${column.field}`,
  })),
];

const CSV_COLUMNS = Object.fromEntries([
  [CLIENT_NUMBER_HEADER, (row) => row.clientNumber],
  ...COLUMNS.map(({ header, field, encodeValue }) => [header, (row) => encodeValue(row[field])]),
]);

const clientExportApi = {
  /** Writes every client, with its current properties, to a CSV file. Resolves to its URI. */
  createCsvFile: async (services) => {
    const rows = await services.database.getAll(
      `SELECT dense_rank() OVER (ORDER BY sortName, clients.rowid) AS clientNumber,
         ${COLUMNS.map(({ sql, field }) => `${sql} AS ${field}`)}
       FROM clients LEFT JOIN properties ON clientId = clients.id AND NOT properties.isArchived
       WHERE NOT isWalkIn ORDER BY clientNumber, properties.searchText, properties.rowid`,
    );
    const fileName = `Clients ${toLocalDate(services.clock.getNow())}.csv`;
    const uri = await createTemporaryUri(services, fileName);
    await services.fileStore.writeBytes(uri, encodeCsv(CSV_COLUMNS, rows));
    return uri;
  },
};

export default clientExportApi;
