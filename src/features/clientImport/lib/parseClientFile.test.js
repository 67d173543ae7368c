import { readdirSync, readFileSync } from "node:fs";
import fc from "fast-check";
import Papa from "papaparse";
import {
  CLIENT_FILE_DIRECTORY,
  getClientFilePath,
} from "../../../../dev/testing/clientFileFixtures.js";
import { parseClientFile } from "./parseClientFile.js";

const FILE_NAMES = readdirSync(CLIENT_FILE_DIRECTORY).filter((name) => name.includes("."));
const PHONE = "555-010-0101";

const readSample = (fileName) => readFileSync(getClientFilePath(fileName), "utf8");
const parseClients = (text) => parseClientFile(text).clients;
const parseCell = (header, cell) =>
  parseClients(Papa.unparse([{ Name: "Ana", [header]: cell }]))[0];

test.each(FILE_NAMES)("%s holds a person and a company", (fileName) => {
  expect(parseClients(readSample(fileName))).toMatchObject([
    {
      name: "Zoë Example",
      phone: "(555) 010-0101",
      email: "zoe@example.com",
      address: expect.stringMatching(/^12 Elm St, Hackensack,? NJ 07601$/),
    },
    {
      name: "Harbor View Lofts, LLC",
      phone: "555-010-0102",
      email: null,
      address: null,
      notes: null,
    },
  ]);
});

test.each(["google.csv", "jobber.csv", "square.csv", "outlook.csv", "xero.csv"])(
  "%s gives the same clients in any layout",
  (fileName) => {
    const text = readSample(fileName);
    const [headers, firstRow, secondRow] = Papa.parse(text).data;
    const layoutArbitrary = fc.record({
      delimiter: fc.constantFrom(",", ";", "\t", "|"),
      newline: fc.constantFrom("\n", "\r\n", "\r"),
      quotes: fc.boolean(),
      caseMethod: fc.constantFrom("toString", "toUpperCase", "toLowerCase"),
      titleRows: fc.subarray([["Clients"], ["Exported by", "Ana, Inc."], []]),
      middleRows: fc.subarray([[], headers.map(() => ""), headers]),
    });
    fc.assert(
      fc.property(layoutArbitrary, ({ caseMethod, titleRows, middleRows, ...config }) => {
        const casedHeaders = headers.map((header) => header[caseMethod]());
        const rows = [...titleRows, casedHeaders, firstRow, ...middleRows, secondRow];
        expect(parseClients(Papa.unparse(rows, config))).toEqual(parseClients(text));
      }),
      { numRuns: 25 },
    );
  },
);

test.each([
  ["no header", `Ana Ruiz,${PHONE}`],
  ["a title and no header", `Clients\nAna Ruiz,${PHONE}\n`],
  ["split names and no header", `${PHONE};Ana;Ruiz`],
  ["headers in an unknown language", `Imię i nazwisko;Komórka\nAna Ruiz;${PHONE}`],
  ["Name beside Surname", `Name,Surname,Cell #\nAna,Ruiz,${PHONE}`],
  ["a Contact column of phones", `Client,Contact\nAna Ruiz,${PHONE}`],
  ["a text column before the name", `Service,Name of client,Tel.\nDeep clean,Ana Ruiz,${PHONE}`],
  [
    "ids and a fax before the phone",
    `Name,Customer ID,Fax,Number\nAna Ruiz,2000000001,555-010-0188,${PHONE}`,
  ],
  ["a header of two rows", `,Contact,Address\nName,Phone,Street,City\nAna Ruiz,${PHONE},,`],
  ["merged header cells", `Name,,Phone,Email\nFirst,Last,,\nAna,Ruiz,${PHONE},`],
  ["misleading headers", `Client,Name,Last,Text,Phone\nC-001,Ana Ruiz,1/5/2027,yes,${PHONE}`],
  ["Excel's sep line", `sep=;\nName;Phone\nAna Ruiz;${PHONE}`],
  ["spaces before quotes", `Phone, Name\n"${PHONE}", "Ana Ruiz"`],
])("reads a file with %s", (_, text) => {
  expect(parseClients(text)).toMatchObject([{ name: "Ana Ruiz", phone: PHONE, notes: null }]);
});

test.each([
  ["spanish-plural-headings.csv", { name: "Lucia Ferrano", address: "Calle Olmo 4" }, 2],
  [
    "german-house-number.csv",
    { name: "Lindner Bau GmbH", address: "Ahornweg 24a, Berlin, 10115" },
    2,
  ],
  [
    "no-headings-with-county.csv",
    { name: "Ada Fenwick", address: "12 Elm St, Salem, MA 01970" },
    3,
  ],
  ["each-row-quoted.csv", { name: "Ada Fenwick", address: "12 Elm St", phone: "978-555-0141" }, 2],
])("reads %s", (fileName, expectedClient, clientCount) => {
  const clients = parseClients(readSample(`irregular/${fileName}`));
  expect(clients).toHaveLength(clientCount);
  expect(clients[0]).toMatchObject(expectedClient);
});

test("skips section headings, and keeps clients that have only a name", () => {
  const lines = ["Name,Phone", "EAST SIDE,", `Ana,${PHONE}`, "IKEA,", "Bi-weekly clients,", "Bo,"];
  const { clients, skippedRows } = parseClientFile(
    [...lines, "Oakland:,", "Cy Monday,"].join("\n"),
  );
  expect(clients.map(({ name }) => name)).toEqual(["Ana", "IKEA", "Bo", "Cy Monday"]);
  expect(skippedRows.map(({ rowNumber }) => rowNumber)).toEqual([2, 5, 7]);
});

test("a lone cell after an empty row is a heading only directly above a client", () => {
  const text = `Name,Phone\nAna,${PHONE}\n\nNorth side,\nBo,${PHONE}\n\nCy,\n\nDi,${PHONE}`;
  expect(parseClients(text).map(({ name }) => name)).toEqual(["Ana", "Bo", "Cy", "Di"]);
});

test("a second list beside the first adds nothing to the first's clients", () => {
  expect(parseClients(`Name,Phone,,Name,Phone\nAna,${PHONE},,Bo,555-010-0102`)).toMatchObject([
    { name: "Ana", phone: PHONE, notes: null },
  ]);
});

test("a second address line that is a whole address becomes a property", () => {
  const [{ properties }] = parseClients('Name,Address,Address 2\nAna,"1 Elm St, Lodi",9 Shore Rd');
  expect(properties).toMatchObject([{ address: "1 Elm St, Lodi" }, { address: "9 Shore Rd" }]);
});

test("several addresses become properties, but a post office box and a respelling do not", () => {
  const headers = "Name,Service address,Billing address";
  const rows = [
    "Ana,1 Elm St,2 Oak Ave",
    "Bo,1 Elm St,PO Box 4",
    'Cy,1 Elm St,"1 Elm Street, Lodi"',
  ];
  const [ana, bo, cy] = parseClients([headers, ...rows].join("\n"));
  expect(ana.properties).toMatchObject([{ address: "1 Elm St" }, { address: "2 Oak Ave" }]);
  expect([bo.properties, bo.notes]).toEqual([undefined, "Other address: PO Box 4"]);
  expect([cy.properties, cy.address]).toEqual([undefined, "1 Elm Street, Lodi"]);
});

test("follows a second header that reorders and adds columns", () => {
  const text = `Name,Phone\nAna,${PHONE}\nPhone,Email,Name\n555-010-0102,bo@example.com,Bo`;
  expect(parseClients(text)).toMatchObject([
    { name: "Ana", phone: PHONE },
    { name: "Bo", phone: "555-010-0102", email: "bo@example.com" },
  ]);
});

test("keeps the commas in a single column of names", () => {
  expect(parseClients("Name\nRuiz, Ana\nLi, Bo")).toMatchObject([
    { name: "Ruiz, Ana" },
    { name: "Li, Bo" },
  ]);
});

test.each([", ", ";", " ::: ", " / ", "/", "|", "\n", " ", " or ", "\nMobile: "])(
  "keeps a second phone after %j in the notes",
  (separator) => {
    expect(parseCell("Phone", `${PHONE}${separator}555-010-0199`)).toMatchObject({
      phone: PHONE,
      notes: "Other phone: 555-010-0199",
    });
  },
);

test.each([
  ["Phone", "'+15550100101", { phone: "+15550100101" }],
  ["Phone", "5550100101.0", { phone: "5550100101" }],
  ["Phone", "5.550100101E+09", { phone: "5550100101" }],
  ["Phone", "5.5501E+09", { phone: null, notes: "Phone: 5.5501E+09" }],
  ["Phone", `${PHONE} after 5`, { phone: PHONE, notes: `Phone: ${PHONE} after 5` }],
  ["Phone", `Fax: 555-010-0188 Phone: ${PHONE}`, { phone: PHONE, notes: null }],
  ["Phone", "N/A", { phone: null, notes: null }],
  [
    "Email",
    "a@example.com; b@example.com",
    { email: "a@example.com", notes: "Other email: b@example.com" },
  ],
  ["Email", "ana at example", { email: null, notes: "Email: ana at example" }],
])("reads the %s cell %j", (header, cell, expectedValues) => {
  expect(parseCell(header, cell)).toMatchObject(expectedValues);
});

test.each([
  ["Street,City,State,Zip", "1 Lodi St,Lodi,NJ,7644", "1 Lodi St, Lodi, NJ 07644"],
  [
    "Address,Apt,City,State",
    "4 Elm St,4,New York,New York",
    "4 Elm St, Unit 4, New York, New York",
  ],
  ["Address,City,Zip", '"1 Elm St, Lodi",Lodi,07644', "1 Elm St, Lodi, 07644"],
  ["Billing address,City,Service address,City", "PO Box 4,Rye,1 Elm St,Lodi", "1 Elm St, Lodi"],
  [
    "Address 2 Street,Address 1 Street 2,Address 1 Street 1",
    "9 Oak Ave,Apt 4,1 Elm St",
    "1 Elm St, Apt 4",
  ],
  ["Bill to 1,Bill to 2,Bill to 3", 'Ana,1 Elm St,"Lodi, NJ 07644"', "1 Elm St, Lodi, NJ 07644"],
  ["Bill to", "Ana 1 Elm St Lodi NJ", "1 Elm St Lodi NJ"],
  ["Street,State,Country", ",NJ,United States", null],
])("builds the address from %s", (headers, cells, address) => {
  expect(parseClients(`Name,${headers}\nAna,${cells}`)).toMatchObject([{ address }]);
});

test("lists each skipped row with its spreadsheet row number and reason", () => {
  const lines = [
    "Name,Phone,Address",
    "",
    `,${PHONE},`,
    `Harbor View, LLC,${PHONE},1 Elm St`,
    `${"x".repeat(201)},,`,
    `Bo,,${"x".repeat(10_001)}`,
    `Total Fitness,${PHONE},1 Elm St, Lodi`,
    "Total,5,",
  ];
  const { clients, skippedRows } = parseClientFile(lines.join("\n"));
  expect(clients).toMatchObject([{ name: "Total Fitness", address: "1 Elm St, Lodi" }]);
  expect(skippedRows.map(({ rowNumber, reason }) => `${rowNumber} ${reason}`)).toEqual(
    [/^3 .*no name/, /^4 .*more cells/, /^5 .*200 char/, /^6 .*10,000 char/, /^8 .*total/].map(
      expect.stringMatching,
    ),
  );
});

test("accepts 20,000 rows across batches, and rejects one more", () => {
  const text = `Name,Notes\n${Array.from({ length: 20_000 }, (_, index) => `Client ${index},"a\nb"\n`).join("")}`;
  const names = parseClients(text).map(({ name }) => name);
  expect([new Set(names).size, names.length]).toEqual([20_000, 20_000]);
  expect(() => parseClientFile(`${text}One more,`)).toThrow("rowCount exceeds 20000");
});

test.each([
  ["", /no clients/],
  ["Name,Phone\n", /no clients/],
  ["Date,Description,Amount\n2027-01-04,Coffee shop,4.50", /No column holds names/],
  [`Name,Phone\nAna,${PHONE}\n"Bo,${PHONE}\nCy,${PHONE}`, /^Row 3 has a quotation mark/],
  ["Name\nZo\ufffd", /^Line 2 .*already damaged.*“Zo\ufffd”.*CSV UTF-8/],
  [`Name${",".repeat(500)}Notes\nAna`, /500 columns/],
  ["%PDF-1.7", /isn't a CSV or vCard/],
])("rejects %j with its cause", (text, pattern) => {
  expect(() => parseClientFile(text)).toThrow(
    expect.objectContaining({ userMessage: expect.stringMatching(pattern) }),
  );
});

describe("vCard", () => {
  const buildCard = (...lines) => ["BEGIN:VCARD", ...lines, "END:VCARD"].join("\r\n");

  test("reads Outlook's Western code page, lowercase names and escaped semicolons", () => {
    const card = buildCard(
      "n;charset=Windows-1252;encoding=quoted-printable:Example;Zo=EB",
      "org:A\\;B;Sales",
    );
    expect(parseClients(card)).toMatchObject([{ name: "Zoë Example", notes: "Company: A;B" }]);
  });

  test("skips nameless, group, oversized and truncated cards of joined files", () => {
    const cards = [
      buildCard("FN:Ana"),
      buildCard(`TEL:${PHONE}`),
      buildCard("KIND:group", "FN:Hosts"),
      buildCard("FN:Bo", `NOTE:${"x".repeat(200_000)}`),
      "BEGIN:VCARD\nFN:B",
    ];
    expect(parseClientFile(cards.join(""))).toMatchObject({
      clients: [{ name: "Ana" }],
      skippedRows: [/no name/, /group/, /10,000 char/, /cut off/].map((pattern) => ({
        reason: expect.stringMatching(pattern),
      })),
    });
  });
});

test.each([
  ["Austin", "San Marcos", "12 Elm St, Austin", null],
  ["Weekly", "Every Other Week", "12 Elm St", "Weekly"],
  ["Has a dog", "Key under mat", "12 Elm St", "Has a dog"],
  ["Cash", "Venmo", "12 Elm St", "Cash"],
])(
  "without headers, state or ZIP, classifies %j after the street",
  (first, second, address, notes) => {
    const text = `Ana Diaz,${PHONE},12 Elm St,${first}\nBo Lee,555-010-0102,9 Oak Ave,${second}`;
    expect(parseClients(text)[0]).toMatchObject({ address, notes });
  },
);

test("rows with only an address become properties of the client directly above", () => {
  const { clients, skippedRows } = parseClientFile(
    [
      "Name,Phone,Address,Door code",
      `Ana,${PHONE},12 Elm St,1111`,
      ",,9 Oak Ave,2222",
      ",,4 Bay Rd,",
      "Bo,555-010-0102,7 Pine St,",
      ",555-010-0103,8 Pine St,",
      ",,10 Pine St,",
    ].join("\n"),
  );
  expect(clients).toMatchObject([
    {
      name: "Ana",
      notes: null,
      properties: [
        { address: "12 Elm St", accessNotes: "Door code: 1111" },
        { address: "9 Oak Ave", accessNotes: "Door code: 2222" },
        { address: "4 Bay Rd" },
      ],
    },
    { name: "Bo", address: "7 Pine St" },
  ]);
  expect(skippedRows.map(({ rowNumber }) => rowNumber)).toEqual([6, 7]);
});

test("a Property column holds names beside an address column, or else addresses", () => {
  expect(parseClients("Host,Property,Address\nAna,Lake House,9 Shore Rd")).toMatchObject([
    { name: "Ana", properties: [{ name: "Lake House", address: "9 Shore Rd" }] },
  ]);
  const [client] = parseClients("Host,Property\nAna,9 Shore Rd");
  expect([client.address, client.properties]).toEqual(["9 Shore Rd", undefined]);
});
