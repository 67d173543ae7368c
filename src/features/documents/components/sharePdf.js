import { runWithProgress, showDialog } from "../../../components/index.js";
import { confirmUnevenBlur } from "../../markup/index.js";
import { showUpgradeSheet } from "../../plan/index.js";
import documentApi from "../api/documentApi.js";
import { readDefaultThemeName } from "../api/printContent.js";
import readDocument from "../api/readDocument.js";

const confirmPhotos = async (services, request) =>
  (request.type !== "report" && !request.hasReports) ||
  confirmUnevenBlur((await readDocument(services, request))?.pairs ?? []);

const showPartDialog = (partNumber, partCount) =>
  showDialog({
    title: `Part ${partNumber} of ${partCount}`,
    message: `To keep its photos sharp, this is ${partCount} files. They count as one PDF.`,
    choices: [
      { value: "share", label: `Share part ${partNumber}` },
      partNumber < partCount && { value: "skip", label: "Skip this part", variant: "secondary" },
    ].filter(Boolean),
  });

// Each part needs its own share sheet, which gives no sign of a cancellation.
export const shareParts = async ({ shareSheet }, uris, title) => {
  for (const [index, uri] of uris.entries()) {
    const choice = uris.length === 1 ? "share" : await showPartDialog(index + 1, uris.length);
    if (!choice) return;
    if (choice === "share") await shareSheet.shareFile(uri, { mimeType: "application/pdf", title });
  }
};

/** Resolves to the parts' URIs, or to null when the user declines a confirmation or the upgrade. */
export const createPdfWithProgress = async (services, request) => {
  if (!(await confirmPhotos(services, request))) return null;
  const upgradeReason = await documentApi.getUpgradeReason(
    services,
    request.themeName,
    request.type,
  );
  if (upgradeReason && !(await showUpgradeSheet(upgradeReason))) return null;
  return runWithProgress("Making your PDF", (options) =>
    documentApi.createPdf(services, request, options),
  );
};

/** Shares a document in the default theme, with no preview. False if the user backs out. */
export const shareDocument = async (services, request) => {
  const themeName = await readDefaultThemeName(services);
  const uris = await createPdfWithProgress(services, { ...request, themeName });
  if (uris) await shareParts(services, uris);
  return Boolean(uris);
};
