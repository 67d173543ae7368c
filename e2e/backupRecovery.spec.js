import { createIssuedAppInvoice } from "../dev/testing/invoiceFixtures.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import { addGeneratedPhoto } from "./support/photoFixtures.js";
import { expect, test } from "./support/test.js";

test("damaged records go back to the daily copy, and the photos taken since go back to their job", async ({
  app,
}) => {
  await app.launch();
  const jobId = await createAppJob(app);
  await app.callApi("dailyBackupApi.runDailyTasks");
  await createIssuedAppInvoice(app);
  await addGeneratedPhoto(app, { jobId, role: "before" }, { width: 800, height: 600 });

  await app.callApi("sampleDataApi.corruptDatabase");
  await app.tap("Not now");
  await app.tap(/^Your records are damaged/);
  await app.tap("Use the copy from Jan 7");
  await expect(
    app.getText(/1 client, 1 job\..*is lost.*next invoice will be INV-0002/s),
  ).toBeVisible();
  await app.tap("Restore");

  await app.tap(/^1 recovered photo/);
  await app.tap("Select all");
  await app.tap("Add to a job");
  await app.tap(/^Driveway wash/, "radio");
  await expect(app.getText("All sorted")).toBeVisible();
  expect(await app.queryRows("SELECT jobId FROM photos")).toEqual([{ jobId }]);
});

// Runs in the page.
const emptyDatabase = async () => {
  const { database, sqlite } = await window.doneslip.getServices();
  await database.close();
  await sqlite.deleteDatabase("doneslip.db");
};

test("an emptied database is recovered only by the phone's owner, and stays locked", async ({
  app,
  page,
}) => {
  await app.launch();
  await createAppJob(app);
  await app.callApi("dailyBackupApi.runDailyTasks");
  await app.callApi("lockApi.setLockEnabled", true);
  await expect
    .poll(() => app.callService("keyValueStore.getItem", "retainedState"))
    .toMatchObject({ isLockEnabled: true });
  await app.callService("authenticator.setMode", "fails");
  await page.evaluate(emptyDatabase);
  await page.reload();

  await expect(app.getText("Your records are missing")).toBeVisible();
  await app.tap("Use the copy from Jan 7");
  await app.waitUntilIdle();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await page.evaluate(() => window.doneslip.deviceServices.authenticator.setMode("succeeds"));
  await app.tap("Use the copy from Jan 7");
  await expect(app.getButton("Restore")).toBeVisible();
  await page.evaluate(() => window.doneslip.deviceServices.authenticator.setMode("fails"));
  await app.tap("Restore");
  await expect(page.getByRole("button")).toHaveText(["Unlock"]);
  expect(await app.queryRows("SELECT id FROM jobs")).toHaveLength(1);
});
