import fc from "fast-check";
import Papa from "papaparse";
import { createTestClient, TEST_CLIENT } from "../../../../dev/testing/clientFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import clientApi from "../../clients/api/clientApi.js";
import { createTemporaryUri } from "../../media/api/temporaryFiles.js";
import { isImportable } from "../lib/duplicates.js";
import clientImportApi from "./clientImportApi.js";

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const previewContent = async (content) => {
  const uri = await createTemporaryUri(services, "clients.csv");
  await services.fileStore.writeBytes(uri, Buffer.from(content));
  return clientImportApi.previewFile(services, uri);
};

const importContent = async (content) =>
  clientImportApi.importClients(
    services,
    (await previewContent(content)).entries.filter(isImportable),
  );

test.each([
  ["an .xlsx workbook", Buffer.from("504b03041400ff", "hex"), /Excel.*CSV UTF-8/],
  ["an .xls workbook", Buffer.from("d0cf11e0a1b11ae1", "hex"), /Excel.*CSV UTF-8/],
  ["Latin-1", Buffer.from("Name\nZoë Example", "latin1"), /isn't UTF-8/],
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
    { type: "similar", name: TEST_CLIENT.name },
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
  expect(await clientApi.listClients(services)).toMatchObject([
    {
      name: "Ana",
      email: "ana@example.com",
      address: "1 Elm St",
      notes: "Other address: 2 Oak Ave",
    },
  ]);
  expect(await clientApi.listClients(services, { isArchived: true })).toMatchObject([
    { name: "Bo" },
  ]);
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
