import { updateProfileRow } from "../../profile/api/profileRows.js";

/** Takes the next invoice number. Returns `{ number, numberPrefix, sequenceNo }`. */
export const allocateInvoiceNumber = async (transaction, profile) => {
  const { invoicePrefix, numberPadding, nextInvoiceNo } = profile;
  // Another prefix can have produced the same string: "A1" with 1, and "A" with 11.
  for (let sequenceNo = nextInvoiceNo; ; sequenceNo += 1) {
    const number = invoicePrefix + String(sequenceNo).padStart(numberPadding, "0");
    if (await transaction.getValue("SELECT 1 FROM invoices WHERE number = ?", [number])) continue;
    await updateProfileRow(transaction, { nextInvoiceNo: sequenceNo + 1 });
    return { number, numberPrefix: invoicePrefix, sequenceNo };
  }
};
