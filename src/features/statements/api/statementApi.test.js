import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { printTestDocument } from "../../../../dev/testing/documentFixtures.js";
import {
  createSignedTestEstimate,
  createTestRevision,
  signTestEstimate,
} from "../../../../dev/testing/estimateFixtures.js";
import {
  buildLine,
  buildPaymentInput,
  createIssuedTestInvoice,
  recordTestPayment,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import paymentApi from "../../invoices/api/paymentApi.js";
import estimateBillingApi from "../../jobBilling/api/estimateBillingApi.js";
import statementApi from "./statementApi.js";

let services;
let clientId;
let invoiceIds;

beforeEach(async () => {
  services = await createTestServices();
  clientId = await createTestClient(services);
  invoiceIds = [];
  for (const [cents, issueDate] of [
    [20_000, "2026-10-01"],
    [30_000, "2026-12-05"],
  ]) {
    invoiceIds.push(
      await createIssuedTestInvoice(services, { clientId, lines: [buildLine(cents)], issueDate }),
    );
  }
  await recordTestPayment(services, invoiceIds[0], 25_000, {
    paidDate: "2026-12-20",
    overpayment: "credit",
  });
  await paymentApi.applyCredit(services, invoiceIds[1]);
});

test("the PDF has the opening balance, each event and the open invoices, and is outside the quota", async () => {
  for (let count = 0; count < 4; count++)
    await printTestDocument(services, "invoice", invoiceIds[0]);
  await printTestDocument(services, "statement", { clientId });
  await printTestDocument(services, "invoice", invoiceIds[0]);
  const { text } = await printTestDocument(services, "statement", { clientId });
  expect(text).toContain(
    "Opening balance $200.00 Invoice INV-0002 Dec 5, 2026 $300.00 $500.00 " +
      "Payment · Cash · INV-0001 Dec 20, 2026 −$250.00 $250.00 " +
      "Credit used · $50.00 · INV-0002 Jan 7, 2027 $250.00 Closing balance $250.00",
  );
  expect(text).toContain(
    "INV-0002 · 19 days late Dec 19, 2026 $300.00 $250.00 1–30 days late $250.00",
  );
});

test("last year's statement ends with that year", async () => {
  await recordTestPayment(services, invoiceIds[1], 1000);
  expect(await statementApi.getStatement(services, { clientId, period: "lastYear" })).toMatchObject(
    {
      openingCents: 0,
      events: [{ kind: "invoice" }, { kind: "invoice" }, { kind: "payment" }],
      closingCents: 25_000,
    },
  );
});

test("the text sums the same events", async () => {
  const openSpy = jest.spyOn(services.linking, "openUrl");
  await statementApi.sendStatement(services, { clientId }, "phone");
  expect(decodeURIComponent(openSpy.mock.calls[0][0])).toContain(
    "Balance on Dec 1, 2026: $200.00\nInvoiced: $300.00\nPayments: −$250.00\nBalance on Jan 7: $250.00\n\n" +
      "Open invoices:\nINV-0002: $250.00, due Dec 19, 2026",
  );
});

test("the PDFs of both invoices tell of the one payment", async () => {
  const printText = async (id) => (await printTestDocument(services, "invoice", id)).text;
  expect(await printText(invoiceIds[0])).toContain(
    "Cash · Part of one $250.00 payment December 20, 2026 $200.00",
  );
  expect(await printText(invoiceIds[1])).toContain(
    "From one $250.00 payment on December 20, 2026 January 7, 2027 $50.00",
  );
});

test("a void precedes its replacement, and a tip names only its own invoice", async () => {
  const estimateId = await createSignedTestEstimate(services, { clientId, depositValue: 25 });
  await estimateBillingApi.recordDeposit(services, estimateId, buildPaymentInput(10_000));
  await signTestEstimate(services, await createTestRevision(services, estimateId));
  await paymentApi.recordClientPayment(
    services,
    clientId,
    buildPaymentInput(56_000, { overpayment: "tip" }),
  );

  const { events } = await statementApi.getStatement(services, { clientId, period: "all" });
  expect(events.filter(({ invoiceId }) => invoiceId).slice(2)).toMatchObject([
    { kind: "invoice", number: "INV-0003", balanceCents: 65_000 },
    { kind: "voidInvoice", number: "INV-0003" },
    { kind: "invoice", number: "INV-0004", balanceCents: 65_000 },
  ]);
  expect(events.slice(-2)).toMatchObject([
    { kind: "tip", number: "INV-0004", invoiceCount: 1 },
    { kind: "payment", number: "INV-0002, INV-0004", balanceCents: 0 },
  ]);
  await statementApi.sendStatement(services, { clientId }, "phone");
  expect(decodeURIComponent(services.linking.listOpenedUrls()[0])).toContain("Voided: −$400.00");
});
