import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import {
  createIssuedTestInvoice,
  createTestInvoice,
  recordTestPayment,
  recordTestRefund,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { INVOICE_FILTERS } from "../constants.js";
import invoiceApi from "./invoiceApi.js";

let services;
let clientId;
let draftId;

beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
  const issueInvoice = (dueDate) => {
    services.clock.setNow(services.clock.getNow() + 1000);
    return createIssuedTestInvoice(services, { clientId, dueDate });
  };
  await invoiceApi.voidInvoice(services, await issueInvoice("2026-12-01"));
  const paidId = await issueInvoice("2026-12-01");
  await recordTestPayment(services, paidId, 20_000, { method: "venmo", paidDate: "2026-12-31" });
  await recordTestRefund(services, paidId, 1000);
  await issueInvoice("2027-01-21");
  await recordTestPayment(services, await issueInvoice("2027-01-07"), 5000);
  await recordTestPayment(services, await issueInvoice("2027-01-06"), 2000);
  draftId = await createTestInvoice(services, { clientId, dueDate: "2026-12-01" });
});

const listStatuses = async (options) =>
  (await invoiceApi.listInvoices(services, options)).map((invoice) => invoice.displayStatus);

test("the summary sums open balances and this month's payments less refunds", async () => {
  expect(await invoiceApi.getSummary(services)).toMatchObject({
    owedCents: 53_000,
    overdueCents: 18_000,
    receivedCents: 6000,
    invoiceCount: 6,
  });
});

test("each filter lists what its chip counts", async () => {
  const summary = await invoiceApi.getSummary(services);
  for (const [filter, { countKey }] of Object.entries(INVOICE_FILTERS)) {
    expect([await listStatuses({ filter }), summary[countKey]]).toEqual([[filter], 1]);
  }
});

test("the list pages through open invoices by due date, then drafts, then the rest", async () => {
  expect(await listStatuses({ limit: 3 })).toEqual(["overdue", "partly_paid", "issued"]);
  expect(await listStatuses({ limit: 3, offset: 3 })).toEqual(["draft", "paid", "void"]);
});

test("the suggested method is the one of the client's last paid invoice", async () => {
  expect((await invoiceApi.getInvoiceDetail(services, draftId)).suggestedMethod).toBe("venmo");
});

test("no query sorts in memory or scans a table without an index", async () => {
  const { database } = services;
  const spies = [jest.spyOn(database, "getAll"), jest.spyOn(database, "getFirst")];
  for (const filter of ["all", ...Object.keys(INVOICE_FILTERS)]) await listStatuses({ filter });
  await listStatuses({ clientId });
  await invoiceApi.getSummary(services);
  await invoiceApi.getInvoiceDetail(services, draftId);

  for (const [sql, params] of spies.flatMap((spy) => spy.mock.calls)) {
    for (const { detail } of await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, params)) {
      expect(`${sql}\n${detail}`).not.toMatch(/TEMP B-TREE|SCAN (invoices|payments)$/);
    }
  }
});
