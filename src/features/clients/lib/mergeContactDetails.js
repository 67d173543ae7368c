import { buildMatchKeys, includesDetail, parseDetails } from "./clientMatching.js";
import { formatExtraValue } from "./extraValues.js";

/**
 * The `{ phone, email, notes }` of `target` after it absorbs `source`. Empty fields are filled, and
 * other values and new lines of notes are appended to the notes.
 */
const mergeContactDetails = (target, source, countryCode) => {
  const { details } = buildMatchKeys(target, countryCode);
  const hasNewValue = (field) =>
    parseDetails(field, source[field], countryCode).some(
      (detail) => !includesDetail(details, detail, countryCode),
    );
  const extraLines = ["phone", "email"]
    .filter((field) => target[field] && source[field] && hasNewValue(field))
    .map((field) => formatExtraValue(field, source[field]));
  const targetLines = target.notes?.split("\n") ?? [];
  const newLines = [...(source.notes?.split("\n") ?? []), ...extraLines].filter(
    (line) => !targetLines.includes(line),
  );
  return {
    phone: target.phone ?? source.phone,
    email: target.email ?? source.email,
    notes: [...targetLines, ...newLines].join("\n") || null,
  };
};

export default mergeContactDetails;
