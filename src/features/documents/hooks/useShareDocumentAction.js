import { useState } from "react";
import {
  confirmAction,
  runWithProgress,
  showDialog,
  showToast,
  useAction,
} from "../../../components/index.js";
import { estimateApi } from "../../estimates/index.js";
import { confirmUnevenBlur } from "../../markup/index.js";
import { photoApi } from "../../photos/index.js";
import { showUpgradeSheet } from "../../plan/index.js";
import documentApi from "../api/documentApi.js";

// The share sheet resolves on cancel too, so only the user knows whether the estimate was sent.
const offerToMarkEstimateSent = async (services, id) => {
  const estimate = await estimateApi.getEstimate(services, id);
  if (estimate?.status !== "draft") return;
  const isSent = await confirmAction({
    title: `Mark ${estimate.number} as sent?`,
    message: "If it went to your client, it moves from Draft to Sent.",
    confirmLabel: "Mark as sent",
    cancelLabel: "Keep as draft",
  });
  if (!isSent) return;
  await estimateApi.markEstimateSent(services, id);
  showToast("Marked as sent");
};

const confirmPhotos = async (services, { type, id }) =>
  type !== "report" || confirmUnevenBlur((await photoApi.listJobPhotos(services, id)).pairs);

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
const shareParts = async ({ shareSheet }, uris, title) => {
  for (const [index, uri] of uris.entries()) {
    const choice = uris.length === 1 ? "share" : await showPartDialog(index + 1, uris.length);
    if (!choice) return;
    if (choice === "share") await shareSheet.shareFile(uri, { mimeType: "application/pdf", title });
  }
};

/** Resolves to the parts' URIs, or to null when the user declines a confirmation or the upgrade. */
const createPdfWithProgress = async (services, request) => {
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

/**
 * Shares the previewed document. `isPdfCreated` is true when this content already has a file in
 * this theme; sharing then reuses the file and consumes no quota.
 */
const useShareDocumentAction = ({ type, id, themeName, content }) => {
  const [createdPdfs, setCreatedPdfs] = useState([]);
  // A query keeps the identity of unchanged data across refetches.
  const createdPdf = createdPdfs.find(
    (pdf) => pdf.content === content && pdf.themeName === themeName,
  );

  const action = useAction(async (services) => {
    const uris =
      createdPdf?.uris ?? (await createPdfWithProgress(services, { type, id, themeName }));
    if (!uris) return;
    if (!createdPdf) setCreatedPdfs((pdfs) => [...pdfs, { content, themeName, uris }]);
    await shareParts(services, uris, content.name);
    if (type === "estimate") await offerToMarkEstimateSent(services, id);
  });

  return { ...action, isPdfCreated: Boolean(createdPdf) };
};

export default useShareDocumentAction;
