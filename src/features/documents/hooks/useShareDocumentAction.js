import { useState } from "react";
import { confirmAction, showToast, useAction } from "../../../components/index.js";
import { estimateApi } from "../../estimates/index.js";
import { createPdfWithProgress, shareParts } from "../components/sharePdf.js";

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

/**
 * Shares the previewed document. `isPdfCreated` is true when this content already has a file in
 * this theme; sharing then reuses the file and consumes no quota.
 */
const useShareDocumentAction = ({ type, id, hasReports, themeName, content }) => {
  const [createdPdfs, setCreatedPdfs] = useState([]);
  // A query keeps the identity of unchanged data across refetches.
  const createdPdf = createdPdfs.find(
    (pdf) => pdf.content === content && pdf.themeName === themeName,
  );

  const action = useAction(async (services) => {
    const uris =
      createdPdf?.uris ??
      (await createPdfWithProgress(services, { type, id, hasReports, themeName }));
    if (!uris) return;
    if (!createdPdf) setCreatedPdfs((pdfs) => [...pdfs, { content, themeName, uris }]);
    await shareParts(services, uris, content.name);
    if (type === "estimate") await offerToMarkEstimateSent(services, id);
  });

  return { ...action, isPdfCreated: Boolean(createdPdf) };
};

export default useShareDocumentAction;
