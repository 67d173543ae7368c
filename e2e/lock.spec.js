import { createIssuedAppInvoice } from "../dev/testing/invoiceFixtures.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import { expect, test } from "./support/test.js";

const enableLock = async (app) => {
  await app.launch();
  await app.openTab("More");
  await app.tap("App lock", "switch");
  await expect(app.getByRole("switch", "App lock")).toBeChecked();
  await app.callService("authenticator.setMode", "fails");
};

const simulateBackground = async (app, seconds) => {
  await app.callService("appState.setState", "background");
  await app.callService("clock.setNow", (await app.callService("clock.getNow")) + seconds * 1000);
  await app.callService("appState.setState", "active");
};

const unlockApp = async (app) => {
  await app.callService("authenticator.setMode", "succeeds");
  await app.tap("Unlock");
};

test("the lock covers an open sheet after 60 s, and the typed text persists", async ({
  app,
  page,
}) => {
  await enableLock(app);
  await app.navigate("InvoiceDetail", { invoiceId: await createIssuedAppInvoice(app) });
  await app.tap("Record payment");
  await app.fill("Note", "Check 1042");

  await simulateBackground(app, 30);
  await expect(app.getField("Note")).toBeVisible();
  await app.callService("appState.setState", "inactive");
  await expect(page.getByRole("button")).toHaveCount(0);

  await simulateBackground(app, 61);
  await expect(page.getByRole("button")).toHaveText(["Unlock"]);
  await app.pressBackButton();
  await unlockApp(app);
  await expect(app.getField("Note")).toHaveValue("Check 1042");
});

test("a backup that finishes under the lock is shared only after the unlock", async ({
  app,
  page,
}) => {
  await enableLock(app);
  await app.tap(/^Backup and restore/);
  await page.evaluate(() => {
    const { appState, clock, fileStore } = window.doneslip.deviceServices;
    const { getFreeBytes } = fileStore;
    fileStore.getFreeBytes = () => {
      appState.setState("background");
      clock.setNow(clock.getNow() + 61_000);
      appState.setState("active");
      return getFreeBytes();
    };
  });
  await app.tap("Back up now");
  await expect(page.getByRole("button")).toHaveText(["Unlock"]);
  await expect(page.getByText("Backing up")).toHaveCount(0);

  expect(await app.callService("shareSheet.listSharedFiles")).toEqual([]);
  await app.captureSharedFile(() => unlockApp(app));
});

test("the viewfinder is unmounted under the lock, and returns after the unlock", async ({
  app,
  page,
}) => {
  await enableLock(app);
  await app.navigate("JobDetail", { jobId: await createAppJob(app) });
  await app.tap("Take Befores");
  // Unlike a role, this selector also finds a covered element.
  const viewfinder = page.locator("[aria-label^=Viewfinder]");
  await expect(viewfinder).toBeVisible();
  await simulateBackground(app, 61);
  await expect(app.getButton("Unlock")).toBeVisible();
  await expect(viewfinder).toHaveCount(0);
  await unlockApp(app);
  await expect(viewfinder).toBeVisible();
});

test("a launch from a notification renders nothing until it is unlocked", async ({ app, page }) => {
  await enableLock(app);
  await createIssuedAppInvoice(app);
  const listNotifications = () => app.callService("notifications.listScheduledNotifications");
  await expect.poll(listNotifications).not.toEqual([]);
  const [{ id }] = await listNotifications();
  await app.callService("notifications.tapNotification", id, { isColdStart: true });

  await page.reload();
  await expect(app.getButton("Unlock")).toBeVisible();
  await expect(page.locator("main")).not.toContainText(/Today|INV-0001/);
  await unlockApp(app);
  await expect(app.getByRole("heading", "INV-0001")).toBeVisible();
});

test("turning the lock off needs authentication, and it does not apply without a passcode", async ({
  app,
}) => {
  await enableLock(app);
  await app.tap("App lock", "switch");
  await expect(app.getText(/The app lock is still on/)).toBeVisible();

  await app.callService("authenticator.setMode", "no passcode");
  await app.reload();
  await app.openTab("More");
  await app.tap("App lock", "switch");
  await expect(app.getByRole("switch", "App lock")).not.toBeChecked();
  await app.tap("App lock", "switch");
  await expect(app.getText(/Set a passcode in your phone's settings first/)).toBeVisible();
});
