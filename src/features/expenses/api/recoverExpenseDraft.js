import { createTemporaryUri } from "../../media/api/temporaryFiles.js";

/** Resolves to the expense form's values after a receipt picker whose process was killed. */
const recoverExpenseDraft = async (services, { target: { expenseDraft }, assets }) => {
  const { fileStore } = services;
  const receipts = [];
  for (const { uri: pickedUri, fileName } of [...(expenseDraft.receipts ?? []), ...assets]) {
    if (!pickedUri) {
      receipts.push({ fileName });
    } else if (await fileStore.getFileSize(pickedUri)) {
      // The picker's cache is deleted before the user saves the form.
      const uri = await createTemporaryUri(services, pickedUri.split("/").pop());
      await fileStore.moveFile(pickedUri, uri);
      receipts.push({ uri });
    }
  }
  return { ...expenseDraft, receipts };
};

export default recoverExpenseDraft;
