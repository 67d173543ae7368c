import { createAppClient, TEST_CLIENT } from "../dev/testing/clientFixtures.js";
import { createAppJob, toTestInstant } from "../dev/testing/jobFixtures.js";
import { buildBookingInput } from "../dev/testing/recurrenceFixtures.js";
import { expect, test } from "./support/test.js";

const listJobStarts = async (app) =>
  (await app.queryRows("SELECT startAt FROM jobs ORDER BY startAt")).map(({ startAt }) => startAt);

const toInstants = (time, days) => days.map((day) => toTestInstant(time, `2027-${day}`));

test("the grid shows overlaps side by side, pages, and adds a job in a slot", async ({
  app,
  page,
}) => {
  await app.launch();
  await createAppJob(app, { title: "First", startAt: toTestInstant("09:00") });
  await createAppJob(app, { title: "Second", startAt: toTestInstant("10:00") });
  await app.openTab("Schedule");
  await expect(app.getText("8a")).toBeInViewport();
  await expect(app.getText("7a")).not.toBeInViewport();
  const firstBox = await app.getButton(/^First/).boundingBox();
  const secondBox = await app.getButton(/^Second/).boundingBox();
  expect(secondBox.x).toBeGreaterThanOrEqual(firstBox.x + firstBox.width);
  expect((await page.getByTestId("current-time-line").boundingBox()).y).toBeCloseTo(firstBox.y, -1);

  await page.mouse.move(340, 600);
  await page.mouse.down();
  await page.mouse.move(120, 600, { steps: 8 });
  await page.mouse.up();
  await expect(app.getText("Jan 11 – 17, 2027")).toBeVisible();
  await app.tap("Today");
  await app.tap("Previous week");
  await expect(app.getText("Dec 28, 2026 – Jan 3, 2027")).toBeVisible();
  await app.tap("Go to date");
  await page.locator("input[type=date]").fill("2027-03-30");
  await app.tap("Done");

  const column = app.getButton("New job on Apr 1");
  const { height } = await column.boundingBox();
  await column.click({ position: { x: 20, y: (height * 14.5) / 24 } });
  await expect(app.getButton("Date: Thu, Apr 1")).toBeVisible();
  await expect(app.getButton("Start: 2:00 PM")).toBeVisible();
  await app.tap("Back");
  await expect(app.getText("2p")).toBeInViewport();
  await app.tap("Friday, April 2");
  await app.tap("New job at 11:00 AM");
  await expect(app.getButton("Date: Fri, Apr 2")).toBeVisible();
  await expect(app.getButton("Start: 11:00 AM")).toBeVisible();
});

test("a weekly recurrence is created, skipped once, moved, extended on resume and ended", async ({
  app,
}) => {
  await app.launch();
  const clientId = await createAppClient(app);
  const chooseJobAction = async (actionName) => {
    await app.tap(/^Pool care/);
    await app.chooseMenuAction(actionName);
  };

  await app.openTab("Schedule");
  await app.navigate("JobForm", { clientId });
  await app.fill("Title", "Pool care");
  await app.tap("Monthly", "radio");
  await app.tap("The first Thursday", "radio");
  await app.fill("Months between visits", "3");
  await expect(app.getText("Next: Apr 1 · Jul 1 · Oct 7 · Jan 6, 2028")).toBeVisible();
  await app.tap("Weekly", "radio");
  await app.tap("Monday", "checkbox");
  await expect(app.getText("Every Mon and Thu")).toBeVisible();
  await app.tap("Monday", "checkbox");
  await expect(app.getText("Next: Jan 14 · Jan 21 · Jan 28 · Feb 4")).toBeVisible();
  await app.tap("Save job");
  await expect(app.getByRole("heading", "Pool care")).toBeVisible();
  await expect(app.getText("Every Thursday")).toBeVisible();
  await app.tap("Back");

  await app.tap("Next week");
  await chooseJobAction("Delete job");
  await app.tap("This visit");
  await app.tap("Previous week");
  await chooseJobAction("Edit job");
  await app.pickDateTime("Date", "2027-01-08");
  await app.tap("Save job");
  await app.tap("This and future visits");
  await expect(app.getByRole("heading", "Pool care")).toBeVisible();
  await expect(app.getText("Every Friday")).toBeVisible();
  await app.tap("Back");

  await app.setTime("2027-01-18T08:00");
  await expect
    .poll(() => listJobStarts(app))
    .toEqual(toInstants("10:00", ["01-08", "01-22", "01-29", "02-05", "02-12"]));
  await app.tap("Today");
  await chooseJobAction("Delete job");
  await app.tap("This and future visits");
  await expect.poll(() => listJobStarts(app)).toEqual(toInstants("10:00", ["01-08"]));
});

test("a recurrence with only blocked occurrences can be edited and ended, and an upgrade creates the rest", async ({
  app,
}) => {
  await app.launch();
  const clientId = await createAppClient(app);
  for (let index = 0; index < 9; index++) {
    await app.callApi("bookingApi.deleteBooking", { jobId: await createAppJob(app, { clientId }) });
  }
  await app.callApi(
    "bookingApi.createBooking",
    buildBookingInput({ clientId, date: "2026-12-31" }),
  );

  await app.tap(/Turnover clean.*Locked/);
  await app.tap("Edit");
  await app.pickDateTime("Start", "14:00");
  await app.tap("Save job");
  await app.tap("This and future visits");
  await app.openTab("Schedule");
  await app.tap("Next week");
  await app.tap("Next week");
  await app.tap(/Jan 21, 2:00 – 4:00 PM, Locked/);
  await app.tap("Skip this visit");
  await app.tap("Skip and charge a fee");
  await app.fill("Fee", "40");
  await app.tap("Charge fee");
  expect(await app.callApi("jobBillingApi.getUninvoicedSummary")).toEqual({
    jobCount: 1,
    totalCents: 4_000,
  });
  await app.tap("Next week");
  await app.tap(/Jan 28, 2:00 – 4:00 PM, Locked/);
  await app.tap("End the series here");
  await app.tap("End series");
  await expect(app.getText("No jobs. Tap a time to add one.")).toBeVisible();

  await app.setIsPro(true);
  await expect
    .poll(async () => (await listJobStarts(app)).slice(1))
    .toEqual(toInstants("14:00", ["01-07", "01-14", "01-21"]));
});

test("an occurrence's checklist and a client's new address carry on to the next occurrence", async ({
  app,
}) => {
  await app.launch({ isPro: true });
  const templateId = await app.callApi("templateApi.createTemplate", {
    name: "Tidy",
    items: [{ text: "Dust" }],
  });
  const clientId = await createAppClient(app);
  await app.callApi(
    "bookingApi.createBooking",
    buildBookingInput({ clientId, address: TEST_CLIENT.address, date: "2027-01-07", templateId }),
  );
  await app.tap("Start job");
  await app.tap("Dust", "checkbox");
  await app.tap("Show details");
  await expect(app.getText("Every Thursday")).toBeVisible();
  await expect(app.getButton("Use this list for future visits")).toBeHidden();
  await app.tap("Add item");
  await app.fill("What needs doing", "Feed the cat\nWater the ferns");
  await app.tap("Add");
  await app.tap("Use this list for future visits");
  await expect(app.getButton("Use this list for future visits")).toBeHidden();
  await app.tap("Check the rest");
  await expect(app.getText("Checklist · 3 of 3")).toBeVisible();
  await app.tap("Complete");
  await app.tap("Later");
  await app.tap("Show details");
  await expect(app.getText("Every Thursday · Next visit Jan 14")).toBeVisible();

  await app.tap(new RegExp(`^${TEST_CLIENT.name}`));
  await app.tap("Edit client");
  await app.fill("Address", "9 New Road");
  await app.tap("Save client");
  await app.tap(/Jan 14.*9 New Road/);
  await expect(app.getText("Checklist · 0 of 3")).toBeVisible();
  await app.chooseMenuAction("Skip this visit");
  await app.tap("Skip visit");
  await expect(app.getText("Every Thursday · Next visit Jan 21")).toBeVisible();
});
