import { AppError, throwIfAborted } from "../../../helpers/errors.js";
import { rejectOnAbort, rejectOnTimeout } from "../../../helpers/promises.js";
import { createTemporaryUri } from "../../media/api/temporaryFiles.js";
import { PAPER_SIZES } from "../constants.js";

export const PRINT_TIMEOUT_MS = 90_000;

// expo-print cannot be cancelled, and never settles when the system kills its web view.
const printOnce = async ({ pdfPrinter }, request, signal) => {
  throwIfAborted(signal);
  return rejectOnTimeout(rejectOnAbort(pdfPrinter.printToFile(request), signal), PRINT_TIMEOUT_MS);
};

// Android can collect the web view of a print that is in progress, so a failure is retried once.
const printWithRetry = (services, request, signal) =>
  printOnce(services, request, signal)
    .catch(() => printOnce(services, request, signal))
    .catch((cause) => {
      throwIfAborted(signal);
      throw new AppError("PRINT_FAILED", `printToFile failed: ${cause.message}`, {
        userMessage: "The PDF couldn't be made. Try again.",
        cause,
      });
    });

/** Resolves to the URI of a temporary PDF named `fileName`. It consumes no quota. */
export const printPdf = async (services, { html, paperSize, fileName, signal }) => {
  const printedUri = await printWithRetry(services, { html, ...PAPER_SIZES[paperSize] }, signal);
  throwIfAborted(signal);
  const uri = await createTemporaryUri(services, fileName);
  await services.fileStore.moveFile(printedUri, uri);
  return uri;
};
