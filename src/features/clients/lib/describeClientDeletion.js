import { formatCount, joinWithAnd } from "../../../helpers/text.js";

const DELETED_NOUNS = {
  jobCount: ["job"],
  photoCount: ["photo"],
  estimateCount: ["estimate"],
  recurrenceCount: ["repeating schedule"],
  propertyCount: ["property", "properties"],
};
const BLOCKING_NOUNS = { invoiceCount: ["invoice"], paymentCount: ["payment"] };

const describeCounts = (counts, nounsByCountName) =>
  joinWithAnd(
    Object.entries(nounsByCountName)
      .filter(([countName]) => counts[countName] > 0)
      .map(([countName, nouns]) => formatCount(counts[countName], ...nouns)),
  );

/** The records that prevent deleting a client, such as "2 invoices and 1 payment", or "". */
export const describeBlockingRecords = (counts) => describeCounts(counts, BLOCKING_NOUNS);

export const describeClientDeletion = (counts) => {
  const records = describeCounts(counts, DELETED_NOUNS);
  if (!records) return "This can't be undone.";
  return `This also deletes their ${records}. Trips and expenses are kept. It can't be undone.`;
};
