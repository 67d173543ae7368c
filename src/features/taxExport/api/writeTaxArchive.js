import createProgressReporter from "../../../helpers/createProgressReporter.js";
import { formatNumber, sumBy } from "../../../helpers/numbers.js";
import requireFreeSpace from "../../../helpers/requireFreeSpace.js";
import { buildFileName } from "../../../helpers/text.js";
import writeZipArchive from "../../../helpers/zip/writeZipArchive.js";
import { printBrandedPdf } from "../../documents/api/printContent.js";
import { EXPENSE_CATEGORIES } from "../../expenses/constants.js";
import exportHistoryApi from "../../exportHistory/api/exportHistoryApi.js";
import { createTemporaryUri, runWithTemporaryFiles } from "../../media/api/temporaryFiles.js";
import { readProfile } from "../../profile/api/profileRows.js";
import { getTaxRegion } from "../../profile/lib/taxRegions.js";
import { getDistanceUnit } from "../../trips/lib/miles.js";
import { CSV_COLUMN_BUILDERS } from "../lib/csv/csvColumns.js";
import { encodeCsv } from "../lib/csv/encodeCsv.js";
import { getExportedFigures } from "../lib/exportedFigures.js";
import buildSummaryContent from "../lib/summary/buildSummaryContent.js";
import { readIncomeByMethod, readTaxRecords, readTaxSummary } from "./taxYearQueries.js";

// The fraction of the progress bar at which each phase starts.
const PHASE_STARTS = { csv: 0.1, pdf: 0.2, receipts: 0.35 };

/**
 * Adds `receipts`, the `{ fileName, entryName, byteCount }` of each file that is present, and
 * `missingReceiptCount`.
 */
const inspectReceipts = async ({ fileStore, mediaStore }, expense, expenseIndex) => {
  const { date, vendor, category } = expense;
  const fileNames = JSON.parse(expense.receiptFilesJson);
  const receipts = [];
  for (const [fileIndex, fileName] of fileNames.entries()) {
    const byteCount = await fileStore.getFileSize(mediaStore.getUri(fileName));
    // The numbers precede the vendor, so truncation and case folding keep the name unique.
    const sequenceNo =
      String(expenseIndex + 1).padStart(3, "0") + (fileNames.length > 1 ? `-${fileIndex + 1}` : "");
    const stem = `${date} ${sequenceNo} ${vendor ?? EXPENSE_CATEGORIES[category].label}`;
    const entryName = `receipts/${buildFileName(stem, fileName.split(".").pop())}`;
    if (byteCount) receipts.push({ fileName, entryName, byteCount });
  }
  return { ...expense, receipts, missingReceiptCount: fileNames.length - receipts.length };
};

const readTaxYear = async (services, year, reportProgress) => {
  // One transaction, so the summary and the rows describe the same moment.
  const { profile, summary, methods, records } = await services.database.runTransaction(
    async (transaction) => ({
      profile: await readProfile(transaction),
      summary: await readTaxSummary(transaction, year),
      methods: await readIncomeByMethod(transaction, year),
      records: await readTaxRecords(transaction, year),
    }),
  );
  const expenses = [];
  for (const [index, expense] of records.expenses.entries()) {
    await reportProgress((PHASE_STARTS.csv * index) / summary.expenseCount, "Checking receipts");
    expenses.push(await inspectReceipts(services, expense, index));
  }
  return {
    businessName: profile.name,
    currency: profile.currency,
    region: getTaxRegion(profile),
    unit: getDistanceUnit(profile),
    summary,
    methods,
    records: { ...records, expenses },
    missingReceiptCount: sumBy(expenses, (expense) => expense.missingReceiptCount),
  };
};

/** Resolves to `[{ name, bytes }]`: summary.pdf and the CSV files. */
const buildDocuments = async (services, taxYear, { signal, reportProgress }) => {
  const csvFiles = [];
  for (const [table, buildColumns] of Object.entries(CSV_COLUMN_BUILDERS)) {
    await reportProgress(PHASE_STARTS.csv, `Listing ${table}`);
    const bytes = encodeCsv(buildColumns(taxYear), taxYear.records[table]);
    csvFiles.push({ name: `${table}.csv`, bytes });
  }
  await reportProgress(PHASE_STARTS.pdf, "Making the summary");
  const content = buildSummaryContent(taxYear, services.clock.getNow());
  const bytes = await runWithTemporaryFiles(services, async (trackUri) =>
    services.fileStore.readBytes(trackUri(await printBrandedPdf(services, content, { signal }))),
  );
  return [{ name: "summary.pdf", bytes }, ...csvFiles];
};

/** The caller suspends media cleanup, so a receipt cannot be deleted between the two passes. */
const writeTaxArchive = async (services, year, progress) => {
  const { fileStore, mediaStore } = services;
  const { signal } = progress;
  const reportProgress = createProgressReporter(progress);

  const taxYear = await readTaxYear(services, year, reportProgress);
  const receipts = taxYear.records.expenses.flatMap((expense) => expense.receipts);
  // The documents fit in the margin that requireFreeSpace adds.
  const receiptByteCount = sumBy(receipts, (receipt) => receipt.byteCount);
  await requireFreeSpace(services, receiptByteCount, "This export");
  const documents = await buildDocuments(services, taxYear, { signal, reportProgress });

  const fileName = buildFileName(`Tax export ${year} ${taxYear.businessName}`, "zip");
  const uri = await createTemporaryUri(services, fileName);
  await writeZipArchive(services, uri, async (addEntry) => {
    for (const { name, bytes } of documents) await addEntry(name, bytes);
    for (const [index, { entryName, fileName }] of receipts.entries()) {
      await reportProgress(
        PHASE_STARTS.receipts + ((1 - PHASE_STARTS.receipts) * index) / receipts.length,
        `Adding receipt ${formatNumber(index + 1)} of ${formatNumber(receipts.length)}`,
      );
      await addEntry(entryName, await fileStore.readBytes(mediaStore.getUri(fileName)));
    }
    await reportProgress(1, "Finishing");
  });
  await exportHistoryApi.recordExport(services, year, getExportedFigures(taxYear.summary));
  return { uri, missingReceiptCount: taxYear.missingReceiptCount };
};

export default writeTaxArchive;
