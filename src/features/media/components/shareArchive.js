import { confirmAction } from "../../../components/index.js";

/** Shares a ZIP and asks `question`. Resolves to whether it was saved, and deletes it if so. */
const shareArchive = async ({ shareSheet, fileStore }, uri, title, question) => {
  await shareSheet.shareFile(uri, { mimeType: "application/zip", title });
  const isSaved = await confirmAction({
    confirmLabel: "Yes, it's saved",
    cancelLabel: "Not yet",
    ...question,
  });
  if (isSaved) await fileStore.deleteFile(uri);
  return isSaved;
};

export default shareArchive;
