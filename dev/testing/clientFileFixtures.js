import path from "node:path";
import JSZip from "jszip";

/** Made-up rows under each product's column names. Tests run from the repository's root. */
export const CLIENT_FILE_DIRECTORY = path.resolve("dev/testing/clientFiles");

export const getClientFilePath = (fileName) => path.join(CLIENT_FILE_DIRECTORY, fileName);

const RELATIONSHIP_NAMESPACE =
  "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

const formatColumnLetters = (index) =>
  (index >= 26 ? formatColumnLetters(Math.floor(index / 26) - 1) : "") +
  String.fromCharCode(65 + (index % 26));

const buildRelationshipXml = (id, type, target) =>
  `<Relationship Id="${id}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`;

/**
 * Resolves to the bytes of an .xlsx file, compressed and with shared strings as Excel writes it.
 * `gridsByName` maps each sheet's name to its rows of strings, numbers and dates; both can be sparse.
 */
export const buildWorkbook = (gridsByName) => {
  const archive = new JSZip();
  const strings = [];
  const buildCellXml = (value, reference) => {
    if (value instanceof Date) return `<c r="${reference}" t="d"><v>${value.toISOString()}</v></c>`;
    if (typeof value === "number") return `<c r="${reference}"><v>${value}</v></c>`;
    if (value === "") return `<c r="${reference}"/>`;
    const text = value.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
    return `<c r="${reference}" t="s"><v>${strings.push(`<si><t>${text}</t></si>`) - 1}</v></c>`;
  };
  const buildRowXml = (values, rowIndex) => {
    const cells = values.map((value, index) =>
      buildCellXml(value, formatColumnLetters(index) + (rowIndex + 1)),
    );
    return `<row r="${rowIndex + 1}">${cells.join("")}</row>`;
  };

  const sheets = [];
  const relationships = [buildRelationshipXml("strings", "sharedStrings", "sharedStrings.xml")];
  Object.entries(gridsByName).forEach(([name, grid], index) => {
    const target = `worksheets/sheet${index + 1}.xml`;
    const rowsXml = grid.map(buildRowXml).join("");
    archive.file(`xl/${target}`, `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`);
    sheets.push(`<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`);
    relationships.push(buildRelationshipXml(`sheet${index}`, "worksheet", target));
  });
  return archive
    .file("xl/sharedStrings.xml", `<sst>${strings.join("")}</sst>`)
    .file("xl/_rels/workbook.xml.rels", `<Relationships>${relationships.join("")}</Relationships>`)
    .file(
      "xl/workbook.xml",
      `<workbook xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheets.join("")}</sheets></workbook>`,
    )
    .generateAsync({ type: "nodebuffer", compression: "DEFLATE" });
};
