// E.164 allows 15 digits, after an international prefix such as "00".
const MAX_DIGIT_COUNT = 17;
const MIN_SUBSCRIBER_DIGIT_COUNT = 7;
const NUMBER_PATTERN =
  /(\(?\+? ?\(?\d[\d ()./\u2010-\u2015-]*)(?:,? ?(?:ext(?:ension|n)?\.?|x|#):? ?(\d+))?/gi;

export const extractDigits = (text) => text.replace(/\D/g, "");

export const isCompleteNumber = (text) => extractDigits(text).length >= MIN_SUBSCRIBER_DIGIT_COUNT;

// A slash or a space can be inside one number ("030/123456") or between two.
const splitAdjacentNumbers = (text) => {
  const digitCount = extractDigits(text).length;
  if (digitCount < 2 * MIN_SUBSCRIBER_DIGIT_COUNT) return [text];
  const words = text.trim().split(" ");
  const candidates = [text.trim().split(/\/| - | {2,}/), text.trim().split(/ (?=\()/), words];
  if (digitCount > MAX_DIGIT_COUNT) {
    const middleIndex = words.length / 2;
    candidates.push([words.slice(0, middleIndex).join(" "), words.slice(middleIndex).join(" ")]);
  }
  return candidates.find((parts) => parts.length > 1 && parts.every(isCompleteNumber)) ?? [text];
};

/**
 * Finds the phone numbers in free text such as "Cell: 555-0101 / 555-0102 ext. 4".
 * Returns `[{ number, extension }]`; `number` keeps its punctuation. Short digit runs count only
 * when the text has no complete number.
 */
export const findPhoneNumbers = (text) => {
  // Numbers copied from a contacts app carry invisible direction marks.
  const plainText = text
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, "");
  const phoneNumbers = [...plainText.matchAll(NUMBER_PATTERN)].flatMap(([, run, extension]) =>
    splitAdjacentNumbers(run).map((part, index, parts) => ({
      number: /^.*\d/.exec(part.trim())[0].replace(/^\((?!.*\))/, ""),
      extension: (index === parts.length - 1 && extension) || null,
    })),
  );
  const completeNumbers = phoneNumbers.filter(({ number }) => isCompleteNumber(number));
  return completeNumbers.length > 0 ? completeNumbers : phoneNumbers;
};
