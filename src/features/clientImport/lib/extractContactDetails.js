import { findPhoneNumbers, isCompleteNumber } from "../../contact/lib/phoneNumbers.js";

const MAX_CONTACT_TEXT_LENGTH = 1_000;
const EMAIL_PATTERN = /[^\s@<>()[\],;:|/"]+@(?:[^\s@<>()[\],;:|/"'.?]+\.)+[^\s@<>()[\],;:|/"'.?]+/g;
const FAX_PATTERN =
  /\b(?:fax|pager)\b[:. ]*[\d ()+.-]{7,}|[\d()+][\d ()+.-]{6,}\((?:fax|pager)\)/gi;
const LABEL_PATTERN =
  /\b(?:(?:tele|cell)?phone|tel|ph|mobile|mob|cell|home|work|office|main|other|alt|e-?mail|mailto|ext|or|and|[a-z])\b|x\d+/gi;
const PUNCTUATION_PATTERN = /[\s\d()<>[\].,;:|/&+#"'\u2010-\u2015-]/g;
const NOT_A_PHONE_PATTERN =
  /^(?:\d{4}[-/.]\d\d?[-/.]\d\d?|\d\d?[-/.]\d\d?[-/.]\d{4})(?:$|[T ])|^\d[.,]\d+E/i;

/**
 * Returns `{ phones, emails, hasOtherText }` for a cell that can hold several values, with labels.
 * `hasOtherText` means that it also says something else, such as "call after 5".
 */
export const extractContactDetails = (text, countryCode) => {
  if (text.length > MAX_CONTACT_TEXT_LENGTH || NOT_A_PHONE_PATTERN.test(text)) {
    return { phones: [], emails: [], hasOtherText: true };
  }
  const emails = (text.includes("@") && text.match(EMAIL_PATTERN)) || [];
  if (emails[0] === text) return { phones: [], emails, hasOtherText: false };

  const remainder = emails
    .reduce((rest, email) => rest.replace(email, ";"), text)
    .replace(FAX_PATTERN, ";");
  const numbers = findPhoneNumbers(remainder, countryCode);
  const phones = numbers
    .filter(({ number }) => isCompleteNumber(number))
    .map(({ number, extension }) => (extension ? `${number} x${extension}` : number));
  const otherText = remainder.replace(LABEL_PATTERN, "").replace(PUNCTUATION_PATTERN, "");
  return { phones, emails, hasOtherText: otherText !== "" || phones.length < numbers.length };
};
