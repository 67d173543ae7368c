import Papa from "papaparse";
import taxExportApi from "../../src/features/taxExport/api/taxExportApi.js";
import { readZipFile } from "../node/readZipFile.js";

// TextDecoder drops the byte order mark.
const parseCsv = (bytes) =>
  Papa.parse(new TextDecoder().decode(bytes), {
    delimiter: ",",
    header: true,
    skipEmptyLines: true,
  }).data;

/** Resolves to `{ files, invoices, payments, expenses, trips }`; a CSV row is keyed by header. */
export const readTaxArchive = async (bytes) => {
  const files = await readZipFile(bytes);
  const tables = ["invoices", "payments", "expenses", "trips"];
  return {
    files,
    ...Object.fromEntries(tables.map((table) => [table, parseCsv(files[`${table}.csv`])])),
  };
};

/** Exports with the fake printer. `summaryText` is the summary's HTML body without tags. */
export const exportTestYear = async (services, year) => {
  const result = await taxExportApi.createArchive(services, year);
  const archive = await readTaxArchive(await services.fileStore.readBytes(result.uri));
  const html = archive.files["summary.pdf"].toString();
  const summaryText = html.slice(html.indexOf("<body")).replace(/(?:<[^>]*>|\s)+/g, " ");
  return { ...result, ...archive, summaryText };
};
