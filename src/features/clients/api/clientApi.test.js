import { createTestClient, TEST_CLIENT } from "../../../../dev/testing/clientFixtures.js";
import { createSignedTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import { createPhotoFile } from "../../../../dev/testing/imageFixtures.js";
import { createTestInvoice } from "../../../../dev/testing/invoiceFixtures.js";
import { createTestRecurrence } from "../../../../dev/testing/recurrenceFixtures.js";
import {
  createTestServices,
  listMediaFiles,
  readAllTables,
} from "../../../../dev/testing/testServices.js";
import photoApi from "../../photos/api/photoApi.js";
import clientApi from "./clientApi.js";

let services;
let clientId;
beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
});

const listNames = async (options) =>
  (await clientApi.listClients(services, options)).map(({ name }) => name);

test("pages in name order, whatever the case and accents", async () => {
  for (const name of ["zed", "Émile", "adam", "Frank"])
    await clientApi.createClient(services, { name });
  expect(await listNames({ limit: 3 })).toEqual(["adam", "Émile", "Frank"]);
  expect(await listNames({ limit: 3, offset: 3 })).toEqual([TEST_CLIENT.name, "zed"]);
});

test.each(["ZOE", "oneil zoë", "555.010.0177", "(555) 010-0177", "elm"])(
  "finds an edited client by %j",
  async (query) => {
    const id = await clientApi.createClient(services, { name: "Draft", address: "12 Elm St" });
    await clientApi.updateClient(services, id, { name: "Zoë O'Neil", phone: "5550100177" });
    expect(await listNames({ query })).toEqual(["Zoë O'Neil"]);
  },
);

test.each([
  ["name", " "],
  ["name", "x".repeat(201)],
  ["email", "ana.example.com"],
  ["phone", "call me"],
])("rejects an invalid %s", async (field, value) => {
  await expect(createTestClient(services, { [field]: value })).rejects.toMatchObject({ field });
});

test("archiving hides a client until it is undone", async () => {
  await clientApi.setClientArchived(services, clientId, true);
  expect(await listNames()).toEqual([]);
  expect(await clientApi.countClients(services)).toEqual({ activeCount: 0, archivedCount: 1 });
  await clientApi.setClientArchived(services, clientId, false);
  expect(await listNames()).toEqual([TEST_CLIENT.name]);
});

test("deleting removes the client's jobs, recurrences, estimates and their files", async () => {
  const jobId = await createTestRecurrence(services, { clientId });
  await photoApi.addPhoto(services, { jobId, role: "extra", uri: await createPhotoFile(services) });
  await createSignedTestEstimate(services, { clientId });

  await clientApi.deleteClient(services, clientId);
  expect(await readAllTables(services)).toMatchObject({
    clients: [],
    jobs: [],
    recurrences: [],
    estimates: [],
  });
  expect(await listMediaFiles(services)).toEqual([]);
});

test("a client with an invoice cannot be deleted", async () => {
  await createTestInvoice(services, { clientId });
  const tables = await readAllTables(services);
  await expect(clientApi.deleteClient(services, clientId)).rejects.toMatchObject({
    code: "CLIENT_HAS_INVOICES",
  });
  expect(await readAllTables(services)).toEqual(tables);
});
