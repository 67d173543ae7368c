import { AppError, throwIfAborted } from "../../../helpers/errors.js";
import { createTemporaryUri } from "../../media/api/temporaryFiles.js";
import { PAPER_SIZES } from "../constants.js";

export const PRINT_TIMEOUT_MS = 90_000;

const createPrintError = (message, cause) =>
  new AppError("PRINT_FAILED", message, {
    userMessage: "The PDF couldn't be made. Try again.",
    cause,
  });

// expo-print cannot be cancelled, and never settles when the system kills its web view.
const waitForPrinter = (printPromise, signal) => {
  let timeoutId;
  return new Promise((resolve, reject) => {
    timeoutId = setTimeout(
      () => reject(createPrintError(`printToFile exceeded ${PRINT_TIMEOUT_MS} ms`)),
      PRINT_TIMEOUT_MS,
    );
    signal?.addEventListener("abort", () => resolve(null));
    printPromise.then(resolve, (cause) => reject(createPrintError("printToFile failed", cause)));
  }).finally(() => clearTimeout(timeoutId));
};

/** Resolves to the URI of a temporary PDF named `fileName`. It consumes no quota. */
export const printPdf = async (services, { html, paperSize, fileName, signal }) => {
  throwIfAborted(signal);
  const printPromise = services.pdfPrinter.printToFile({ html, ...PAPER_SIZES[paperSize] });
  const printedUri = await waitForPrinter(printPromise, signal);
  throwIfAborted(signal);
  const uri = await createTemporaryUri(services, fileName);
  await services.fileStore.moveFile(printedUri, uri);
  return uri;
};
