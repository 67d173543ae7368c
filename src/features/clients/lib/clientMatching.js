import { splitNameWords } from "../../../helpers/lookupText.js";
import {
  findPhoneNumbers,
  getPhoneKey,
  isSamePhoneNumber,
} from "../../contact/lib/phoneNumbers.js";
import { getHouseNumber, isSameAddress } from "./addresses.js";
import { CONTACT_FIELDS, listFieldValues } from "./extraValues.js";

// A detail is `{ field, value, key }`. Values that are the same have the same cheap `key`, so the
// full comparison runs on few pairs.
const DETAIL_TYPES = {
  phone: {
    splitValues: (text, countryCode) =>
      findPhoneNumbers(text, countryCode).map(({ number }) => number),
    getKey: getPhoneKey,
    isSameValue: isSamePhoneNumber,
  },
  email: { getKey: (email) => email.toLowerCase(), isSameValue: () => true },
  address: { getKey: getHouseNumber, isSameValue: isSameAddress },
};

/** The details in `text`, which is a value of `field`. */
export const parseDetails = (field, text, countryCode) => {
  const { splitValues, getKey } = DETAIL_TYPES[field];
  const values = splitValues?.(text, countryCode) ?? [text];
  return values.map((value) => ({ field, value, key: getKey(value) }));
};

export const includesDetail = (details, { field, value, key }, countryCode) =>
  details.some(
    (other) =>
      other.key === key &&
      other.field === field &&
      DETAIL_TYPES[field].isSameValue(value, other.value, countryCode),
  );

/** What compareClients reads: `{ name, surname, details }`. `client.properties` is optional. */
export const buildMatchKeys = (client, countryCode) => {
  const words = splitNameWords(client.name);
  const details = [];
  for (const field of CONTACT_FIELDS) {
    for (const text of listFieldValues(client, field))
      details.push(...parseDetails(field, text, countryCode));
  }
  for (const { address } of client.properties ?? []) {
    if (address) details.push(...parseDetails("address", address));
  }
  return {
    surname: words.at(client.name.includes(",") ? 0 : -1) ?? "",
    // "Chen, Amy" is Amy Chen.
    name: words.sort().join(" ") || client.name,
    details,
  };
};

/**
 * The rule for duplicates, over two results of buildMatchKeys. Returns null, or `{ isSame, field }`
 * with the first field that they share.
 * - They are the same client when they have one name, and share a detail or have none to compare.
 * - They are possibly the same when they share a phone or an email, or a surname and an address.
 */
const compareClients = (left, right, countryCode) => {
  const field = left.details.find((detail) =>
    includesDetail(right.details, detail, countryCode),
  )?.field;
  if (left.name === right.name) {
    const isComparable = (detail) => right.details.some((other) => other.field === detail.field);
    return field || !left.details.some(isComparable) ? { isSame: true, field } : null;
  }
  if (!field || (field === "address" && left.surname !== right.surname)) return null;
  return { isSame: false, field };
};

/** The best match of `keys` among `items`, which have `keys`: `{ item, isSame, field }`, or null. */
export const findBestMatch = (keys, items, countryCode) => {
  let possibleMatch = null;
  for (const item of items) {
    const match = compareClients(keys, item.keys, countryCode);
    if (match?.isSame) return { ...match, item };
    possibleMatch ??= match && { ...match, item };
  }
  return possibleMatch;
};
