// A workbook stores 0412 as the number 412 with the format "0000", which the library ignores.

const NUMBER_CELL_PATTERN = /<c ([^>]*)><v>(\d+)<\/v>/g;
// Digit placeholders with separators, such as 00000\-0000 or 0000\ 000\ 000.
const PADDED_FORMAT_PATTERN = /^[\\(]*0[0#\\ ()-]+$/;

const getAttribute = (tag, name) => new RegExp(`(?:^| )${name}="([^"]*)"`).exec(tag)?.[1];

/** Returns a Map from the index of each zero-padded cell style to its count of digits. */
export const readPaddedStyles = (stylesXml) => {
  const formatCodes = new Map(
    stylesXml
      .match(/<numFmt [^>]*/g)
      ?.map((tag) => [getAttribute(tag, "numFmtId"), getAttribute(tag, "formatCode")]),
  );
  const styleTags = stylesXml.split("cellXfs")[1]?.match(/<xf\b[^>]*/g) ?? [];
  return new Map(
    styleTags.flatMap((tag, index) => {
      const code = formatCodes.get(getAttribute(tag, "numFmtId"))?.replaceAll("&quot;", "");
      return PADDED_FORMAT_PATTERN.test(code) ? [[String(index), code.match(/[0#]/g).length]] : [];
    }),
  );
};

/** Turns each integer cell of `paddedStyles` into a text cell with its leading zeros. */
export const restoreLeadingZeros = (sheetXml, paddedStyles) =>
  sheetXml.replace(NUMBER_CELL_PATTERN, (cellXml, attributes, digits) => {
    const digitCount = paddedStyles.get(getAttribute(attributes, "s"));
    if (!digitCount || (getAttribute(attributes, "t") ?? "n") !== "n") return cellXml;
    return `<c ${attributes.replace(' t="n"', "")} t="str"><v>${digits.padStart(digitCount, "0")}</v>`;
  });
