import fc from "fast-check";
import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { createTestEstimate } from "../../../../dev/testing/estimateFixtures.js";
import {
  createIssuedTestInvoice,
  recordTestPayment,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestExpense } from "../../../../dev/testing/expenseFixtures.js";
import { createTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import createNodeServices from "../../../../dev/node/createNodeServices.js";
import { copyRecordedFormat } from "../../../../dev/testing/formatFixtures.js";
import { createTestServices, openTestStorage } from "../../../../dev/testing/testServices.js";
import clientApi from "../../clients/api/clientApi.js";
import { buildClientRow } from "../../clients/api/clientRows.js";
import profileApi from "../../profile/api/profileApi.js";
import propertyApi from "../../properties/api/propertyApi.js";
import searchApi from "./searchApi.js";

let services;
beforeEach(async () => {
  services = await createTestServices();
  const clientId = await clientApi.createClient(services, {
    name: "Café Zoë",
    phone: "555-987-6543",
  });
  await createTestJob(services, { clientId, title: "Patio wash", address: "9 Shore Rd" });
  await createTestEstimate(services, { clientId });
  const billedClientId = await createTestClient(services, { name: "Lofts", address: null });
  for (const nextInvoiceNo of [46, 146, 460]) {
    await profileApi.updateProfile(services, { nextInvoiceNo });
    await createIssuedTestInvoice(services, { clientId: billedClientId });
  }
});

const getTitle = ({ name, title, number }) => name ?? title ?? number;

test.each([
  ["CAFE zoe", ["Café Zoë", "Patio wash", "EST-0001"]],
  ["(555) 987 6543", ["Café Zoë", "Patio wash"]],
  ["zoe patio", ["Patio wash"]],
  ["9 shore rd.", ["Patio wash"]],
  ["#46", ["INV-0046", "INV-0146", "INV-0460"]],
  ["inv-146", ["INV-0146"]],
  ["+1 555 987 6543", ["Café Zoë", "Patio wash"]],
  ["15559876543", ["Café Zoë", "Patio wash"]],
  ["shore road", ["Patio wash"]],
  ["invoice 146", ["INV-0146"]],
  ["quote #1", ["EST-0001"]],
  ["est 1", ["EST-0001"]],
  ["% _ '", []],
  ["* ? [a-z]x", []],
  ["gutter", []],
])("finds %j", async (query, expectedTitles) => {
  const groups = await searchApi.listMatchGroups(services, { query, limit: 10 });
  expect(groups.flatMap(({ records }) => records.map(getTitle))).toEqual(expectedTitles);
});

const listTitles = async (type, query) =>
  (await searchApi.listMatches(services, { type, query, limit: 10 })).map(getTitle);

test.each([
  [{ phone: "020 7946 0000" }, "+44 (0)20 7946 0000"],
  [{ phone: "+44 20 7946 0000" }, "020 7946 0000"],
  [{ address: "12 Elm St" }, "elm street"],
  [{ address: "12 Elm St" }, "elm stre"],
  [{ address: "3 North Mill Road" }, "n mill rd"],
  [{ notes: "Gate 4421\nOther phone: 415-555-0199" }, "4155550199"],
])("finds the client with %j by %j", async (values, query) => {
  await clientApi.createClient(services, { name: "Ana", ...values });
  expect(await listTitles("clients", query)).toEqual(["Ana"]);
});

test("a term matches inside one word, and at the start of a word first", async () => {
  for (const name of ["Dan Nash", "Hanna Wolf", "Zoe Annable"])
    await clientApi.createClient(services, { name });
  await clientApi.createClient(services, { name: "Kim Lee", address: "4 Annadale Rd" });
  expect(await listTitles("clients", "anna")).toEqual(["Zoe Annable", "Kim Lee", "Hanna Wolf"]);
});

test.each(["jobs", "invoices", "estimates", "expenses"])(
  "%s that match at the start of a word come first, on any page",
  async (type) => {
    for (const [index, name] of ["Zoe Annable", "Hanna Wolf", "Joanna Li"].entries()) {
      const clientId = await clientApi.createClient(services, { name });
      services.clock.setNow(toTestInstant(`1${index}:00`));
      await createTestJob(services, { clientId, startAt: toTestInstant(`1${8 - index}:00`) });
      await createIssuedTestInvoice(services, { clientId });
      await createTestEstimate(services, { clientId });
      await createTestExpense(services, { vendor: name });
    }
    const pages = await Promise.all(
      [0, 1, 2, 3].map((offset) =>
        searchApi.listMatches(services, { type, query: "anna", limit: 1, offset }),
      ),
    );
    expect(pages.flat().map(({ clientName, vendor }) => clientName ?? vendor)).toEqual([
      "Zoe Annable",
      "Joanna Li",
      "Hanna Wolf",
    ]);
  },
);

test("a term that hundreds of clients match finds the records of the last of them", async () => {
  const rows = Array.from({ length: 250 }, () => buildClientRow(services, { name: "Ann Quill" }));
  await services.database.runTransaction((transaction) => transaction.insertRows("clients", rows));
  const clientId = await clientApi.createClient(services, { name: "Zed Quill" });
  await createTestJob(services, { clientId, title: "Windows" });
  await createIssuedTestInvoice(services, { clientId });
  expect(await listTitles("jobs", "quill")).toEqual(["Windows"]);
  expect(await listTitles("invoices", "quill")).toEqual(["INV-0461"]);
});

test("digits in a client's name find its invoices, after the invoices with that number", async () => {
  const clientId = await createTestClient(services, { name: "Century 14 Realty" });
  await createIssuedTestInvoice(services, { clientId });
  expect(await listTitles("invoices", "century 14")).toEqual(["INV-0461"]);
  expect(await listTitles("invoices", "14")).toEqual(["INV-0146", "INV-0461"]);
});

test.each(["guest van", "abc 123", "ABC123"])(
  "%j finds a vehicle's client and jobs",
  async (query) => {
    const clientId = await clientApi.createClient(services, { name: "Ana" });
    const vehicle = { clientId, kind: "vehicle", name: "Guest van", plate: "ABC 123" };
    const propertyId = await propertyApi.createProperty(services, vehicle);
    await createTestJob(services, { clientId, propertyId, title: "Detail" });
    await createTestJob(services, { clientId, title: "Windows" });
    expect(await listTitles("clients", query)).toEqual(["Ana"]);
    expect(await searchApi.listMatches(services, { type: "jobs", query, limit: 10 })).toMatchObject(
      [{ title: "Detail", propertyName: "Guest van" }],
    );
  },
);

test("the records of version 1 are found by whole words after the upgrade", async () => {
  services = await openTestStorage(createNodeServices(copyRecordedFormat("v1")));
  expect(await listTitles("clients", "418 maple court")).toHaveLength(1);
  expect(await listTitles("clients", "ctoakland")).toEqual([]);
  expect(await listTitles("jobs", "driveway wash")).not.toEqual([]);
  expect(await listTitles("jobs", "ywas")).toEqual([]);
  expect(
    await clientApi.findDuplicate(services, { name: "Bo", phone: "+15550100142" }),
  ).toMatchObject({
    field: "phone",
  });
});

test("each group is the first page of its type's matches", async () => {
  const unit = fc.constantFrom(" ", "zoë", "lofts", "wash", "inv-0046", "est", "46", "1", "x");
  await fc.assert(
    fc.asyncProperty(fc.string({ unit, maxLength: 3 }), async (query) => {
      const expectedGroups = [];
      for (const type of ["clients", "jobs", "invoices", "estimates"]) {
        const records = await searchApi.listMatches(services, { type, query, limit: 10 });
        if (records.length > 0) expectedGroups.push({ type, records: records.slice(0, 2) });
      }
      expect(await searchApi.listMatchGroups(services, { query, limit: 2 })).toEqual(
        expectedGroups,
      );
    }),
  );
});

test("a record keeps its column types, and text that looks like JSON stays text", async () => {
  const clientId = await createTestClient(services, { name: '["Annex"]', address: null });
  expect(
    await searchApi.listMatches(services, { type: "clients", query: "annex", limit: 10 }),
  ).toMatchObject([{ id: clientId, name: '["Annex"]', address: null, isArchived: false }]);
});

test("a complete number finds only its own invoice", async () => {
  await profileApi.updateProfile(services, { nextInvoiceNo: 10_046 });
  await createIssuedTestInvoice(services);
  const matches = await searchApi.listMatches(services, {
    type: "invoices",
    query: "inv-0046",
    limit: 10,
  });
  expect(matches.map(getTitle)).toEqual(["INV-0046"]);
});

test("pages one type, with the client's name", async () => {
  expect(
    await searchApi.listMatches(services, { type: "invoices", query: "46", limit: 1, offset: 1 }),
  ).toMatchObject([{ number: "INV-0146", clientName: "Lofts" }]);
});

test("pages jobs by their distance from today, in both directions", async () => {
  const clientId = await createTestClient(services, { name: "Weekly" });
  const dates = ["01-07", "01-06", "01-09", "01-09", "01-10", "01-01", "02-04"];
  const expectedIds = [];
  for (const date of dates) {
    const startAt = toTestInstant("08:00", `2027-${date}`);
    expectedIds.push(await createTestJob(services, { clientId, startAt }));
  }

  const pages = await Promise.all(
    [0, 3, 6].map((offset) =>
      searchApi.listMatches(services, { type: "jobs", query: "weekly", limit: 3, offset }),
    ),
  );
  expect(pages.flat().map(({ id }) => id)).toEqual(expectedIds);
});

test("an overpaid invoice has its credit", async () => {
  const invoiceId = await createIssuedTestInvoice(services);
  await recordTestPayment(services, invoiceId, 25_000, { overpayment: "credit" });
  expect(
    await searchApi.listMatches(services, { type: "invoices", query: "461", limit: 9 }),
  ).toMatchObject([{ id: invoiceId, creditCents: 5_000 }]);
});
