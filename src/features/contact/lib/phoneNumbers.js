import { findPhoneNumbersInText, parsePhoneNumberFromString } from "libphonenumber-js";

const MIN_SUBSCRIBER_DIGIT_COUNT = 7;
// A shorter number can be a local one, which is dialed without the trunk prefix.
const MIN_NATIONAL_DIGIT_COUNT = 9;
// Digits with their punctuation, then an extension. A run can hold several numbers.
const DIGIT_RUN_PATTERN =
  /(\(?\+? ?\(?\d(?:[\d ()./\u2010-\u2015-]*\d)?)(?:[ ,()]*(?:ext(?:ension|n)?\.?|x|#):? ?(\d+))?/gi;
// The space before a time or an ordinal that follows a number: "9am", "9:30", "2nd", "9-5 daily".
const REMARK_START_PATTERN =
  /(?<=[\d)/\u2010-\u2015-]) +(?=\d\d?(?::\d\d|(?:-\d\d?)?(?!e?x)[a-z])|\d(?:-\d\d?)?\.? (?!e?x)[a-z])/gi;
// Too few digits for anything but one number, so an import does not search each cell.
const SINGLE_NUMBER_PATTERN = /^(?:[01]|\+1|\+[2-9]\d)?\d{1,10}$/;

export const extractDigits = (text) => text.replace(/\D/g, "");

const removePunctuation = (number) => number.replace(/[^\d+]/g, "");

export const isCompleteNumber = (text) => extractDigits(text).length >= MIN_SUBSCRIBER_DIGIT_COUNT;

const splitDigitRun = (run, defaultCountry) => {
  if (SINGLE_NUMBER_PATTERN.test(removePunctuation(run))) return [run];
  const matches = findPhoneNumbersInText(run, { defaultCountry, extended: true });
  const offsets = matches.flatMap(({ startsAt, endsAt }) => [startsAt, endsAt]);
  // The library finds no local number, and no pair of numbers whose only punctuation is spaces.
  const middleOffset = (run.length - 1) / 2;
  const isPair =
    offsets.length === 0 &&
    /[ /]/.test(run[middleOffset] ?? "") &&
    isCompleteNumber(run.slice(0, middleOffset));
  return [0, ...(isPair ? [middleOffset] : offsets)]
    .map((offset, index, allOffsets) => run.slice(offset, allOffsets[index + 1]))
    .flatMap((part) => part.match(/[(+\d](?:.*\d)?/) ?? []);
};

/**
 * Finds the phone numbers in free text such as "Cell: 555-0101 / 555-0102 ext. 4". `countryCode` is
 * the country of numbers without a calling code. Returns `[{ number, extension }]`, with `number` as
 * typed. Short digit runs count only when the text has no complete number.
 */
export const findPhoneNumbers = (text, countryCode = "US") => {
  // Numbers copied from a contacts app carry invisible direction marks.
  const plainText = text
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "")
    .replace(REMARK_START_PATTERN, ";");
  const phoneNumbers = [...plainText.matchAll(DIGIT_RUN_PATTERN)].flatMap(([, run, extension]) =>
    splitDigitRun(run.trim(), countryCode).map((number, index, numbers) => ({
      number: number.replace(/^\((?!.*\))/, ""),
      extension: (index === numbers.length - 1 && extension) || null,
    })),
  );
  if (phoneNumbers.length < 2) return phoneNumbers;
  const completeNumbers = phoneNumbers.filter(({ number }) => isCompleteNumber(number));
  return completeNumbers.length > 0 ? completeNumbers : phoneNumbers;
};

/** What to dial for one `number`. A number that the library cannot read is dialed as typed. */
export const getDialString = (number, countryCode) => {
  const typedNumber = removePunctuation(number);
  const parsedNumber = parsePhoneNumberFromString(typedNumber, countryCode);
  if (!parsedNumber?.isPossible()) return typedNumber;
  if (typedNumber.startsWith("+")) return parsedNumber.number;
  // A spreadsheet stores 07700 900123 as 7700900123.
  const canLackTrunkPrefix =
    typedNumber === parsedNumber.nationalNumber && typedNumber.length >= MIN_NATIONAL_DIGIT_COUNT;
  return canLackTrunkPrefix ? extractDigits(parsedNumber.formatNational()) : typedNumber;
};

/** The last digits of `number`. Numbers that are the same have the same key. */
export const getPhoneKey = (number) => extractDigits(number).slice(-MIN_SUBSCRIBER_DIGIT_COUNT);

/** Whether two numbers differ only in punctuation, or in a calling code or area code that one lacks. */
export const isSamePhoneNumber = (leftNumber, rightNumber, countryCode) => {
  if (getPhoneKey(leftNumber) !== getPhoneKey(rightNumber)) return false;
  const numbers = [leftNumber, rightNumber].map(removePunctuation);
  if (numbers[0] === numbers[1]) return true;
  const [leftDigits, rightDigits] = numbers.map((number) =>
    (parsePhoneNumberFromString(number, countryCode)?.nationalNumber ?? number).replace(/^0+/, ""),
  );
  return leftDigits.endsWith(rightDigits) || rightDigits.endsWith(leftDigits);
};
