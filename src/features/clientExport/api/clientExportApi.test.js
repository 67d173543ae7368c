import fc from "fast-check";
import Papa from "papaparse";
import { importClientFile } from "../../../../dev/testing/clientImportFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import clientApi from "../../clients/api/clientApi.js";
import propertyApi from "../../properties/api/propertyApi.js";
import clientExportApi from "./clientExportApi.js";

const textArbitrary = fc
  .string({
    unit: fc.constantFrom(
      ..."a7 ,;\"'=+-@\n\u00a0\u200e\ufffd",
      "N/A",
      "Total",
      "WEEKLY",
      "e\u0301",
    ),
    maxLength: 5,
  })
  .filter((text) => text.trim());
const clientArbitrary = fc.record({
  name: textArbitrary,
  phone: fc.constantFrom(null, "+1 555 010 0101", "Cell 555-0101 / 555-0102 after 5", "311"),
  email: fc.constantFrom(null, "=a@example.com"),
  address: fc.option(textArbitrary),
  notes: fc.option(textArbitrary),
  dueDays: fc.option(fc.nat(60)),
  isTaxExempt: fc.boolean(),
  isArchived: fc.boolean(),
  properties: fc.array(
    fc.record({
      kind: fc.constantFrom("site", "vehicle"),
      name: textArbitrary,
      address: fc.option(textArbitrary),
      plate: fc.option(textArbitrary),
      accessNotes: fc.option(textArbitrary),
    }),
    { maxLength: 2 },
  ),
});

let services;
beforeEach(async () => {
  services = await createTestServices();
});

const deleteClients = () =>
  services.database.runTransaction((transaction) => transaction.run("DELETE FROM clients"));

const exportBytes = async () =>
  services.fileStore.readBytes(await clientExportApi.createCsvFile(services));

const readClients = async () => {
  const omitGenerated = ({ id, clientId, createdAt, ...columns }) => columns;
  const clients = await services.database.getAll("SELECT * FROM clients ORDER BY sortName, rowid");
  return Promise.all(
    clients.map(async (client) => ({
      ...omitGenerated(client),
      properties: (await propertyApi.listProperties(services, client.id)).map(omitGenerated),
    })),
  );
};

test("the import reads any export back unchanged, and no cell is a formula", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(clientArbitrary, { minLength: 1, maxLength: 4 }), async (clients) => {
      await deleteClients();
      for (const { properties, isArchived, ...values } of [...clients, clients[0]]) {
        const clientId = await clientApi.createClient(services, values);
        await clientApi.setClientArchived(services, clientId, isArchived);
        for (const property of properties)
          await propertyApi.createProperty(services, { clientId, ...property });
      }
      const expectedClients = await readClients();
      const bytes = await exportBytes();
      const cells = Papa.parse(new TextDecoder().decode(bytes), { delimiter: "," }).data.flat();
      expect(cells.filter((cell) => /(?:^|;)\s*[=+\-@]/.test(cell))).toEqual([]);
      expect(await importClientFile(services, bytes)).toBe(0);

      await deleteClients();
      await importClientFile(services, bytes);
      expect(await readClients()).toEqual(expectedClients);
    }),
    { numRuns: 40 },
  );
});
