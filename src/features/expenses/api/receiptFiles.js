import { formatByteCount } from "../../../helpers/bytes.js";
import { AppError } from "../../../helpers/errors.js";
import { MAX_IMAGE_BYTES } from "../../../helpers/limits.js";
import { importImage, RECEIPT_ENCODING } from "../../media/api/importImage.js";
import { createTemporaryUri } from "../../media/api/temporaryFiles.js";
import { isPdfReceipt } from "../lib/expenseSchema.js";

// PDF readers accept the header anywhere in this many leading bytes.
const PDF_HEADER_RANGE_BYTES = 1024;

const requirePdf = async ({ fileStore }, uri) => {
  const reader = await fileStore.openReader(uri);
  const bytes = await reader.read(0, PDF_HEADER_RANGE_BYTES).finally(reader.close);
  if (new TextDecoder().decode(bytes).includes("%PDF-")) return;
  throw new AppError("INVALID_PDF", `The file at ${uri} has no PDF header`, {
    userMessage: "That file is damaged or isn't a PDF.",
  });
};

/** Validates a picked PDF, which may be the user's own file, and resolves to the URI of a copy. */
export const importReceiptPdf = async (services, pickedUri) => {
  const byteCount = await services.fileStore.getFileSize(pickedUri);
  if (byteCount > MAX_IMAGE_BYTES) {
    throw new AppError("PDF_TOO_LARGE", `byteCount (${byteCount}) exceeds ${MAX_IMAGE_BYTES}`, {
      userMessage: `That PDF is too large. The limit is ${formatByteCount(MAX_IMAGE_BYTES)}.`,
    });
  }
  const uri = await createTemporaryUri(services, "Receipt.pdf");
  await services.fileStore.copyFile(pickedUri, uri);
  await requirePdf(services, uri);
  return uri;
};

const importReceiptImage = (services, uri) =>
  importImage(services, uri, RECEIPT_ENCODING).catch((error) => {
    throw Object.assign(error, { field: "receipts" });
  });

/** Stores the new files of `receipts`, then calls `commitRows` with every file name, in order. */
export const storeReceipts = async (services, receipts, commitRows) => {
  const newReceipts = receipts.filter(({ uri }) => uri);
  const uris = [];
  for (const receipt of newReceipts) {
    const file = isPdfReceipt(receipt) ? receipt : await importReceiptImage(services, receipt.uri);
    uris.push(file.uri);
  }
  return services.mediaStore.storeFiles(uris, (fileNames) =>
    commitRows(
      receipts.map((receipt) => receipt.fileName ?? fileNames[newReceipts.indexOf(receipt)]),
    ),
  );
};

export const replaceReceiptRows = async (transaction, expenseId, fileNames) => {
  await transaction.run("DELETE FROM expenseReceipts WHERE expenseId = ?", [expenseId]);
  await transaction.insertRows(
    "expenseReceipts",
    fileNames.map((receiptFile, sortIndex) => ({ expenseId, sortIndex, receiptFile })),
  );
};
