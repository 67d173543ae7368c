import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import {
  buildLine,
  buildPaymentInput,
  createIssuedTestInvoice,
  createTestInvoice,
  recordTestPayment,
  recordTestRefund,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import { toInstant } from "../../../helpers/dates.js";
import jobBillingApi from "../../jobBilling/api/jobBillingApi.js";
import profileApi from "../../profile/api/profileApi.js";
import listOverpaymentChoices from "../lib/listOverpaymentChoices.js";
import invoiceApi from "./invoiceApi.js";
import { voidInvoiceRow } from "./invoiceRows.js";
import paymentApi from "./paymentApi.js";
import receivableApi from "./receivableApi.js";

let services;
let clientId;

beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
});

const setToday = (date) => services.clock.setNow(toInstant(date, 600));
const issueInvoice = (cents, overrides) =>
  createIssuedTestInvoice(services, { clientId, lines: [buildLine(cents)], ...overrides });
const payClient = (...args) =>
  paymentApi.recordClientPayment(services, clientId, buildPaymentInput(...args));
const getInvoice = (id) => invoiceApi.getInvoice(services, id);
const listBalances = (ids) =>
  Promise.all(ids.map(async (id) => (await getInvoice(id)).balanceCents));
const getAccount = () => invoiceApi.getClientBalance(services, clientId);
const listIncome = async () => {
  const sql =
    "SELECT date, sum(revenueCents), sum(taxCents), sum(tipCents) FROM incomeEvents GROUP BY date";
  return (await services.database.getAll(sql)).map(Object.values);
};

describe("one payment for several invoices", () => {
  let ids;
  beforeEach(async () => {
    ids = [await issueInvoice(10_000), await issueInvoice(10_000, { issueDate: "2026-11-01" })];
  });

  test("pays the oldest first, and an edit, a return or a deletion covers every part", async () => {
    const paymentId = await payClient(15_000, { feeCents: "4.35" });
    expect(await listBalances(ids)).toEqual([5000, 0]);
    await paymentApi.updatePayment(services, paymentId, {
      amountCents: 8000,
      paidDate: "2027-01-05",
    });
    expect(await listBalances(ids)).toEqual([10_000, 2000]);
    await paymentApi.updatePayment(services, paymentId, { amountCents: 20_000, isSpread: true });
    await paymentApi.markReturned(services, paymentId, { returnedDate: "2027-01-07" });
    expect(await listBalances(ids)).toEqual([10_000, 10_000]);
    expect(await listIncome()).toEqual([
      ["2027-01-05", 20_000, 0, 0],
      ["2027-01-07", -20_000, 0, 0],
    ]);
    expect((await readAllTables(services)).expenses).toMatchObject([
      { paymentId, category: "fees", deductibleCents: 435, date: "2027-01-05" },
    ]);
    await paymentApi.undoReturn(services, paymentId);
    expect(await listBalances(ids)).toEqual([0, 0]);
    await paymentApi.deletePayment(services, paymentId);
    expect(await readAllTables(services)).toMatchObject({ expenses: [], paymentAllocations: [] });
  });

  test("rejects invalid input at its field, and changes nothing", async () => {
    const expectedTables = await readAllTables(services);
    const buildParts = (...amounts) =>
      amounts.map((amountCents, index) => ({ invoiceId: ids[index], amountCents }));
    for (const [field, input] of [
      ["amountCents", { amountCents: "10,000,000" }],
      ["paidDate", { paidDate: "2027-01-08" }],
      ["feeCents", { feeCents: 15_001 }],
      ["allocations.0.amountCents", { allocations: buildParts(10_001) }],
      ["allocations.1.amountCents", { allocations: buildParts(10_000, 5001) }],
    ]) {
      await expect(payClient(15_000, input)).rejects.toMatchObject({ field });
    }
    expect(await readAllTables(services)).toEqual(expectedTables);
  });

  test("an overpayment offers other invoices, a tip and credit, and a large tip never leads", async () => {
    const listChoices = async (...args) => {
      const { details } = await recordTestPayment(services, ids[0], ...args).catch(
        (error) => error,
      );
      return listOverpaymentChoices(details).map(({ label, variant }) => `${label}: ${variant}`);
    };
    expect(await listChoices(12_000)).toEqual([
      "Pay their other invoice: primary",
      "Add as tip: tinted",
      "Keep as credit: tinted",
    ]);
    await recordTestPayment(services, ids[1], 10_000);
    expect(await listChoices(15_000)).toEqual(["Add as tip: primary", "Keep as credit: tinted"]);
    expect(await listChoices(15_001)).toEqual(["Add as tip: tinted", "Keep as credit: primary"]);
  });

  test("the balance and the earlier credit together close every invoice", async () => {
    await payClient(3000, { allocations: [], overpayment: "credit" });
    expect(await receivableApi.listClientAccounts(services)).toMatchObject([
      { balanceCents: 17_000, overdueCents: 10_000, invoiceCount: 2, firstDueDate: "2026-11-15" },
    ]);
    expect(await receivableApi.listAgeGroups(services)).toMatchObject([
      { label: "Not late", balanceCents: 10_000 },
      { label: "31–60 days late", balanceCents: 10_000 },
    ]);
    await payClient(17_000, { isCreditUsed: true });
    expect(await receivableApi.listClientAccounts(services)).toEqual([]);
  });
});

test("credit takes its tax on the day it is used", async () => {
  setToday("2026-12-20");
  await recordTestPayment(services, await issueInvoice(10_000, { taxPct: 8 }), 64_800, {
    paidDate: "2026-12-20",
    overpayment: "credit",
  });
  setToday("2027-05-03");
  await paymentApi.applyCredit(services, await issueInvoice(50_000, { taxPct: 8 }));
  expect(await listIncome()).toEqual([
    ["2026-12-20", 64_000, 800, 0],
    ["2027-05-03", -4000, 4000, 0],
  ]);
});

test("refunded credit of a returned check is an untaxed debt, which the next payment covers first", async () => {
  const id = await issueInvoice(20_000, { taxPct: 8 });
  const checkId = await recordTestPayment(services, id, 26_600, { overpayment: "credit" });
  await recordTestRefund(services, id, 5000);
  await paymentApi.markReturned(services, checkId, { returnedDate: "2027-01-07" });
  expect(await getAccount()).toMatchObject({ balanceCents: 26_600, debtCents: 5000 });
  expect((await invoiceApi.getSummary(services)).owedCents).toBe(26_600);

  setToday("2027-01-09");
  await payClient(15_800, { paidDate: "2027-01-09" });
  expect(await getAccount()).toMatchObject({ balanceCents: 10_800, debtCents: 0 });
  expect(await listIncome()).toEqual([
    ["2027-01-07", -5000, 0, 0],
    ["2027-01-09", 15_000, 800, 0],
  ]);
});

test("an edit that adds a later invoice uses credit on that invoice's date", async () => {
  const firstId = await issueInvoice(10_000);
  const paymentId = await payClient(20_800, { overpayment: "credit" });
  setToday("2027-05-03");
  const allocations = [
    { invoiceId: firstId },
    { invoiceId: await issueInvoice(10_000, { taxPct: 8 }) },
  ];
  await paymentApi.updatePayment(services, paymentId, { allocations });
  expect(await listIncome()).toEqual([
    ["2027-01-07", 20_800, 0, 0],
    ["2027-05-03", -800, 800, 0],
  ]);
});

test("a refund takes the bill with its tax before the tip", async () => {
  const id = await issueInvoice(20_000, { taxPct: 8 });
  await recordTestPayment(services, id, 25_600, { overpayment: "tip" });
  await recordTestRefund(services, id, 5400);
  expect(await listIncome()).toEqual([["2027-01-07", 19_000, 1200, 4000]]);
});

test.each([
  [0, 20_000],
  [1500, 21_500],
])(
  "a returned payment's tip is owed only as far as it was refunded (%i)",
  async (refundCents, expectedCents) => {
    const id = await issueInvoice(20_000);
    const paymentId = await recordTestPayment(services, id, 24_000, { overpayment: "tip" });
    if (refundCents) await recordTestRefund(services, id, refundCents, { isTipRefund: true });
    await paymentApi.markReturned(services, paymentId, { returnedDate: "2027-01-07" });
    expect(await listBalances([id])).toEqual([expectedCents]);
  },
);

test("a removed tip goes to the part of the bill that a returned payment reopened", async () => {
  const id = await issueInvoice(10_000, { taxPct: 8, tipCents: 2700 });
  const checkId = await recordTestPayment(services, id, 5400);
  await recordTestPayment(services, id, 8100);
  await paymentApi.markReturned(services, checkId, { returnedDate: "2027-01-07" });
  await invoiceApi.updateInvoice(services, id, { tipCents: 0 });
  expect(await listIncome()).toEqual([["2027-01-07", 7500, 600, 0]]);
});

test("an invoice holds no tip once its net paid is 0", async () => {
  const id = await issueInvoice(10_000, { tipCents: 500 });
  const checkId = await recordTestPayment(services, id, 10_000);
  await recordTestPayment(services, id, 500);
  await recordTestRefund(services, id, 500);
  await paymentApi.markReturned(services, checkId, { returnedDate: "2027-01-07" });
  expect(await listIncome()).toEqual([["2027-01-07", 0, 0, 0]]);
});

test("undoing a return turns a replacement payment into credit", async () => {
  await issueInvoice(20_000);
  const checkId = await payClient(20_000);
  await paymentApi.markReturned(services, checkId, { returnedDate: "2027-01-07" });
  const cashId = await payClient(20_000);
  await paymentApi.undoReturn(services, checkId);
  expect(await paymentApi.getPayment(services, cashId)).toMatchObject({ creditCents: 20_000 });
});

test("voiding a paid invoice returns its tax and its money on that day", async () => {
  const id = await issueInvoice(10_000, { taxPct: 8 });
  await recordTestPayment(services, id, 5400);
  setToday("2027-02-01");
  await services.database.runTransaction((transaction) =>
    voidInvoiceRow(services, transaction, id),
  );
  expect(await listIncome()).toEqual([
    ["2027-01-07", 5000, 400, 0],
    ["2027-02-01", 400, -400, 0],
  ]);
  expect(await getAccount()).toMatchObject({ creditCents: 5400, owedCents: 0 });
});

test("an invoice that is entered with an earlier payment is issued on that day", async () => {
  for (const id of [await createTestInvoice(services), await issueInvoice(20_000)]) {
    await recordTestPayment(services, id, 20_000, { paidDate: "2026-12-20" });
    expect((await getInvoice(id)).issueDate).toBe("2026-12-20");
    await expect(
      invoiceApi.updateInvoice(services, id, { issueDate: "2027-01-08" }),
    ).rejects.toMatchObject({ field: "issueDate" });
  }
});

test("a duplicate is a draft with the lines, and without the tip, dates or payments", async () => {
  const id = await issueInvoice(10_000, {
    taxPct: 8,
    tipCents: 500,
    issueDate: "2026-11-01",
    notes: "Thanks",
  });
  await recordTestPayment(services, id, 5000);
  expect(await getInvoice(await jobBillingApi.duplicateInvoice(services, id))).toMatchObject({
    status: "draft",
    balanceCents: 10_800,
    dueDate: "2027-01-21",
    notes: "Thanks",
    payments: [],
  });
});

test.each([
  ["INV-", "inv-"],
  ["É-", "é-"],
])("a number used with %s is rejected with %s", async (invoicePrefix, otherPrefix) => {
  await profileApi.updateProfile(services, { invoicePrefix });
  await issueInvoice(100);
  await expect(
    profileApi.updateProfile(services, { invoicePrefix: otherPrefix, nextInvoiceNo: 1 }),
  ).rejects.toMatchObject({
    userMessage: `${invoicePrefix}0001 is already used. Pick 2 or higher.`,
  });
});
