import { AppError } from "../../../helpers/errors.js";
import { MAX_NOTES_LENGTH } from "../../../helpers/limits.js";
import { formatCount } from "../../../helpers/text.js";
import { isSameAddress } from "../../clients/lib/addresses.js";
import { formatExtraValue } from "../../clients/lib/extraValues.js";
import mergeContactDetails from "../../clients/lib/mergeContactDetails.js";

/**
 * Merges two rows of clients. Returns the form `values` and the other `columns` of `target`, and
 * `otherAddress`: that of `source`, if it is another place. What has no field left goes in the notes.
 */
const buildMergedClient = (target, source, countryCode) => {
  const addresses = [target.address, source.address].filter(Boolean);
  const otherAddress = addresses.length === 2 && !isSameAddress(...addresses) && source.address;
  const details = mergeContactDetails(target, source, countryCode);
  const notes = [
    details.notes,
    otherAddress && formatExtraValue("address", otherAddress),
    source.sortName !== target.sortName && formatExtraValue("name", source.name),
  ]
    .filter(Boolean)
    .join("\n");
  if (notes.length > MAX_NOTES_LENGTH) {
    throw new AppError(
      "NOTES_TOO_LONG",
      `notes.length (${notes.length}) exceeds ${MAX_NOTES_LENGTH}`,
      {
        userMessage: `Together, their notes pass the limit of ${formatCount(MAX_NOTES_LENGTH, "character")}. Shorten them first.`,
      },
    );
  }
  const [fullestAddress] = addresses.sort((left, right) => right.length - left.length);
  return {
    otherAddress,
    values: { ...details, notes, address: otherAddress ? target.address : fullestAddress },
    columns: {
      isArchived: target.isArchived && source.isArchived,
      isTaxExempt: target.isTaxExempt || source.isTaxExempt,
      dueDays: target.dueDays ?? source.dueDays,
      reviewRequestedAt: Math.max(target.reviewRequestedAt, source.reviewRequestedAt) || null,
      createdAt: Math.min(target.createdAt, source.createdAt),
    },
  };
};

export default buildMergedClient;
