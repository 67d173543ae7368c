import { OPTION_LINES } from "../../../../dev/sampleData/estimateOptions.js";
import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { printTestDocument } from "../../../../dev/testing/documentFixtures.js";
import {
  createSignedTestEstimate,
  createTestEstimate,
  createTestRevision,
  signTestEstimate,
} from "../../../../dev/testing/estimateFixtures.js";
import {
  buildLine,
  createIssuedTestInvoice,
  recordTestPayment,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import clientApi from "../../clients/api/clientApi.js";
import invoiceApi from "../../invoices/api/invoiceApi.js";
import estimateBillingApi from "../../jobBilling/api/estimateBillingApi.js";
import profileApi from "../../profile/api/profileApi.js";

const PROFILE = {
  paymentInstructions: "Zelle 555-0100",
  licenseNumber: "104422",
  taxNumber: "12-3456789",
  defaultTerms: "Move cars first.",
};

let services;
beforeEach(async () => {
  services = await createTestServices({ profile: PROFILE, isPro: true });
});

const printText = async (type, id) => (await printTestDocument(services, type, id)).text;

test("an unsigned estimate prices each option, and a signed one shows what was chosen", async () => {
  const id = await createTestEstimate(services, {
    lines: OPTION_LINES,
    taxPct: 10,
    validUntilDate: "2027-02-01",
  });
  const unsignedText = await printText("estimate", id);
  expect(unsignedText).toMatch(
    /Choose one .*Wash and seal 2,400 sq ft \$0\.175 \$420\.00 .*Add if you like/,
  );
  expect(unsignedText).toContain(
    "With Full restore Subtotal $640.00 · Sales tax (10%) $64.00 $704.00 Add Gutters +$99.00",
  );
  expect(unsignedText).toContain("Valid until February 1, 2027");

  await signTestEstimate(services, id, [1, 3]);
  const signedText = await printText("estimate", id);
  expect(signedText).toMatch(/Wash and seal .*Gutters .*Total \$561\.00/);
  expect(signedText).not.toMatch(/Full restore|Outside windows|Choose one/);
});

test("a revision prints the earlier total, the difference and the new total", async () => {
  const id = await createTestRevision(services, await createSignedTestEstimate(services), {
    lines: [buildLine(35_000)],
  });
  expect(await printText("estimate", id)).toMatch(
    /Replaces EST-0001 .*Earlier total \$400\.00 Difference −\$50\.00 New total \$350\.00/,
  );
});

test("a revision counts the add-ons chosen before, and the deposit that is already paid", async () => {
  const id = await createTestEstimate(services, { lines: OPTION_LINES, depositValue: 30 });
  await signTestEstimate(services, id, [1, 3]);
  await recordTestPayment(services, await estimateBillingApi.convertEstimate(services, id), 15_000);
  expect(await printText("estimate", await createTestRevision(services, id))).toMatch(
    /With Wash and seal and Gutters .*?Already paid \$150\.00 · Deposit, due now \$3\.00 .*?New total \$510\.00 .*Leave out Gutters −\$90\.00/,
  );
  const revisionId = await createTestRevision(services, id, { lines: [buildLine(60_000)] });
  expect(await printText("estimate", revisionId)).toContain(
    "Already paid $150.00 Deposit, due now $30.00 Remaining after deposit $420.00",
  );
});

test("an overdue invoice asks for its whole balance, not for the deposit", async () => {
  const id = await createSignedTestEstimate(services, { depositValue: 30 });
  const invoiceId = await estimateBillingApi.convertEstimate(services, id);
  await invoiceApi.issueInvoice(services, invoiceId);
  await invoiceApi.updateInvoice(services, invoiceId, { dueDate: "2027-01-06" });
  expect(await printText("invoice", invoiceId)).toContain("Total $400.00 Balance due $400.00");
});

test("an estimate and its invoice ask for the deposit until it is paid, and say how to pay", async () => {
  const id = await createSignedTestEstimate(services, { depositValue: 30 });
  expect(await printText("estimate", id)).toContain("How to pay the deposit Zelle 555-0100");
  const invoiceId = await estimateBillingApi.convertEstimate(services, id);
  await invoiceApi.issueInvoice(services, invoiceId);
  expect(await printText("invoice", invoiceId)).toMatch(
    /Deposit due now \$120\.00 Rest due January 21, 2027 \$280\.00 How to pay Zelle/,
  );
  await recordTestPayment(services, invoiceId, 12_000);
  expect(await printText("invoice", invoiceId)).not.toContain("Deposit due");
});

test("the terms and numbers stay as they were signed, and the invoice keeps the signed terms", async () => {
  const id = await createSignedTestEstimate(services);
  await profileApi.updateProfile(services, { defaultTerms: "No refunds.", licenseNumber: "999" });
  expect(await printText("estimate", id)).toMatch(
    /License 104422 · Tax ID 12-3456789 .*Terms Move cars first\./,
  );
  expect(
    await printText("invoice", await estimateBillingApi.convertEstimate(services, id)),
  ).toMatch(/License 999 .*Terms Move cars first\./);
});

test("an edit updates an unpaid invoice's details only with isUpdatingParties", async () => {
  const clientId = await createTestClient(services, { name: "Dana Witfield" });
  const invoiceId = await createIssuedTestInvoice(services, { clientId });
  await clientApi.updateClient(services, clientId, { name: "Dana Whitfield" });
  await invoiceApi.updateInvoice(services, invoiceId, {});
  expect(await printText("invoice", invoiceId)).toContain("Dana Witfield");
  await invoiceApi.updateInvoice(services, invoiceId, { isUpdatingParties: true });
  expect(await printText("invoice", invoiceId)).toContain("Dana Whitfield");
});

test("an Australian invoice with included tax is a tax invoice", async () => {
  await profileApi.updateProfile(services, { countryCode: "AU" });
  const id = await createIssuedTestInvoice(services, {
    lines: [buildLine(6000)],
    taxPct: 10,
    isTaxIncluded: true,
  });
  expect(await printText("invoice", id)).toMatch(
    /ABN 12-3456789 Tax invoice .*GST \(10%\) included \$5\.45 Total \$60\.00/,
  );
});
