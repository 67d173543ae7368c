import { collapseWhitespace, containsWords } from "./words.js";

const US_COUNTRY_SUFFIX_PATTERN = /, (?:U\.?S\.?(?:A\.?)?|United States(?: of America)?)$/i;
const ZERO_PREFIX_STATE_PATTERN =
  /^(?:CT|MA|ME|NH|NJ|PR|RI|VT|Connecticut|Massachusetts|Maine|New Hampshire|New Jersey|Puerto Rico|Rhode Island|Vermont)$/i;
const FIVE_DIGIT_POSTAL_COUNTRIES = ["US", "DE", "ES", "FI", "FR", "IT", "MX"];

const joinLines = (text) => text.split(/[\n,]/).map(collapseWhitespace).filter(Boolean).join(", ");

// A spreadsheet reads 07601 as a number and drops the zero.
const restoreZipCode = ({ postalCode = "", state, country }, countryCode) => {
  if (!/^\d{3,4}$/.test(postalCode)) return postalCode;
  const hasFiveDigits = state
    ? ZERO_PREFIX_STATE_PATTERN.test(state)
    : !country && FIVE_DIGIT_POSTAL_COUNTRIES.includes(countryCode);
  return hasFiveDigits ? postalCode.padStart(5, "0") : postalCode;
};

const labelBareNumber = (label, text) =>
  /^(?:\d\S*|[a-z]\d*)$/i.test(text) ? `${label} ${text}` : text;

// Some exports have a column with the whole address beside the columns with its parts.
const removeRepeatedLines = (lines) =>
  [...new Set(lines)].filter(
    (line) =>
      !lines.some(
        (other) => other.length > line.length && other.includes(",") && containsWords(other, line),
      ),
  );

// The text after the street, so that "12 Hackensack Ave" does not count as naming the city.
const getLocalityText = (line, postalCode) => {
  if (postalCode && line.endsWith(` ${postalCode}`)) return line;
  return line.includes(",") ? line.slice(line.indexOf(",")) : "";
};

/** One line such as "12 Elm St, Hackensack, NJ 07601"; "" when there is only a state or country. */
const formatAddress = (parts, countryCode) => {
  const { streetLines, unit = "", poBox = "", city = "", state = "", country = "" } = parts;
  const [firstLine, ...otherLines] = streetLines;
  const street = [parts.houseNumber, firstLine, parts.trailingHouseNumber]
    .filter(Boolean)
    .join(" ");
  const zipCode = restoreZipCode(parts, countryCode);
  const lines = removeRepeatedLines(
    [street, ...otherLines, labelBareNumber("Unit", unit), labelBareNumber("PO Box", poBox)]
      .filter(Boolean)
      .map(joinLines),
  );
  if (lines.length === 0 && !city && !zipCode) return "";

  const localityText = lines.map((line) => getLocalityText(line, zipCode)).join("");
  const omitRepeated = (part) => (localityText && containsWords(localityText, part) ? "" : part);
  const region = `${omitRepeated(state)} ${omitRepeated(zipCode)}`;
  const address = joinLines([...lines, omitRepeated(city), region, omitRepeated(country)].join());
  return address.replace(US_COUNTRY_SUFFIX_PATTERN, "");
};

export default formatAddress;
