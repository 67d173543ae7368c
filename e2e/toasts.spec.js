import { createAppClient } from "../dev/testing/clientFixtures.js";
import { expect, test } from "./support/test.js";

const ERROR_TEXT = "Not saved yet. Check the fields marked in red.";

const expectAbove = (upperLocator, lowerLocator) =>
  expect
    .poll(async () => {
      const { y, height } = await upperLocator.boundingBox();
      return (await lowerLocator.boundingBox()).y - (y + height);
    })
    .toBeGreaterThanOrEqual(0);

test("a toast shows once, in the frontmost layer, and covers no control", async ({ app, page }) => {
  await app.launch();
  await createAppClient(app);
  const toast = app.getText(ERROR_TEXT);

  await app.tap("Got paid");
  await app.tap(/^Save/);
  await expect(page.getByRole("dialog").getByText(ERROR_TEXT)).toBeInViewport();
  await expectAbove(app.getField("Amount"), toast);
  await expectAbove(toast, app.getButton(/^Save/));
  await app.tap("Cancel");

  await app.tap("Clients");
  await app.tap("Add client");
  await app.tap("Save client");
  await expectAbove(toast, app.getButton("Save client"));

  await app.pressBackButton();
  await expectAbove(app.getButton("Add client"), toast);
  await expect(toast).toBeHidden();
});
