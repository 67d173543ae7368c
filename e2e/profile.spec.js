import { createIssuedAppInvoice } from "../dev/testing/invoiceFixtures.js";
import { createLogoBytes } from "../dev/testing/profileFixtures.js";
import { expect, test } from "./support/test.js";

test("acceptance 1: onboarding leads to an empty Today and empty lists", async ({ app }) => {
  await app.launch({ profile: null });
  await app.tap("Get started");
  await expect(app.getText("Enter your business name.")).toBeVisible();
  await app.fill("Business name", "Bright Line");
  await app.selectOption("State", "Oregon");
  await app.tap("Get started");

  await expect(app.getText("No jobs today")).toBeVisible();
  await app.openTab("Money");
  for (const segment of ["Invoices", "Estimates", "Expenses", "Trips"]) {
    await app.tap(segment, "tab");
    await expect(app.getText(`No ${segment.toLowerCase()} yet`)).toBeVisible();
  }
  await app.openTab("More");
  await app.tap("Clients");
  await expect(app.getText("No clients yet")).toBeVisible();
});

test.describe("on a British phone", () => {
  test.use({ locale: "en-GB" });

  test("onboarding starts in the phone's region and keeps the logo", async ({ app }) => {
    await app.launch({ profile: null });
    const chooseLogo = (buffer) =>
      app.chooseFiles({ name: "logo.png", mimeType: "image/png", buffer }, () =>
        app.tap("Add logo"),
      );
    await chooseLogo(Buffer.from("not an image"));
    await expect(app.getText(/isn't an image/)).toBeVisible();
    await chooseLogo(await createLogoBytes());
    await expect(app.getButton("Remove logo")).toBeVisible();
    await app.fill("Business name", "Bright Line");
    await app.tap("Get started");

    await app.openTab("More");
    await expect(app.getByRole("img", "Your logo")).toBeVisible();
    expect(await app.callApi("profileApi.getProfile")).toMatchObject({
      countryCode: "GB",
      currency: "GBP",
    });
  });
});

test("an issued invoice fixes the currency and reserves its number", async ({ app }) => {
  await app.launch({ profile: { nextInvoiceNo: 7 } });
  await createIssuedAppInvoice(app);
  await app.openTab("More");

  await app.tap(/Business profile/);
  await expect(app.getButton(/^Currency:/)).toBeDisabled();
  await app.selectOption("Country", "Canada");
  await app.tap("Teal", "radio");
  await app.tap("Save");

  await app.tap("Invoice settings");
  await app.fill("GST/HST", "13");
  await app.fill("Payment link", "paypal.me/brightline");
  await app.fill("Next number", "5");
  await app.tap("Save");
  await expect(app.getText("INV-0007 is already used. Pick 8 or higher.")).toBeVisible();
  await app.fill("Prefix", "2027-");
  await expect(app.getText("2027-0005")).toBeVisible();
  await app.tap("Save");

  await expect(app.getText("Invoice settings saved")).toBeVisible();
  expect(await app.callApi("profileApi.getProfile")).toMatchObject({
    currency: "USD",
    brandColor: "#0F766E",
    defaultTaxPct: 13,
    nextInvoiceNo: 5,
    paymentLink: "https://paypal.me/brightline",
  });
});
