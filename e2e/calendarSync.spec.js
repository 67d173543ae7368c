import { createAppJob } from "../dev/testing/jobFixtures.js";
import { expect, test } from "./support/test.js";

const listEvents = async (app) => (await app.callService("calendar.getState")).events;

test("acceptance 12: denied calendar permission leaves sync off and explains why", async ({
  app,
}) => {
  await app.launch();
  await app.callService("permissions.setStatus", "calendar", "denied");
  await app.openTab("More");
  await app.tap("Calendar sync", "switch");
  await expect(app.getByRole("dialog", "Calendar access is off")).toContainText(
    "Allow it in Settings",
  );
  await app.tap("Not now");
  await expect(app.getByRole("switch", "Calendar sync")).not.toBeChecked();
});

test("sync adds jobs, repairs a deleted event, pauses without permission and cleans up", async ({
  app,
}) => {
  const setPermission = async (status) => {
    await app.callService("permissions.setStatus", "calendar", status);
    await app.callService("appState.setState", "active");
  };
  const syncSwitch = app.getByRole("switch", "Calendar sync");

  await app.launch();
  await createAppJob(app);
  await app.openTab("More");
  await syncSwitch.click();
  await expect.poll(() => listEvents(app)).toHaveLength(1);
  await createAppJob(app, { title: "Patio wash" });
  await expect.poll(() => listEvents(app)).toHaveLength(2);

  await app.callService("calendar.deleteEventAsUser", (await listEvents(app))[0].id);
  await app.reload();
  await expect.poll(() => listEvents(app)).toHaveLength(2);

  await app.openTab("More");
  await setPermission("denied");
  await expect(syncSwitch).not.toBeChecked();
  await expect(syncSwitch).toContainText("calendar access was turned off");
  await setPermission("granted");
  await expect(syncSwitch).toBeChecked();
  await syncSwitch.click();
  await expect.poll(() => listEvents(app)).toEqual([]);
});
