import { readFileSync } from "node:fs";
import workerThreads from "worker_threads";
import JSZip from "jszip";
import Papa from "papaparse";
import { buildWorkbook, getClientFilePath } from "../../../../dev/testing/clientFileFixtures.js";
import { previewClientFile } from "../../../../dev/testing/clientImportFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";

// React Native has no Worker.
jest.mock("worker_threads", () => ({ Worker: jest.fn() }));

const GRID = [
  ["Name", "Phone"],
  ["Ana", "555-010-0101"],
];

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const readClients = async (content) =>
  (await previewClientFile(services, content)).entries.map(({ client }) => client);

const buildWithCell = (rowIndex, columnIndex) =>
  buildWorkbook({
    Clients: Object.assign([...GRID], { [rowIndex]: Object.assign([], { [columnIndex]: "x" }) }),
  });

const patchWorkbook = async (patchBytes) => {
  const bytes = await buildWorkbook({ Clients: GRID });
  return patchBytes(bytes, bytes.lastIndexOf("xl/sharedStrings.xml"));
};

test.each([
  "quickbooks.csv",
  "jobber.csv",
  "irregular/own-spreadsheet.csv",
  "irregular/each-row-quoted.csv",
])("%s gives the same clients as a workbook", async (fileName) => {
  const text = readFileSync(getClientFilePath(fileName), "utf8");
  const workbook = await buildWorkbook({ Sheet1: Papa.parse(text, { delimiter: "," }).data });
  expect(await readClients(workbook)).toEqual(await readClients(text));
});

test("reads number, date and time cells as the spreadsheet shows them", async () => {
  const workbook = await buildWorkbook({
    Clients: [
      ["Name", "Phone", "Street", "Zip", "Notes", "Time notes", "Rate notes"],
      [
        "Ana",
        5550100101,
        "1 Elm St",
        7601,
        new Date("2027-01-05"),
        new Date("1899-12-30T09:30Z"),
        0.1 + 0.2,
      ],
    ],
  });
  expect(await readClients(workbook)).toMatchObject([
    {
      phone: "5550100101",
      address: "1 Elm St, 07601",
      notes: "2027-01-05\nTime notes: 09:30\nRate notes: 0.3",
    },
  ]);
});

test("previews the sheet with clients, and lists every sheet that has rows", async () => {
  const workbook = await buildWorkbook({ Prices: [["Windows", 80]], Empty: [], Clients: GRID });
  expect(await previewClientFile(services, workbook)).toMatchObject({
    tables: [{ sheetName: "Clients" }, { sheetName: "Prices" }],
    entries: [{ rowNumber: 2, client: { name: "Ana" } }],
  });
});

test("inflates a large entry without a Worker", async () => {
  const rows = Array.from({ length: 100 }, (_, index) => [
    `Client ${index}`,
    "note ".repeat(1_500),
  ]);
  const workbook = await buildWorkbook({ Clients: [["Name", "Notes"], ...rows] });
  expect(await readClients(workbook)).toHaveLength(100);
  expect(workerThreads.Worker).not.toHaveBeenCalled();
});

test.each([
  ["a truncated workbook", () => patchWorkbook((bytes) => bytes.subarray(0, 300)), /damaged/],
  [
    "a wrong checksum",
    () => patchWorkbook((bytes, nameOffset) => bytes.fill(0, nameOffset - 30, nameOffset - 26)),
    /damaged/,
  ],
  [
    "an oversized entry",
    () => patchWorkbook((bytes, nameOffset) => bytes.fill(0x7f, nameOffset - 22, nameOffset - 18)),
    /too large.*40 MB/,
  ],
  ["a distant row", () => buildWithCell(1_000_000, 0), /20,000 rows/],
  ["a distant column", () => buildWithCell(2, 500), /500 columns/],
  ["an empty workbook", () => buildWorkbook({ Sheet1: [] }), /no clients/],
  [
    "another archive",
    () => new JSZip().file("Index/Document.iwa", "x").generateAsync({ type: "nodebuffer" }),
    /Numbers/,
  ],
  [
    "an encrypted workbook",
    () =>
      Buffer.concat([
        Buffer.from("d0cf11e0a1b11ae1", "hex"),
        Buffer.from("EncryptedPackage", "utf16le"),
      ]),
    /password/,
  ],
])("rejects %s and names the cause", async (_, buildFile, pattern) => {
  await expect(previewClientFile(services, await buildFile())).rejects.toMatchObject({
    code: "INVALID_CLIENT_FILE",
    userMessage: expect.stringMatching(pattern),
  });
});

test("keeps the leading zeros that a cell's number format shows", async () => {
  const grid = [
    ["Name", "Phone", "Notes", "Rate notes"],
    ["Ana", 412345678, 412, 85],
  ];
  const archive = await JSZip.loadAsync(await buildWorkbook({ Clients: grid }));
  const sheetName = "xl/worksheets/sheet1.xml";
  const sheetXml = (await archive.file(sheetName).async("string"))
    .replace(/r="B\d"/g, '$& s="1"')
    .replace('r="C2"', '$& s="2" t="n"')
    .replace('r="D2"', '$& s="3"');
  const formatsXml = ["0000\\ 000\\ 000", "0000", "0.00"].map(
    (code, index) => `<numFmt numFmtId="${164 + index}" formatCode="${code}"/>`,
  );
  const stylesXml = [0, 164, 165, 166].map((id) => `<xf numFmtId="${id}"/>`);
  archive
    .file(sheetName, sheetXml)
    .file(
      "xl/styles.xml",
      `<styleSheet><numFmts>${formatsXml.join("")}</numFmts><cellXfs>${stylesXml.join("")}</cellXfs></styleSheet>`,
    );
  expect(await readClients(await archive.generateAsync({ type: "nodebuffer" }))).toMatchObject([
    { phone: "0412345678", notes: "0412\nRate notes: 85" },
  ]);
});
