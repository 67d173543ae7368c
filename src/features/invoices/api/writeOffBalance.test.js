import {
  createIssuedTestInvoice,
  createTestInvoice,
  recordTestPayment,
  recordTestRefund,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import invoiceApi from "./invoiceApi.js";
import paymentApi from "./paymentApi.js";

let services;
// An overdue $200.00 invoice, with $50.00 paid and $150.00 written off.
let invoiceId;
let paymentId;
let tablesBeforeWriteOff;

beforeEach(async () => {
  services = await createTestServices();
  invoiceId = await createIssuedTestInvoice(services, { dueDate: "2027-01-01" });
  paymentId = await recordTestPayment(services, invoiceId, 5000, { method: "check" });
  tablesBeforeWriteOff = await readAllTables(services);
  await invoiceApi.writeOffBalance(services, invoiceId);
});

const expectInvoice = async (expectedInvoice) =>
  expect(await invoiceApi.getInvoice(services, invoiceId)).toMatchObject(expectedInvoice);

test("a write-off leaves nothing owed or overdue, and undoing it restores every row", async () => {
  expect(await invoiceApi.listInvoices(services, { filter: "paid" })).toMatchObject([
    { displayStatus: "written_off", paidCents: 5000, writeOffCents: 15_000, balanceCents: 0 },
  ]);
  expect(await invoiceApi.getSummary(services)).toMatchObject({
    owedCents: 0,
    overdueCount: 0,
    receivedCents: 5000,
  });

  await invoiceApi.undoWriteOff(services, invoiceId);
  expect(await readAllTables(services)).toEqual(tablesBeforeWriteOff);
});

test("the client owes a bounced check again, and that can be written off too", async () => {
  await paymentApi.deletePayment(services, paymentId);
  await expectInvoice({ displayStatus: "overdue", writeOffCents: 15_000, balanceCents: 5000 });
  await invoiceApi.writeOffBalance(services, invoiceId);
  await expectInvoice({ displayStatus: "written_off", writeOffCents: 20_000, balanceCents: 0 });
});

test("a later payment reduces the write-off before any of it is an overpayment", async () => {
  await recordTestPayment(services, invoiceId, 10_000);
  await expectInvoice({ displayStatus: "written_off", writeOffCents: 5000, balanceCents: 0 });
  await recordTestPayment(services, invoiceId, 6000, { overpayment: "credit" });
  await expectInvoice({ displayStatus: "paid", writeOffCents: 0, creditCents: 1000 });
});

test("undoing a write-off keeps the write-off of a refund", async () => {
  await recordTestRefund(services, invoiceId, 2000);
  await expectInvoice({ writeOffCents: 17_000, balanceCents: 0 });
  await invoiceApi.undoWriteOff(services, invoiceId);
  await expectInvoice({ writeOffCents: 2000, balanceCents: 15_000 });
});

test("a settled, draft or void invoice has no balance to write off", async () => {
  const voidId = await createIssuedTestInvoice(services);
  await invoiceApi.voidInvoice(services, voidId);
  for (const id of [invoiceId, await createTestInvoice(services), voidId]) {
    await expect(invoiceApi.writeOffBalance(services, id)).rejects.toMatchObject({
      code: "INVALID_STATUS",
    });
  }
});
