import { updateProfileRow } from "../../profile/api/profileRows.js";
import formatInvoiceNumber from "../../profile/lib/formatInvoiceNumber.js";

/** Takes the next invoice number. Returns `{ number, numberPrefix, sequenceNo }`. */
export const allocateInvoiceNumber = async (transaction, profile) => {
  // Another prefix can have produced the same string: "A1" with 1, and "A" with 11.
  for (let sequenceNo = profile.nextInvoiceNo; ; sequenceNo += 1) {
    const number = formatInvoiceNumber({ ...profile, nextInvoiceNo: sequenceNo });
    if (await transaction.getValue("SELECT 1 FROM invoices WHERE number = ?", [number])) continue;
    await updateProfileRow(transaction, { nextInvoiceNo: sequenceNo + 1 });
    return { number, numberPrefix: profile.invoicePrefix, sequenceNo };
  }
};
