import { toSingleLine } from "../../../helpers/text.js";

// A client has one field each for a name, a phone, an email and an address. Further values are lines
// of its notes, where search and duplicate detection read them too.

const EXTRA_VALUE_PATTERNS = {
  name: /(?<=^Other name: ).+/gm,
  phone: /(?<=^(?:Other phone|Phone): ).+/gm,
  email: /(?<=^Other email: ).+/gm,
  address: /(?<=^Other address: ).+/gm,
};

export const CONTACT_FIELDS = ["phone", "email", "address"];

export const formatExtraValue = (field, value) => `Other ${field}: ${toSingleLine(value)}`;

/** The value of `field` and then its further values. */
export const listFieldValues = (client, field) => {
  const extraValues = client.notes?.match(EXTRA_VALUE_PATTERNS[field]) ?? [];
  return client[field] ? [client[field], ...extraValues] : extraValues;
};
