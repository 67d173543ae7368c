import { readFileSync } from "node:fs";
import fc from "fast-check";
import Papa from "papaparse";
import { getClientFilePath } from "../../../../dev/testing/clientFileFixtures.js";
import {
  importClientFile,
  previewClientFile,
} from "../../../../dev/testing/clientImportFixtures.js";
import { createTestClient, TEST_CLIENT } from "../../../../dev/testing/clientFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import clientApi from "../../clients/api/clientApi.js";
import propertyApi from "../../properties/api/propertyApi.js";
import clientImportApi from "./clientImportApi.js";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const previewContent = (content) => previewClientFile(services, content);
const importContent = (content) => importClientFile(services, content);

const listNames = async (options) =>
  (await clientApi.listClients(services, options)).map(({ name }) => name);

test.each([
  ["an .xls workbook", Buffer.from("d0cf11e0a1b11ae1", "hex"), /Excel.*CSV UTF-8/],
  ["Latin-1", Buffer.from("Name\nZoë Example", "latin1"), /isn't UTF-8/],
  ["UTF-8 with a damaged character", Buffer.from("Name\nZo\ufffd"), /already damaged/],
  ["UTF-16", Buffer.from("\ufeffName\nAna", "utf16le"), /isn't UTF-8/],
  ["UTF-16 without a byte order mark", Buffer.from("Name\nAna", "utf16le"), /isn't UTF-8/],
  ["a file over the size limit", Buffer.alloc(20_000_001, "a"), /20 MB/],
])("rejects %s and names the fix", async (_, bytes, pattern) => {
  await expect(previewContent(bytes)).rejects.toMatchObject({
    userMessage: expect.stringMatching(pattern),
  });
});

test("marks duplicates, and keeps clients of the same name with other details apart", async () => {
  await createTestClient(services);
  const { entries } = await previewContent(
    "Name,Phone\nMAPLE COURT RENTALS,+1 555 010 0142\nMaple Court Rentals,\nMaple Court Rentals,555-010-0999\nPat at Maple,5550100142",
  );
  expect(entries.map(({ match }) => match)).toEqual([
    { type: "saved" },
    { type: "saved" },
    null,
    { type: "similar", name: TEST_CLIENT.name, field: "phone" },
  ]);
});

test("compares with a client's details as last edited", async () => {
  const changes = { name: "Zoë's Café", phone: "555-010-0777", email: "Zoe@Example.com" };
  await clientApi.updateClient(services, await createTestClient(services), changes);
  const { entries } = await previewContent(
    "Name,Phone,Email\nzoes cafe,,\nAna,+1 555 010 0777,\nBo,,ZOE@example.com\nMaple Court Rentals,5550100142,",
  );
  expect(entries.map(({ match }) => match?.type)).toEqual([
    "saved",
    "similar",
    "similar",
    undefined,
  ]);
});

test("merges the rows of a client with two properties, and keeps an archived one archived", async () => {
  await importContent(
    "Name,Phone,Email,Street,Archived\nAna,5550100101,,1 Elm St,false\nAna,5550100101,ana@example.com,2 Oak Ave,false\nBo,,,,true",
  );
  const clients = await clientApi.listClients(services);
  expect(clients).toMatchObject([
    { name: "Ana", email: "ana@example.com", address: "1 Elm St", notes: null },
  ]);
  expect(await propertyApi.listProperties(services, clients[0].id)).toMatchObject([
    { name: "1 Elm St", address: "1 Elm St" },
    { name: "2 Oak Ave", address: "2 Oak Ave" },
  ]);
  expect(await clientApi.listClients(services, { isArchived: true })).toMatchObject([
    { name: "Bo" },
  ]);
});

test("a person's own spreadsheet and then their contacts give each client once", async () => {
  const readSample = (name) => readFileSync(getClientFilePath(`irregular/${name}`));
  const importUnflagged = ({ entries }) =>
    clientImportApi.importClients(
      services,
      entries.filter(({ match }) => !match),
    );

  const preview = await previewContent(readSample("own-spreadsheet.csv"));
  expect(preview.entries.find(({ client }) => client.name === "Robert Smith").match).toEqual({
    type: "similar",
    name: "Bob Smith",
    field: "phone",
  });
  expect(preview.table.columns.filter(({ role }) => role === "ignored")).toMatchObject([
    { header: "Day" },
    { header: "Rate" },
  ]);
  await importUnflagged(preview);
  await importUnflagged(await previewContent(readSample("own-contacts.vcf")));

  expect(await listNames()).toEqual([
    "Bob Smith",
    "Joan Baker",
    "Linh Nguyen",
    "maria lopez",
    "Tom Reed",
    "Zoë O'Neil",
  ]);
  expect(await listNames({ isArchived: true })).toEqual(["Chen, Amy", "Karen Pike"]);
});

test.each([
  ["Status", "Inactive", true, null],
  ["Status", "Do not service", true, "Status: Do not service"],
  ["Status", "Past due", false, "Status: Past due"],
  ["Active Status", "Not-active", true, null],
  ["Active?", "No", true, null],
  ["Active?", "Yes", false, null],
  ["Inactive", "Yes", true, null],
])("reads the %s %j", async (header, cell, isArchived, notes) => {
  const { entries } = await previewContent(`Name,${header}\nAna,${cell}`);
  expect(entries).toMatchObject([{ isArchived, client: { notes } }]);
});

test("the clients under an inactive section are archived", async () => {
  const { entries } = await previewContent("Name\nAna\nPast clients\nBo\nMonthly\nCy");
  expect(entries.map(({ isArchived }) => isArchived)).toEqual([false, true, false]);
});

test("each of a client's rows keeps its door code with its property", async () => {
  await importContent(
    "Name,Phone,Property name,Address,Door code,Pets\nAna,5550100101,Loft,,1234,Dog\nAna,5550100101,,2 Oak Ave,9999,Dog",
  );
  const [{ id, notes }] = await clientApi.listClients(services);
  expect(notes).toBe("Pets: Dog");
  expect(await propertyApi.listProperties(services, id)).toMatchObject([
    { name: "2 Oak Ave", accessNotes: "Door code: 9999" },
    { name: "Loft", accessNotes: "Door code: 1234" },
  ]);
});

test("clients who share one number are each found again", async () => {
  const rows = Array.from({ length: 40 }, (_, index) => `Tenant ${index},555-010-0101`);
  const text = ["Name,Phone", ...rows].join("\n");
  expect([await importContent(text), await importContent(text)]).toEqual([40, 0]);
});

test("importing any file a second time adds nothing", async () => {
  const rowArbitrary = fc.record({
    Name: fc.constantFrom("Ana", "ANA", "Bo"),
    Phone: fc.constantFrom("", "555-010-0101", "555-010-0102"),
    Email: fc.constantFrom("", "a@example.com", "b@example.com"),
    Address: fc.constantFrom("", "1 Elm St", "2 Oak Ave"),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(rowArbitrary, { minLength: 1 }), async (rows) => {
      await services.database.runTransaction((transaction) =>
        transaction.run("DELETE FROM clients"),
      );
      expect(await importContent(Papa.unparse(rows))).toBeGreaterThan(0);
      expect(await importContent(Papa.unparse(rows))).toBe(0);
    }),
  );
});

test("submitting one preview twice adds its clients once", async () => {
  const { entries } = await previewContent("Name\nAna\nBo");
  const submitEntries = () => clientImportApi.importClients(services, entries);
  expect(await Promise.all([submitEntries(), submitEntries()])).toEqual([2, 0]);
});

test("an abort after the first batch adds no client", async () => {
  const names = Array.from({ length: 600 }, (_, index) => `Client ${index}`);
  const { entries } = await previewContent(["Name", ...names].join("\n"));
  const controller = new AbortController();
  const progress = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(clientImportApi.importClients(services, entries, progress)).rejects.toMatchObject({
    code: "ABORTED",
  });
  expect(await clientApi.listClients(services)).toEqual([]);
});
