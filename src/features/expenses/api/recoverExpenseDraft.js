import { createTemporaryUri } from "../../media/api/temporaryFiles.js";

/** Resolves to the expense form's values after a receipt picker whose process was killed. */
const recoverExpenseDraft = async (services, { target: { expenseDraft }, assets }) => {
  const { fileStore } = services;
  const pickedUri = assets[0]?.uri ?? expenseDraft.receiptUri;
  if (!pickedUri || !(await fileStore.getFileSize(pickedUri))) {
    return { ...expenseDraft, receiptUri: null };
  }
  // The picker's cache is deleted before the user saves the form.
  const receiptUri = await createTemporaryUri(services, pickedUri.split("/").pop());
  await fileStore.moveFile(pickedUri, receiptUri);
  return { ...expenseDraft, receiptUri };
};

export default recoverExpenseDraft;
