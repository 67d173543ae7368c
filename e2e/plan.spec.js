import { createAppJob } from "../dev/testing/jobFixtures.js";
import readPdf from "./support/readPdf.js";
import { expect, test } from "./support/test.js";

const countJobs = async (app) => (await app.queryRows("SELECT id FROM jobs")).length;

test("acceptance 7: the 11th job of a month opens the upgrade sheet and is not saved", async ({
  app,
}) => {
  await app.launch();
  const clientId = await app.callApi("clientApi.createClient", { name: "Elm Street Cafe" });
  for (let index = 0; index < 10; index++) await createAppJob(app, { clientId });

  await app.tap("Add job");
  await expect(app.getText("No free jobs left until the 1st")).toBeVisible();
  await app.openPicker("Client");
  await app.getText("Elm Street Cafe").click();
  await app.fill("Title", "Patio wash");
  await app.tap("Save job");
  await expect(app.getText("You've used all 10 free jobs this month.")).toBeVisible();
  expect(await countJobs(app)).toBe(10);

  await app.tap("Start 14-day free trial");
  await expect(app.getField("Title")).toHaveValue("Patio wash");
  await app.tap("Save job");
  await expect(app.getByRole("heading", "Patio wash")).toBeVisible();
  expect(await countJobs(app)).toBe(11);
});

test("acceptance 8: the 6th PDF of a month is blocked until a Pro purchase", async ({ app }) => {
  await app.launch();
  await app.navigate("JobDetail", { jobId: await createAppJob(app) });
  for (let index = 0; index < 5; index++) {
    await app.tap("Report PDF");
    await app.captureSharedFile(() => app.tap("Share PDF"));
    await app.tap("Back");
  }

  await app.tap("Report PDF");
  await app.tap("Share PDF");
  await expect(app.getText("You've used all 5 free PDFs this month.")).toBeVisible();
  expect(await app.callService("shareSheet.listSharedFiles")).toHaveLength(5);

  await app.tap(/^Monthly/, "radio");
  const { bytes } = await app.captureSharedFile(() => app.tap(/^Get Pro for/));
  expect((await readPdf(bytes)).text).toContain("Driveway wash");
});

test("a slow or unreachable store changes nothing, and a restored purchase works offline", async ({
  app,
}) => {
  const openPlanScreen = async () => {
    await app.openTab("More");
    await app.tap(/^Plan/);
  };
  await app.launch();
  await openPlanScreen();
  await expect(app.getText("0 of 10")).toBeVisible();

  await app.callService("billing.setMode", "slow");
  await app.tap("Restore purchases");
  await app.tap("Cancel");
  await app.callService("billing.setMode", "unreachable");
  await app.tap("Start 14-day free trial");
  await expect(app.getText(/The store is unavailable.*Your plan hasn't changed/)).toBeVisible();

  await app.callService("billing.setMode", "available");
  await app.callService("billing.setPlan", "lifetime");
  await app.tap("Restore purchases");
  await expect(app.getText("Pro Lifetime")).toBeVisible();

  await app.callService("billing.setMode", "unreachable");
  await app.reload();
  await openPlanScreen();
  await expect(app.getText("Pro Lifetime")).toBeVisible();
});

test("a lapsed trial is explained, and is not offered again", async ({ app }) => {
  await app.launch();
  await app.openTab("More");
  await app.tap(/^Plan/);
  await app.tap("Start 14-day free trial");
  await expect(app.getText("Pro Yearly")).toBeVisible();

  await app.setTime("2027-01-22T09:00");
  await expect(app.getText(/^Your Pro plan has ended/)).toBeVisible();
  await expect(app.getButton("Get Pro for $79.99")).toBeVisible();
  await expect(app.getText(/free trial|Free for/)).toHaveCount(0);
});

test("the upgrade sheet has the store's prices or none, and closes on a late purchase", async ({
  app,
}) => {
  await app.launch();
  await app.callService("billing.setMode", "unreachable");
  await app.navigate("Templates");
  await app.tap("See Pro");
  await expect(app.getText("The store is unavailable")).toBeVisible();
  await expect(app.getText(/\d\.99|free trial/)).toHaveCount(0);

  await app.callService("billing.setMode", "slow");
  await app.callService("billing.setStorefront", "GB");
  await app.tap("Try again");
  await app.tap("Manage subscription");
  expect(await app.callService("linking.listOpenedUrls")).toEqual([
    "https://play.google.com/store/account/subscriptions",
  ]);

  await app.tap(/^Monthly/, "radio");
  await app.page.clock.install();
  await app.tap("Get Pro for £8.99");
  await app.tap("Cancel");
  await app.page.clock.fastForward(30_000);
  await expect(app.getText("You're on Pro")).toBeVisible();
  await expect(app.getText("Upgrade to Pro")).toHaveCount(0);
});
