import fc from "fast-check";
import sharp from "sharp";
import {
  createSignedTestEstimate,
  createTestEstimate,
} from "../../../../dev/testing/estimateFixtures.js";
import { writePickedFile } from "../../../../dev/testing/imageFixtures.js";
import {
  createIssuedTestInvoice,
  createTestInvoice,
} from "../../../../dev/testing/invoiceFixtures.js";
import { createLogoBytes } from "../../../../dev/testing/profileFixtures.js";
import { TEST_PROFILE } from "../../../../dev/testing/testData.js";
import { createTestServices, listMediaFiles } from "../../../../dev/testing/testServices.js";
import profileApi from "./profileApi.js";

const applyChanges = async (services, changes) => {
  await profileApi.updateProfile(services, changes);
  return profileApi.getProfile(services);
};

test("creates one profile with the defaults, and no state outside the US", async () => {
  const services = await createTestServices({ profile: { countryCode: "GB", currency: "GBP" } });
  await profileApi.createProfile(services, TEST_PROFILE);
  expect(await profileApi.getProfile(services)).toMatchObject({
    currency: "GBP",
    stateCode: null,
    defaultTaxPct: 0,
    defaultDueDays: 14,
  });
});

test("an update keeps the fields that it omits", async () => {
  const services = await createTestServices({
    profile: { phone: "555-0100", defaultTaxPct: 8.25 },
  });
  const profile = await profileApi.getProfile(services);
  expect(await applyChanges(services, { brandColor: "0af" })).toEqual({
    ...profile,
    brandColor: "#00AAFF",
  });
});

test.each([
  ["name", "  "],
  ["currency", "JPY"],
  ["brandColor", "red;}"],
  ["defaultTaxPct", "101"],
  ["defaultDueDays", "1.5"],
  ["nextInvoiceNo", 0],
  ["paymentLink", "javascript:alert(1)"],
  ["paymentLink", "https://paypal.com@pay.example"],
  ["paymentLink", "ana@example.com"],
  ["paymentLink", 'pay.example/"onclick="x'],
])("rejects %s = %j", async (field, value) => {
  await expect(applyChanges(await createTestServices(), { [field]: value })).rejects.toMatchObject({
    code: "INVALID_INPUT",
    field,
  });
});

test.each([
  [" Venmo.com/u/Ana ", "https://venmo.com/u/Ana"],
  ["HTTP://pay.example/a?b=1&c=2", "https://pay.example/a?b=1&c=2"],
  ["$BrightLine", "https://cash.app/$BrightLine"],
  ["", null],
])("stores the payment link %j as %j", async (typedText, paymentLink) => {
  expect(await applyChanges(await createTestServices(), { paymentLink: typedText })).toMatchObject({
    paymentLink,
  });
});

test("stores the logo as a small transparent PNG, and deletes it when removed", async () => {
  const services = await createTestServices();
  await applyChanges(services, {
    logoUri: await writePickedFile(services, await createLogoBytes()),
  });
  const { logoFile } = await applyChanges(services, { name: "Renamed" });

  const image = sharp(await services.fileStore.readBytes(services.mediaStore.getUri(logoFile)));
  expect(await image.metadata()).toMatchObject({ format: "png", width: 512 });
  expect(await image.stats()).toMatchObject({ isOpaque: false });

  await applyChanges(services, { logoUri: null });
  expect(await listMediaFiles(services)).toEqual([]);
});

test.each([
  ["an issued invoice", createTestInvoice, createIssuedTestInvoice],
  ["a signed estimate", createTestEstimate, createSignedTestEstimate],
])(
  "the currency is fixed by %s, not by a draft",
  async (label, createDraft, createFinalDocument) => {
    const services = await createTestServices();
    await createDraft(services);
    await applyChanges(services, { currency: "CAD" });
    await createFinalDocument(services);
    await expect(applyChanges(services, { currency: "USD" })).rejects.toMatchObject({
      code: "CURRENCY_FIXED",
    });
    expect(await applyChanges(services, { currency: "CAD", countryCode: "CA" })).toMatchObject({
      countryCode: "CA",
    });
  },
);

test("the next number must be above the highest used with the same prefix", async () => {
  const services = await createTestServices({ profile: { nextInvoiceNo: 7 } });
  await createIssuedTestInvoice(services);
  const numberingArbitrary = fc.record({
    invoicePrefix: fc.constantFrom("INV-", "2027-", ""),
    nextInvoiceNo: fc.integer({ min: 1, max: 12 }),
    numberPadding: fc.nat(10),
  });
  await fc.assert(
    fc.asyncProperty(numberingArbitrary, async (numbering) => {
      const isUsed = numbering.invoicePrefix === "INV-" && numbering.nextInvoiceNo <= 7;
      expect(await applyChanges(services, numbering).catch((error) => error)).toMatchObject(
        isUsed ? { userMessage: "INV-0007 is already used. Pick 8 or higher." } : numbering,
      );
    }),
  );
});

test("rejects another prefix that produces a used number", async () => {
  const services = await createTestServices();
  await createIssuedTestInvoice(services);
  await expect(
    applyChanges(services, { invoicePrefix: "INV-00", nextInvoiceNo: 1, numberPadding: 2 }),
  ).rejects.toThrow("number (INV-0001) is not unique");
});
