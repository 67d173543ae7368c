import { BYTES_PER_MEGABYTE, MAX_NOTES_LENGTH } from "../../helpers/limits.js";
import { formatCount } from "../../helpers/text.js";

export const MAX_COLUMN_COUNT = 500;
/** The allowance for titles, headers, totals and empty rows, before a sheet's clients are counted. */
export const MAX_NON_CLIENT_ROW_COUNT = 2_000;
export const MAX_WORKBOOK_XML_BYTES = 40 * BYTES_PER_MEGABYTE;

export const TOO_LONG_REASON = `It holds too much text. The limit is ${formatCount(MAX_NOTES_LENGTH, "character")}.`;

/** What a column can hold, with the label that the preview shows. */
export const COLUMN_ROLE_LABELS = {
  ignored: "Not imported",
  fullName: "Name",
  firstName: "First name",
  middleName: "Middle name",
  lastName: "Last name",
  nameSuffix: "Name suffix",
  nickname: "Nickname",
  company: "Company",
  contactName: "Contact person",
  phone: "Phone",
  email: "Email",
  propertyName: "Property name",
  street: "Address or street",
  houseNumber: "House number",
  unit: "Unit",
  poBox: "PO box",
  city: "City",
  state: "State",
  postalCode: "ZIP or postal code",
  country: "Country",
  notes: "Notes",
  archived: "Status or archived",
};

export const NAME_ROLES = [
  "fullName",
  "firstName",
  "lastName",
  "nickname",
  "company",
  "contactName",
];
