import { removeDuplicates } from "../../../helpers/arrays.js";
import { buildSearchText } from "../../../helpers/searchText.js";
import { clientSchema } from "../../clients/lib/clientSchema.js";
import { getPhoneKey } from "../../clients/lib/matchKeys.js";
import { extractContactDetails } from "./extractContactDetails.js";
import formatAddress from "./formatAddress.js";
import { collapseWhitespace, containsWords } from "./words.js";

// Not only punctuation, and not a phone number, date or timestamp where the name belongs.
const isName = (text) =>
  /[\p{L}\p{N}]/u.test(text) && !/^[\d\s()+./:-]{7,}$|\d:\d\d:\d\d/.test(text);

const resolveName = (record) => {
  const { fullName, firstName, middleName, lastName, nameSuffix, company, contactName } = record;
  const personName =
    (firstName || lastName) &&
    [firstName, middleName, lastName, nameSuffix].filter(Boolean).join(" ");
  const name = [
    fullName,
    contactName && (company || contactName),
    personName,
    company,
    record.nickname,
  ].find((candidate) => candidate && isName(candidate));
  if (!name) return { name: null };
  const noteLines = Object.entries({ Company: company, Contact: personName || contactName })
    .filter(([, otherName]) => otherName && !containsWords(name, otherName))
    .map(([label, otherName]) => `${label}: ${otherName}`);
  return { name: collapseWhitespace(name), noteLines };
};

const resolveContactDetails = (contactTexts) => {
  const details = contactTexts.map(({ text }) => extractContactDetails(text));
  return {
    phones: removeDuplicates(
      details.flatMap(({ phones }) => phones),
      getPhoneKey,
    ),
    emails: removeDuplicates(
      details.flatMap(({ emails }) => emails),
      (email) => email.toLowerCase(),
    ),
    noteLines: contactTexts
      .filter((_, index) => details[index].hasOtherText)
      .map(({ label, text }) => `${label}: ${text}`),
  };
};

/** The line of a client's notes that keeps a second phone, email or address. */
export const formatExtraValue = (field, value) => `Other ${field}: ${value}`;

/**
 * Converts a record, the form that CSV rows and vCards share, to `{ client }`, or to `{ reason }`
 * when it cannot be imported. A record has the name roles of COLUMN_ROLE_LABELS as strings, and
 * `contactTexts` (`[{ label, text }]`), `addresses` and `notes` as arrays in order of preference.
 * A client has one phone, email and address; the others are kept in its notes.
 */
export const buildClient = (record) => {
  const { name, noteLines: nameNoteLines } = resolveName(record);
  if (!name) return { reason: "It has no name." };

  const { phones, emails, noteLines } = resolveContactDetails(record.contactTexts);
  const addresses = removeDuplicates(
    record.addresses.map(formatAddress).filter(Boolean),
    buildSearchText,
  );
  const listExtraValues = (field, values) =>
    values
      .slice(1)
      .filter((value) => !noteLines.some((line) => line.includes(value)))
      .map((value) => formatExtraValue(field, value));

  const { data: client, error } = clientSchema.safeParse({
    name,
    phone: phones[0],
    email: emails[0],
    address: addresses[0],
    notes: [
      ...record.notes,
      ...nameNoteLines,
      ...noteLines,
      ...listExtraValues("phone", phones),
      ...listExtraValues("email", emails),
      ...listExtraValues("address", addresses),
    ].join("\n"),
  });
  if (client) return { client };
  const [{ path, message }] = error.issues;
  return { reason: `Its ${path[0]} can't be saved. ${message}` };
};
