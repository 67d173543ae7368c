import { printTestDocument } from "../../../../dev/testing/documentFixtures.js";
import {
  createSignedTestEstimate,
  createTestEstimate,
} from "../../../../dev/testing/estimateFixtures.js";
import {
  buildLine,
  createIssuedTestInvoice,
  createTestInvoice,
  recordTestPayment,
  recordTestRefund,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import estimateApi from "../../estimates/api/estimateApi.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import { buildQrSvg } from "../../invoices/lib/paymentQrCode.js";
import profileApi from "../../profile/api/profileApi.js";

let services;

beforeEach(async () => {
  services = await createTestServices({ profile: { paymentInstructions: "Zelle to 555-0142" } });
});

const printInvoice = (id) => printTestDocument(services, "invoice", id);
const printEstimate = (id) => printTestDocument(services, "estimate", id);

test("an issued invoice keeps its business and region, and takes the current payment link", async () => {
  await profileApi.updateProfile(services, { countryCode: "GB", currency: "GBP" });
  const id = await createIssuedTestInvoice(services, {
    lines: [buildLine(10_000), buildLine(5_000, { description: "Permit", taxable: false })],
    discountType: "amount",
    discountValue: 1_000,
    taxPct: 8.25,
  });
  const paymentLink = "https://pay.example/new";
  await profileApi.updateProfile(services, { name: "Renamed", countryCode: "CA", paymentLink });
  const printToFile = jest.spyOn(services.pdfPrinter, "printToFile");

  const { html, text } = await printInvoice(id);
  expect(text).toContain("Permit (no tax) 1 £50.00 £50.00");
  expect(text).toContain("Discount −£10.00 VAT (8.25%) £7.70 Total £147.70 Balance due £147.70");
  expect(text).toContain("How to pay Zelle to 555-0142 Scan the code or open pay.example/new");
  expect(text).not.toContain("Renamed");
  expect(html).toContain(buildQrSvg(paymentLink));
  expect(printToFile.mock.calls[0][0]).toMatchObject({ width: 595, height: 842 });
});

test("a paid invoice is a receipt with its payments and credit, and no payment notes", async () => {
  const id = await createIssuedTestInvoice(services);
  await recordTestPayment(services, id, 5_000, { note: "Slow payer" });
  await recordTestPayment(services, id, 17_000, { method: "zelle", overpayment: "credit" });

  const { fileName, text } = await printInvoice(id);
  expect(fileName).toBe("Receipt INV-0001 Maple Court Rentals.pdf");
  expect(text).toContain("Payments −$220.00 Balance due $0.00 Credit on your account $20.00");
  expect(text).toContain("Cash January 7, 2027 $50.00 Zelle January 7, 2027 $170.00");
  expect(text).not.toMatch(/How to pay|Slow payer/);
});

test("refunds and write-offs add up to the balance, and a full refund is no receipt", async () => {
  const id = await createIssuedTestInvoice(services);
  await recordTestPayment(services, id, 8_000);
  await recordTestRefund(services, id, 3_000);
  expect((await printInvoice(id)).text).toContain(
    "Total $200.00 Payments −$80.00 Refunds $30.00 Refunded, not owed −$30.00 Balance due $120.00",
  );

  await recordTestPayment(services, id, 12_000);
  await recordTestRefund(services, id, 17_000);
  expect((await printInvoice(id)).text).toContain("Invoice INV-0001 Refunded");
});

test("an invoice with a written-off balance prints the write-off, and is no receipt", async () => {
  const id = await createIssuedTestInvoice(services);
  await recordTestPayment(services, id, 5_000);
  await invoiceApi.writeOffBalance(services, id);

  const { text } = await printInvoice(id);
  expect(text).toContain("Invoice INV-0001 Written off");
  expect(text).toContain("Total $200.00 Payments −$50.00 Written off −$150.00 Balance due $0.00");
  expect(text).not.toMatch(/How to pay|Receipt/);
});

test("marks every page of a draft", async () => {
  const lines = Array.from({ length: 60 }, () => buildLine(100));
  const { fileName, text } = await printInvoice(await createTestInvoice(services, { lines }));
  const pageCount = Number(/Page 1 of (\d+)/.exec(text)[1]);
  expect(fileName).toBe("Draft invoice Maple Court Rentals.pdf");
  expect(pageCount).toBeGreaterThan(2);
  expect(text.match(/Draft Page \d/g)).toHaveLength(pageCount);
});

test("a void invoice is marked and asks for nothing", async () => {
  const id = await createIssuedTestInvoice(services);
  await invoiceApi.voidInvoice(services, id);
  const { text } = await printInvoice(id);
  expect(text).toContain("Invoice INV-0001 Void");
  expect(text).toContain("Total $200.00 Voided −$200.00 Balance due $0.00");
  expect(text).not.toContain("How to pay");
});

test("an unsigned estimate has its deposit and a line to sign, and no draft mark", async () => {
  const id = await createTestEstimate(services, { depositType: "pct", depositValue: 25 });
  const { text } = await printEstimate(id);
  expect(text).toContain("Total $400.00 Deposit (25%) $100.00 Remaining after deposit $300.00");
  expect(text).toContain("Sign and date here");
  expect(text).not.toContain("Draft");
});

test("a signed estimate keeps its parties, and has no signature once declined", async () => {
  const id = await createSignedTestEstimate(services);
  await profileApi.updateProfile(services, { name: "Renamed" });
  const signed = await printEstimate(id);
  expect(signed.text).toMatch(/^ BL Bright Line .* Accepted .* Dana Whitfield Signed January 7/);
  expect(signed.images).toHaveLength(1);

  await estimateApi.declineEstimate(services, id);
  const declined = await printEstimate(id);
  expect(declined.text).toContain("Declined");
  expect(declined.images).toEqual([]);
});
