import { MAX_NOTES_LENGTH } from "../../helpers/limits.js";
import { formatCount } from "../../helpers/text.js";

export const TOO_LONG_REASON = `It holds too much text. The limit is ${formatCount(MAX_NOTES_LENGTH, "character")}.`;

/** What a CSV column can hold, with the label that the preview shows. */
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
  street: "Address or street",
  houseNumber: "House number",
  unit: "Unit",
  poBox: "PO box",
  city: "City",
  state: "State",
  postalCode: "ZIP or postal code",
  country: "Country",
  notes: "Notes",
  archived: "Archived (yes or no)",
};

export const NAME_ROLES = [
  "fullName",
  "firstName",
  "lastName",
  "nickname",
  "company",
  "contactName",
];
