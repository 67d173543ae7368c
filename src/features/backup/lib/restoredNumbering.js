import { foldText } from "../../../helpers/text.js";

// More invoices than a solo business issues between two daily copies.
const SKIPPED_INVOICE_COUNT = 100;

const isSameText = (first, second) => foldText(first) === foldText(second);

/**
 * The next document numbers after a restore. Documents issued since the backup are with clients,
 * so their numbers are not used again. `numberings` holds the numbers that this phone has reached.
 * Only the current profile's has a `businessName`, which matches a business that was set up again.
 */
const getRestoredNumbering = (backup, numberings, { isDailyCopy }) => {
  const ownNumberings = numberings.filter(
    ({ businessId, businessName = "" }) =>
      businessId === backup.businessId || isSameText(businessName, backup.businessName),
  );
  const invoiceNos = ownNumberings
    .filter(({ invoicePrefix }) => isSameText(invoicePrefix, backup.invoicePrefix))
    .map(({ nextInvoiceNo }) => nextInvoiceNo);
  const estimateNos = ownNumberings.map(({ nextEstimateNo }) => nextEstimateNo);
  const skippedCount = isDailyCopy && ownNumberings.length === 0 ? SKIPPED_INVOICE_COUNT : 0;
  return {
    nextInvoiceNo: Math.max(backup.nextInvoiceNo + skippedCount, ...invoiceNos),
    nextEstimateNo: Math.max(backup.nextEstimateNo ?? 1, ...estimateNos),
  };
};

export default getRestoredNumbering;
