// A spreadsheet evaluates a cell that starts with one of these signs. Text that already has an
// apostrophe there gets another, so that decoding restores exactly what was typed.
const FORMULA_START_PATTERN = /(^|;)(?=['"\s]*[=+\-@＝＋－＠])/g;
const ESCAPED_FORMULA_PATTERN = /(^|;)'(?=['"\s]*[=+\-@＝＋－＠])/g;

const defineTextColumn = (header, field) => ({
  header,
  field,
  encodeValue: (value) => String(value ?? "").replace(FORMULA_START_PATTERN, "$1'"),
  decodeCell: (cell) => cell.replace(ESCAPED_FORMULA_PATTERN, "$1"),
});

const defineChoiceColumn = (header, field, [noValue, yesValue] = [false, true]) => ({
  header,
  field,
  encodeValue: (value) => (value === yesValue ? "Yes" : ""),
  decodeCell: (cell) => (/^y/i.test(cell) ? yesValue : noValue),
});

/** The first column. A client has one row for each property, and they share this number. */
export const CLIENT_NUMBER_HEADER = "Doneslip client no.";

export const CLIENT_COLUMNS = [
  defineTextColumn("Name", "name"),
  defineTextColumn("Phone", "phone"),
  defineTextColumn("Email", "email"),
  defineTextColumn("Address", "address"),
  defineTextColumn("Notes", "notes"),
  defineTextColumn("Due days", "dueDays"),
  defineChoiceColumn("Tax-exempt", "isTaxExempt"),
  defineChoiceColumn("Archived", "isArchived"),
];

export const PROPERTY_COLUMNS = [
  defineTextColumn("Property name", "name"),
  defineTextColumn("Property address", "address"),
  defineChoiceColumn("Vehicle", "kind", ["site", "vehicle"]),
  defineTextColumn("Plate", "plate"),
  defineTextColumn("Access notes", "accessNotes"),
];

export const EXPORT_HEADERS = [
  CLIENT_NUMBER_HEADER,
  ...[...CLIENT_COLUMNS, ...PROPERTY_COLUMNS].map(({ header }) => header),
];
