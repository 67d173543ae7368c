import { createAppClient } from "../dev/testing/clientFixtures.js";
import { toTestInstant } from "../dev/testing/jobFixtures.js";
import { expect, test } from "./support/test.js";

const listJobs = (app) => app.queryRows("SELECT * FROM jobs ORDER BY startAt");

const openNewProperty = async (app) => {
  const clientId = await createAppClient(app);
  const propertyId = await app.callApi("propertyApi.createProperty", { clientId, name: "Unit 1" });
  await app.navigate("PropertyDetail", { propertyId });
  return { clientId, propertyId };
};

test("picking a property fills in the job, which shows only that property's code", async ({
  app,
}) => {
  await app.launch();
  const clientId = await createAppClient(app);
  await app.navigate("ClientDetail", { clientId });
  await app.chooseMenuAction("Add another address or a vehicle");
  await app.fill("Name", "Unit 1");
  await app.fill("Address", "1 Lake Rd");
  await app.fill("Access notes", "Door 1111");
  await app.fill("Title", "Turnover");
  await app.fill("Price", "95");
  await app.pickDateTime("Start", "11:30");
  await app.tap("Save property");
  await app.tap("Back");

  await app.tap("Add job");
  await app.openPicker("Property");
  await app.tap("Add property");
  await app.fill("Name", "Unit 2");
  await app.fill("Access notes", "Door 2222");
  await app.tap("Save");
  await expect(app.getButton("Property: Unit 2")).toBeVisible();
  await app.selectOption("Property", /Unit 1/);
  await expect(app.getField("Address")).toHaveValue("1 Lake Rd");
  await app.tap("Save job");

  await expect(app.getText(/Door 1111/)).toBeVisible();
  await expect(app.getText(/Door 2222/)).toBeHidden();
  expect(await listJobs(app)).toMatchObject([
    { title: "Turnover", priceCents: 9_500, address: null, startAt: toTestInstant("11:30") },
  ]);

  await app.callApi("propertyApi.createProperty", {
    clientId,
    name: "Unit 3",
    defaultPriceCents: 14_000,
  });
  await app.chooseMenuAction("Edit job");
  await app.selectOption("Property", /Unit 3/);
  await expect(app.getField("Price")).toHaveValue("140.00");
  await expect(app.getField("Title")).toHaveValue("Turnover");
});

test("tap budget: ten turnovers at one property on scattered dates", async ({ app }) => {
  await app.launch();
  const { propertyId } = await openNewProperty(app);
  const tapDays = async (month, days) => {
    for (const day of days) await app.tap(new RegExp(`${month} ${day}$`), "checkbox");
  };

  const tapCount = await app.countTaps(async () => {
    await app.tap("Add visits");
    await tapDays("January", [9, 12, 17, 18, 24, 30]);
    await app.tap("Next month");
    await tapDays("February", [2, 7, 13, 21]);
    await app.tap("Save visits");
  });
  await expect(app.getText("Jobs · 10")).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(14);
  expect(await listJobs(app)).toMatchObject(Array(10).fill({ propertyId }));

  await app.tap("Add visits");
  await tapDays("January", [10, 11]);
  await app.tap("Save visits");
  await expect(app.getText(/^None of these 2 visits would fit/)).toBeVisible();
});

test("a followed calendar books, moves and asks about turnovers", async ({ app }) => {
  await app.launch();
  const calendarId = await app.callService("calendar.subscribeAsUser", "Airbnb");
  const addStay = (title, startDate, endDate) =>
    app.callService("calendar.addStayAsHost", calendarId, { title, startDate, endDate });
  await addStay("Reserved", "2027-01-05", "2027-01-09");
  const eventId = await addStay("Reserved", "2027-01-09", "2027-01-12");
  await addStay("Wartung", "2027-01-20", "2027-01-22");
  const listDays = async () => (await listJobs(app)).map((job) => job.localStartTime.slice(5, 10));

  await openNewProperty(app);
  await app.tap(/Follow a host's calendar/);
  await app.tap("Show my calendars");
  await app.tap(/^Airbnb/);
  await app.tap(/Wartung/, "checkbox");
  await app.tap("Follow calendar");
  await expect(app.getText("2 upcoming checkouts")).toBeVisible();
  await app.tap(/Turnover · Unit 1.*Jan 9/);
  await expect(app.getText("Same-day turnover")).toBeVisible();

  await app.callService("calendar.updateStayAsHost", eventId, { endDate: "2027-01-13" });
  await app.callService("backgroundTasks.runRegisteredTasks");
  expect(await listDays()).toEqual(["01-09", "01-13"]);
  await addStay("Reserved", "2027-01-14", "2027-01-16");
  await app.callService("appState.setState", "active");
  await expect.poll(listDays).toEqual(["01-09", "01-13", "01-16"]);

  await app.callService("calendar.deleteEventAsUser", eventId);
  await app.reload();
  await app.tap(/1 stay gone/);
  await app.tap("Cancel turnover");
  await expect(app.getButton(/1 stay gone/)).toBeHidden();
  expect((await listJobs(app)).map(({ status }) => status)).toEqual([
    "scheduled",
    "cancelled",
    "scheduled",
  ]);

  await app.callService("permissions.setStatus", "calendar", "denied");
  await app.callService("appState.setState", "active");
  await app.tap(/1 host calendar can't be read/);
  await expect(app.getText(/^Calendar access is off/)).toBeVisible();
});
