import { removeDuplicates } from "../../../helpers/arrays.js";
import { formatExtraValue } from "../../clients/lib/extraValues.js";
import { isSamePhoneNumber } from "../../contact/lib/phoneNumbers.js";
import { propertySchema } from "../../properties/lib/propertySchema.js";
import { NAME_ROLES } from "../constants.js";
import { extractContactDetails } from "./extractContactDetails.js";
import formatAddress from "./formatAddress.js";
import { assignSites, removeRepeatedSites } from "./sites.js";
import { collapseWhitespace, containsWords } from "./words.js";

// The words before a house number and its street.
const ADDRESSEE_PATTERN = /^\D+ (?=\d\w* \p{L})/u;
const PO_BOX_PATTERN = /^P\.? ?O\.? Box\b/i;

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
  if (!name) return { name: null, noteLines: [] };
  const contact = personName || contactName;
  const noteLines = Object.entries({
    Company: company,
    Contact: contact,
    Nickname: record.nickname,
  })
    .filter(([, otherName]) => otherName && !containsWords(name, otherName))
    .map(([label, otherName]) => `${label}: ${otherName}`);
  return { name: collapseWhitespace(name), noteLines };
};

const resolveContactDetails = (contactTexts, countryCode) => {
  const details = contactTexts.map(({ text }) => extractContactDetails(text, countryCode));
  return {
    phones: details
      .flatMap(({ phones }) => phones)
      .filter(
        (phone, index, phones) =>
          !phones.slice(0, index).some((other) => isSamePhoneNumber(phone, other, countryCode)),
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

// QuickBooks starts an address with its addressee.
const removeAddressee = (address, record) => {
  const [prefix] = ADDRESSEE_PATTERN.exec(address) ?? [];
  return prefix && containsWords(NAME_ROLES.map((role) => record[role]).join(" "), prefix)
    ? address.slice(prefix.length)
    : address;
};

// A post office box is no place to work at, so beside another address it is not a property.
const resolveAddresses = (record, countryCode) => {
  const sites = removeRepeatedSites(
    record.addresses
      .map((parts) => ({
        name: parts.propertyName,
        address: removeAddressee(formatAddress(parts, countryCode), record),
      }))
      .filter(({ name, address }) => name || address),
  );
  const isExtraPoBox = ({ address }, index) => index > 0 && PO_BOX_PATTERN.test(address);
  return {
    sites: sites.filter((site, index) => !isExtraPoBox(site, index)),
    poBoxes: sites.filter(isExtraPoBox).map(({ address }) => address),
  };
};

/**
 * Converts a record, the form that spreadsheet rows and vCards share, to the argument of
 * parseClientValues. A record has the name roles of COLUMN_ROLE_LABELS as strings, and
 * `contactTexts` (`[{ label, text }]`), `addresses` and `notes` as arrays in order of preference.
 * Several addresses become properties. Further phones and emails are kept in the notes.
 */
export const buildClientValues = (record, countryCode) => {
  const { name, noteLines: nameNoteLines } = resolveName(record);
  const { phones, emails, noteLines } = resolveContactDetails(record.contactTexts, countryCode);
  const { sites, poBoxes } = resolveAddresses(record, countryCode);
  const { address, properties } = assignSites(sites);
  const listExtraLines = (field, values) =>
    values
      .filter((value) => !noteLines.some((line) => line.includes(value)))
      .map((value) => formatExtraValue(field, value));

  return {
    name,
    phone: phones[0],
    email: emails[0],
    address,
    properties,
    notes: [
      ...record.notes,
      ...nameNoteLines,
      ...noteLines,
      ...listExtraLines("phone", phones.slice(1)),
      ...listExtraLines("email", emails.slice(1)),
      ...listExtraLines("address", poBoxes),
    ].join("\n"),
    isArchived: Boolean(record.isArchived),
  };
};

const describeError = (owner, { issues: [{ path, message }] }) => ({
  reason: `${owner} ${path[0].replace(/[A-Z]/g, " $&").toLowerCase()} can't be saved. ${message}`,
});

/**
 * Returns `{ client, isArchived }`, or `{ reason }` when `values` cannot be imported. `client` has
 * the fields of `schema`, and `properties` if there are any.
 */
export const parseClientValues = (values, schema) => {
  if (!values.name) return { reason: "It has no name." };
  const { data: client, error } = schema.safeParse(values);
  if (error) return describeError("Its", error);
  for (const property of values.properties) {
    const result = propertySchema.safeParse(property);
    if (result.error) return describeError("Its property's", result.error);
    (client.properties ??= []).push(result.data);
  }
  return { client, isArchived: values.isArchived };
};
