import { createLogoBytes } from "../dev/testing/profileFixtures.js";
import { expect, test } from "./support/test.js";

test("on an iPhone a logo can come from Photos, and saving waits for it", async ({ app, page }) => {
  await app.launch({ profile: null });
  await app.callService("deviceState.updateState", { platform: "ios" });
  await app.reload();
  await app.fill("Business name", "Bright Line");
  await app.tap("Add logo");
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    app.tap("Choose from Photos"),
  ]);
  await app.tap("Get started");
  await chooser.setFiles({
    name: "logo.png",
    mimeType: "image/png",
    buffer: await createLogoBytes(),
  });

  await app.openTab("More");
  await expect(app.getByRole("img", "Your logo")).toBeVisible();
});
