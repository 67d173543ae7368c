// A client has one field each for a phone, an email and an address. Further values are lines of its
// notes, where search and duplicate detection read them too.

const EXTRA_VALUE_PATTERNS = {
  phone: /(?<=^(?:Other phone|Phone): ).+/gm,
  email: /(?<=^Other email: ).+/gm,
  address: /(?<=^Other address: ).+/gm,
};

export const CONTACT_FIELDS = Object.keys(EXTRA_VALUE_PATTERNS);

export const formatExtraValue = (field, value) =>
  `Other ${field}: ${value.replace(/\s*\n\s*/g, ", ")}`;

/** The value of `field`, one of CONTACT_FIELDS, and then its further values. */
export const listFieldValues = (client, field) => {
  const extraValues = client.notes?.match(EXTRA_VALUE_PATTERNS[field]) ?? [];
  return client[field] ? [client[field], ...extraValues] : extraValues;
};
