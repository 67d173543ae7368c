import { TOO_LONG_REASON } from "../../constants.js";
import { validateRowCount } from "../fileErrors.js";
import { visitItems } from "../incrementalTasks.js";
import { parseVCardProperties, splitComponents, unescapeValue } from "./parseVCardProperties.js";

// Files joined without a final line break put BEGIN right after END.
const CARD_START_PATTERN = /(?:^[ \t]*|(?<=END:VCARD))BEGIN:VCARD[ \t]*$/im;
const MAX_PREAMBLE_LENGTH = 1_000;

export const isVCardText = (text) => CARD_START_PATTERN.test(text.slice(0, MAX_PREAMBLE_LENGTH));

// PREF=1 is best in version 4, and earlier versions have a bare PREF. A mobile can receive texts.
const getPreferenceRank = ({ parameters }) => {
  const match = /\bPREF\b(?:=(\d+))?/.exec(parameters);
  if (match) return Number(match[1] ?? 1);
  return /CELL|IPHONE/.test(parameters) ? 101 : 102;
};

const readAddress = ({ value }) => {
  const [poBox, unit, street = "", city, state, postalCode, country] = splitComponents(value);
  return { streetLines: [street], poBox, unit, city, state, postalCode, country };
};

const readRecord = (properties) => {
  const listProperties = (name) =>
    properties
      .filter((property) => property.name === name)
      .sort((left, right) => getPreferenceRank(left) - getPreferenceRank(right));
  const listTexts = (name) =>
    listProperties(name)
      .map(({ value }) => unescapeValue(value))
      .filter(Boolean);
  const getComponents = (name) => splitComponents(listProperties(name)[0]?.value ?? "");
  // Apple puts a custom label in another property of the same group.
  const getLabel = (group) =>
    (group && listProperties("X-ABLABEL").find((label) => label.group === group)?.value) ?? "";

  const [lastName, firstName, middleName, , nameSuffix] = getComponents("N");
  const [company] = getComponents("ORG");
  const isCompany = /company/i.test(listTexts("X-ABSHOWAS")[0]);
  const phones = listProperties("TEL")
    .filter(({ group, parameters }) => !/fax|pager/i.test(parameters + getLabel(group)))
    .map(({ value }) => unescapeValue(value).replace(/;ext=/i, " x"));
  const addresses = listProperties("ADR").map(readAddress);

  return {
    fullName: (isCompany && company) || listTexts("FN")[0],
    firstName,
    middleName,
    lastName,
    nameSuffix,
    company,
    nickname: listTexts("NICKNAME")[0],
    contactTexts: [
      ...phones.map((text) => ({ label: "Phone", text })),
      ...listTexts("EMAIL").map((text) => ({ label: "Email", text })),
    ],
    addresses:
      addresses.length > 0
        ? addresses
        : listTexts("LABEL").map((label) => ({ streetLines: [label] })),
    notes: listTexts("NOTE"),
  };
};

const findSkipReason = (properties) => {
  if (!properties) return TOO_LONG_REASON;
  if (!properties.some(({ name }) => name === "END")) return "It's cut off. Export the file again.";
  const isGroup = properties.some(
    ({ name, value }) => name.endsWith("KIND") && /group/i.test(value),
  );
  return isGroup ? "It's a contact group, not a client." : undefined;
};

/** The task that returns the table. A row is `{ rowNumber, cells, record, reason? }`. */
export function* readVCards(text) {
  const cardTexts = text.split(CARD_START_PATTERN).slice(1);
  validateRowCount(cardTexts.length);
  const rows = [];
  yield* visitItems(cardTexts, (cardText, index) => {
    const properties = parseVCardProperties(cardText);
    const record = readRecord(properties ?? []);
    const cells = [record.fullName, record.contactTexts[0]?.text];
    rows.push({ rowNumber: index + 1, cells, record, reason: findSkipReason(properties) });
  });
  return { format: "vCard", columns: null, rows };
}
