import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import {
  buildLine,
  createIssuedTestInvoice,
  createTestInvoice,
  recordTestPayment,
  recordTestRefund,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import invoiceApi from "./invoiceApi.js";
import paymentApi from "./paymentApi.js";

let services;
let clientId;
// $100.00 plus $8.00 of tax.
let invoiceId;

beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
  const input = { clientId, lines: [buildLine(10_000)], taxPct: 8 };
  invoiceId = await createIssuedTestInvoice(services, input);
});

const recordPayment = (...args) => recordTestPayment(services, invoiceId, ...args);
const recordRefund = (...args) => recordTestRefund(services, invoiceId, ...args);
const expectInvoice = async (expectedInvoice, id = invoiceId) =>
  expect(await invoiceApi.getInvoice(services, id)).toMatchObject(expectedInvoice);

describe("payments", () => {
  test("the status follows each payment, edit and deletion", async () => {
    const firstId = await recordPayment(5000);
    await expectInvoice({ status: "partly_paid", balanceCents: 5800 });
    const secondId = await recordPayment(5800, { method: "check" });
    await expectInvoice({ status: "paid", balanceCents: 0 });
    await paymentApi.updatePayment(services, secondId, { amountCents: "50" });
    await expectInvoice({ status: "partly_paid", balanceCents: 800 });
    await paymentApi.deletePayment(services, firstId);
    await paymentApi.deletePayment(services, secondId);
    await expectInvoice({ status: "issued", balanceCents: 10_800 });
  });

  test("a payment issues a draft, and a rejected one leaves it a draft", async () => {
    const draftId = await createTestInvoice(services);
    const expectedTables = await readAllTables(services);
    await expect(recordTestPayment(services, draftId, 22_000)).rejects.toMatchObject({
      code: "OVERPAYMENT",
      details: { excessCents: 2000 },
    });
    expect(await readAllTables(services)).toEqual(expectedTables);
    await recordTestPayment(services, draftId, 20_000);
    await expectInvoice({ status: "paid", number: "INV-0002" }, draftId);
  });

  test("revenue is each year's payments less their share of the tax", async () => {
    await recordPayment(5400, { paidDate: "2026-12-30" });
    await recordPayment(7400, { paidDate: "2027-01-04", overpayment: "tip" });
    await expectInvoice({ status: "paid", tipCents: 2000, totalCents: 12_800, balanceCents: 0 });
    const revenueRows = await services.database.getAll(
      "SELECT date AS paidDate, revenueCents, tipCents FROM incomeEvents ORDER BY 1",
    );
    expect(revenueRows).toEqual([
      { paidDate: "2026-12-30", revenueCents: 5000, tipCents: 0 },
      { paidDate: "2027-01-04", revenueCents: 7000, tipCents: 2000 },
    ]);
  });

  test("tax is allocated in date order, whatever the order of entry", async () => {
    await recordPayment(8100);
    await recordPayment(2700, { paidDate: "2026-12-01" });
    await expectInvoice({ payments: [{ taxCents: 200 }, { taxCents: 600 }] });
  });

  test("a tip follows the payment that added it", async () => {
    const paymentId = await recordPayment(12_800, { overpayment: "tip" });
    await paymentApi.updatePayment(services, paymentId, { method: "check" });
    await expectInvoice({ tipCents: 2000, balanceCents: 0 });
    await paymentApi.updatePayment(services, paymentId, {
      amountCents: 11_800,
      overpayment: "tip",
    });
    await expectInvoice({ tipCents: 1000, balanceCents: 0 });
    await invoiceApi.updateInvoice(services, invoiceId, { tipCents: 400 });
    await expectInvoice({ tipCents: 400, creditCents: 600 });
    await paymentApi.deletePayment(services, paymentId);
    await expectInvoice({ tipCents: 0, balanceCents: 10_800 });
  });
});

describe("refunds", () => {
  test("return credit first and write off the rest", async () => {
    await recordPayment(12_800, { paidDate: "2026-12-30", overpayment: "credit" });
    await recordRefund(1500);
    await expectInvoice({ writeOffCents: 0, creditCents: 500 });
    const refundId = await recordRefund(3200);
    await expectInvoice({
      status: "paid",
      writeOffCents: 2700,
      balanceCents: 0,
      payments: [{ taxCents: 800 }, { paymentCents: -3200, taxCents: -200 }, { taxCents: 0 }],
    });
    await paymentApi.updatePayment(services, refundId, { amountCents: 300 });
    await expectInvoice({ writeOffCents: 0, creditCents: 200 });
  });

  test("leave the balance of a partly paid invoice unchanged", async () => {
    await recordPayment(5000);
    const refundId = await recordRefund(2000);
    await expectInvoice({ paidCents: 3000, writeOffCents: 2000, balanceCents: 5800 });
    await paymentApi.deletePayment(services, refundId);
    await expectInvoice({ paidCents: 5000, writeOffCents: 0, balanceCents: 5800 });
  });

  test("never exceed what had been paid on their date", async () => {
    const paymentId = await recordPayment(5000);
    await expect(recordRefund(5001)).rejects.toMatchObject({
      field: "amountCents",
      userMessage: "You can refund at most $50.00.",
    });
    await expect(recordRefund(1, { paidDate: "2027-01-06" })).rejects.toMatchObject({
      field: "paidDate",
    });
    await recordRefund(2000);
    await expect(paymentApi.deletePayment(services, paymentId)).rejects.toThrow("is negative");
    await expectInvoice({ paidCents: 3000 });
  });

  test("the client owes again when a check bounces after its duplicate was refunded", async () => {
    const checkId = await recordPayment(10_800, { method: "check" });
    await recordPayment(10_800, { overpayment: "credit" });
    await recordRefund(10_800);
    await paymentApi.deletePayment(services, checkId);
    await expectInvoice({ status: "issued", writeOffCents: 0, balanceCents: 10_800 });
  });

  test("take the tip first when they are for the tip, which then cannot be removed", async () => {
    await recordPayment(12_800, { overpayment: "tip" });
    await recordRefund(2000, { isTipRefund: true });
    await expectInvoice({
      creditCents: 0,
      balanceCents: 0,
      payments: [{ tipCents: 2000 }, { tipCents: -2000, taxCents: 0 }],
    });
    await expect(
      invoiceApi.updateInvoice(services, invoiceId, { tipCents: 0 }),
    ).rejects.toMatchObject({ field: "tipCents" });
  });
});

describe("credit", () => {
  const CHECK = { method: "check", paidDate: "2026-12-30", note: "No. 1042" };

  beforeEach(() => recordPayment(15_800, { ...CHECK, overpayment: "credit" }));

  test("is used on its own date, and its use can be undone", async () => {
    const targetId = await createTestInvoice(services, { clientId });
    expect(await paymentApi.applyCredit(services, targetId)).toBe(5000);
    await expectInvoice({ balanceCents: 0, payments: [{ ...CHECK, amountCents: 10_800 }] });
    const target = await invoiceApi.getInvoice(services, targetId);
    expect(target).toMatchObject({
      status: "partly_paid",
      payments: [{ ...CHECK, kind: "credit", date: "2027-01-07", amountCents: 5000 }],
    });
    expect((await invoiceApi.getSummary(services)).receivedCents).toBe(0);

    await paymentApi.undoCreditUse(services, target.payments[0].paymentId, targetId);
    await expectInvoice({ creditCents: 5000, payments: [{ paymentCents: 15_800 }] });
    expect(await invoiceApi.getClientBalance(services, clientId)).toMatchObject({
      owedCents: 20_000,
      creditCents: 5000,
      balanceCents: 15_000,
    });
  });

  test("is taken from several invoices, up to the balance", async () => {
    const secondId = await createIssuedTestInvoice(services, { clientId });
    await recordTestPayment(services, secondId, 23_000, { overpayment: "credit" });
    const targetId = await createTestInvoice(services, { clientId, lines: [buildLine(6000)] });
    await paymentApi.applyCredit(services, targetId);
    const payments = [{ amountCents: 5000 }, { amountCents: 1000 }];
    await expectInvoice({ status: "paid", payments }, targetId);
    await expectInvoice({ creditCents: 2000 }, secondId);
    await expect(paymentApi.applyCredit(services, targetId)).rejects.toThrow("balanceCents is 0");
  });

  test("is taken only from the given source invoice", async () => {
    const sourceId = await createIssuedTestInvoice(services, { clientId });
    await recordTestPayment(services, sourceId, 23_000, { overpayment: "credit" });
    const targetId = await createTestInvoice(services, { clientId });
    expect(await paymentApi.applyCredit(services, targetId, sourceId)).toBe(3000);
    await expectInvoice({ creditCents: 5000 });
  });

  test("never goes to another client", async () => {
    const otherId = await createTestInvoice(services);
    await expect(paymentApi.applyCredit(services, otherId)).rejects.toMatchObject({
      userMessage: "This client has no credit.",
    });
    await expectInvoice({ status: "draft" }, otherId);
  });
});
