import { createTestClient, TEST_CLIENT } from "../../../../dev/testing/clientFixtures.js";
import {
  buildLine,
  createIssuedTestInvoice,
  createTestInvoice,
  recordTestPayment,
  recordTestRefund,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestServices, readAllTables } from "../../../../dev/testing/testServices.js";
import { toInstant } from "../../../helpers/dates.js";
import clientApi from "../../clients/api/clientApi.js";
import jobBillingApi from "../../jobBilling/api/jobBillingApi.js";
import profileApi from "../../profile/api/profileApi.js";
import invoiceApi from "./invoiceApi.js";

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const getInvoice = (invoiceId) => invoiceApi.getInvoice(services, invoiceId);
const setClock = (date, minuteOfDay) => services.clock.setNow(toInstant(date, minuteOfDay));

describe("createInvoice", () => {
  test("parses typed text and stores the totals", async () => {
    const invoiceId = await createTestInvoice(services, {
      lines: [buildLine("$50", { qty: "2" })],
      discountValue: "10%",
      taxPct: "8",
      tipCents: "5,00",
    });
    expect(await getInvoice(invoiceId)).toMatchObject({
      status: "draft",
      number: null,
      subtotalCents: 10_000,
      discountCents: 1000,
      taxCents: 720,
      totalCents: 10_220,
    });
  });

  test("uses the default tax rate and terms", async () => {
    await profileApi.updateProfile(services, { defaultTaxPct: 7.25, defaultDueDays: 30 });
    const invoice = await getInvoice(await createTestInvoice(services));
    expect(invoice).toMatchObject({ taxCents: 1450, dueDate: "2027-02-06" });
  });

  test.each([
    [{ clientId: "" }, "clientId", "Choose a client."],
    [{ lines: [] }, "lines", "Add at least one line."],
    [{ lines: Array(201).fill(buildLine(1)) }, "lines", "The limit is 200 lines."],
    [{ lines: [buildLine(1, { qty: 0 })] }, "lines.0.qty", "above zero"],
    [{ lines: [buildLine(1, { qty: "abc" })] }, "lines.0.qty", "numbers only"],
    [{ lines: [buildLine(1, { qty: 1.2345 })] }, "lines.0.qty", "3 decimal places"],
    [{ lines: [buildLine(999_999_999, { qty: 2 })] }, "lines.0.unitPriceCents", "9,999,999.99"],
    [{ lines: [buildLine(999_999_999)], taxPct: 1 }, "lines", "9,999,999.99"],
    [{ tipCents: 999_999_999 }, "tipCents", "9,999,999.99"],
    [{ discountType: "amount", discountValue: "12.345" }, "discountValue", "2 decimal places"],
    [{ discountValue: "-5" }, "discountValue", "negative"],
    [{ taxPct: 8.12345 }, "taxPct", "4 decimal places"],
    [{ dueDate: "2027-02-30" }, "dueDate", "Pick a date."],
  ])("rejects invalid input %#", async (input, field, expectedMessage) => {
    await expect(createTestInvoice(services, input)).rejects.toMatchObject({
      field,
      userMessage: expect.stringContaining(expectedMessage),
    });
    expect(await invoiceApi.listInvoices(services)).toEqual([]);
  });

  test.each([
    ["pct", 150],
    ["amount", 50_000],
  ])("limits a %s discount at the subtotal", async (discountType, discountValue) => {
    const invoiceId = await createTestInvoice(services, { discountType, discountValue });
    expect(await getInvoice(invoiceId)).toMatchObject({ totalCents: 0, displayStatus: "draft" });
    await invoiceApi.issueInvoice(services, invoiceId);
    expect((await getInvoice(invoiceId)).status).toBe("paid");
  });
});

describe("issueInvoice", () => {
  test("takes one number, even on a double call", async () => {
    await profileApi.updateProfile(services, { nextInvoiceNo: 7 });
    const invoiceId = await createTestInvoice(services);
    const issueInvoice = () => invoiceApi.issueInvoice(services, invoiceId);
    expect(await Promise.all([issueInvoice(), issueInvoice()])).toEqual(["INV-0007", "INV-0007"]);
    expect((await profileApi.getProfile(services)).nextInvoiceNo).toBe(8);
  });

  test("skips a number that another prefix has produced", async () => {
    const issueNumber = async () =>
      invoiceApi.issueInvoice(services, await createTestInvoice(services));
    await profileApi.updateProfile(services, { invoicePrefix: "A1", numberPadding: 0 });
    expect(await issueNumber()).toBe("A11");
    await profileApi.updateProfile(services, { invoicePrefix: "A", nextInvoiceNo: 10 });
    expect([await issueNumber(), await issueNumber()]).toEqual(["A10", "A12"]);
  });

  test("stores the parties, which a draft reads live", async () => {
    const clientId = await createTestClient(services);
    const issuedId = await createIssuedTestInvoice(services, { clientId });
    const draftId = await createTestInvoice(services, { clientId });
    await clientApi.updateClient(services, clientId, { ...TEST_CLIENT, address: "9 New St" });
    await profileApi.updateProfile(services, { name: "Renamed" });
    await invoiceApi.updateInvoice(services, issuedId, { notes: "Thank you" });

    expect((await getInvoice(issuedId)).parties).toMatchObject({
      business: { name: "Bright Line Exterior Care" },
      client: { address: TEST_CLIENT.address },
    });
    expect((await getInvoice(draftId)).parties).toMatchObject({
      business: { name: "Renamed" },
      client: { address: "9 New St" },
    });
  });

  test.each([
    [null, { dueDate: "2027-03-15", displayStatus: "issued" }],
    ["2027-01-21", { dueDate: "2027-01-21", displayStatus: "overdue" }],
  ])("gives an old draft with due date %s %j", async (dueDate, expectedInvoice) => {
    const invoiceId = await createTestInvoice(services, { dueDate });
    await invoiceApi.updateInvoice(services, invoiceId, { notes: "Edited" });
    setClock("2027-03-01");
    expect(await getInvoice(invoiceId)).toMatchObject({
      ...expectedInvoice,
      displayStatus: "draft",
    });
    await invoiceApi.issueInvoice(services, invoiceId);
    expect(await getInvoice(invoiceId)).toMatchObject(expectedInvoice);
  });
});

describe("updateInvoice", () => {
  test("keeps the number and the due date over repeated saves", async () => {
    const invoiceId = await createIssuedTestInvoice(services, { dueDate: "2027-03-01" });
    for (const unitPriceCents of [100, 200, 300]) {
      const input = { ...(await getInvoice(invoiceId)), lines: [buildLine(unitPriceCents)] };
      await invoiceApi.updateInvoice(services, invoiceId, input);
    }
    expect(await getInvoice(invoiceId)).toMatchObject({
      number: "INV-0001",
      dueDate: "2027-03-01",
      balanceCents: 300,
    });
  });

  test("leaves a partly paid invoice unchanged, and it is overdue after its due date", async () => {
    const invoiceId = await createIssuedTestInvoice(services);
    await recordTestPayment(services, invoiceId, 5000);
    const expectedTables = await readAllTables(services);
    await invoiceApi.updateInvoice(services, invoiceId, await getInvoice(invoiceId));
    expect(await readAllTables(services)).toEqual(expectedTables);

    const listInvoices = (filter) => invoiceApi.listInvoices(services, { filter });
    setClock("2027-01-21", 23 * 60 + 50);
    expect(await listInvoices("partly_paid")).toMatchObject([{ balanceCents: 15_000 }]);
    expect(await listInvoices("overdue")).toEqual([]);
    setClock("2027-01-22");
    expect(await listInvoices("overdue")).toMatchObject([{ displayStatus: "overdue" }]);
  });

  test("allows only the tip, due date and notes after a payment", async () => {
    const invoiceId = await createIssuedTestInvoice(services);
    await recordTestPayment(services, invoiceId, 20_000);
    const clientId = await createTestClient(services);
    for (const input of [
      { lines: [buildLine(1)] },
      { discountValue: 5 },
      { taxPct: 1 },
      { clientId },
    ]) {
      await expect(invoiceApi.updateInvoice(services, invoiceId, input)).rejects.toMatchObject({
        code: "INVOICE_LOCKED",
      });
    }
    const changes = { tipCents: 1000, dueDate: "2027-02-01", notes: "Thanks" };
    await invoiceApi.updateInvoice(services, invoiceId, changes);
    expect(await getInvoice(invoiceId)).toMatchObject({ ...changes, status: "partly_paid" });
  });

  test("stores the new client of an issued invoice", async () => {
    const invoiceId = await createIssuedTestInvoice(services);
    const clientId = await createTestClient(services, { name: "Elm Street Cafe" });
    await invoiceApi.updateInvoice(services, invoiceId, { clientId });
    expect((await getInvoice(invoiceId)).parties.client.name).toBe("Elm Street Cafe");
  });
});

describe("voidInvoice and deleteInvoice", () => {
  test("void needs a net paid of zero, keeps the number and is final", async () => {
    const invoiceId = await createIssuedTestInvoice(services, { dueDate: "2027-01-01" });
    await recordTestPayment(services, invoiceId, 5000);
    await expect(invoiceApi.voidInvoice(services, invoiceId)).rejects.toThrow("paidCents (5000)");
    await recordTestRefund(services, invoiceId, 5000);
    await invoiceApi.voidInvoice(services, invoiceId);

    expect(await getInvoice(invoiceId)).toMatchObject({
      displayStatus: "void",
      number: "INV-0001",
      balanceCents: 0,
    });
    await expect(recordTestPayment(services, invoiceId, 1)).rejects.toThrow('status "void"');
    for (const method of [
      invoiceApi.updateInvoice,
      invoiceApi.issueInvoice,
      jobBillingApi.deleteInvoice,
    ]) {
      await expect(method(services, invoiceId, {})).rejects.toThrow('status "void"');
    }
  });

  test("only a draft is deleted, and it cannot be voided", async () => {
    const draftId = await createTestInvoice(services);
    const issuedId = await createIssuedTestInvoice(services);
    await expect(invoiceApi.voidInvoice(services, draftId)).rejects.toThrow("Cannot void");
    await expect(jobBillingApi.deleteInvoice(services, issuedId)).rejects.toThrow("Cannot delete");
    await jobBillingApi.deleteInvoice(services, draftId);
    expect(await getInvoice(draftId)).toBeNull();
  });
});
