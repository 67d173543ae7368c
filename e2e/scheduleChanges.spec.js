import { createAppClient, TEST_CLIENT } from "../dev/testing/clientFixtures.js";
import { createAppJob, toTestInstant } from "../dev/testing/jobFixtures.js";
import { buildBookingInput } from "../dev/testing/recurrenceFixtures.js";
import { expect, test } from "./support/test.js";

const listStartTimes = async (app) =>
  (
    await app.queryRows(
      "SELECT localStartTime FROM jobs WHERE status = 'scheduled' ORDER BY startAt",
    )
  ).map((job) => job.localStartTime.slice(5));

const readLastText = async (app) =>
  decodeURIComponent((await app.callService("linking.listOpenedUrls")).at(-1));

test("tap budget: a rained-out day of four jobs moved", async ({ app }) => {
  await app.launch();
  const times = ["08:00", "10:00", "12:00", "14:00"];
  for (const time of times) {
    const clientId = await createAppClient(app, { name: `Client ${time}` });
    await createAppJob(app, { clientId, startAt: toTestInstant(time, "2027-01-08") });
  }
  await app.openTab("Schedule");

  const tapCount = await app.countTaps(async () => {
    await app.tap("Friday, January 8");
    await app.tap(/^Move or skip day/);
    await app.tap("Mon, Jan 11");
    await app.tap("Move 4 jobs");
  });
  expect(tapCount).toBeLessThanOrEqual(5);
  expect(await listStartTimes(app)).toEqual(times.map((time) => `01-11T${time}`));
  await app.tap("Text Client 10:00");
  expect(await readLastText(app)).toContain("moved your Driveway wash to Mon, Jan 11 at 10:00 AM");
});

test("time off skips visits, lists their client, warns a move into it, and can be removed", async ({
  app,
}) => {
  await app.launch();
  const clientId = await createAppClient(app);
  await app.callApi("bookingApi.createBooking", buildBookingInput({ clientId }));
  await app.openTab("Schedule");
  await app.tap("List", "tab");
  await app.tap("Add time off");
  await app.pickDateTime("First day", "2027-02-01");
  await app.pickDateTime("Last day", "2027-02-12");
  await expect(app.getText("2 visits will be skipped")).toBeVisible();
  await app.tap("Save time off");
  await app.tap(`Text ${TEST_CLIENT.name}`);
  expect(await readLastText(app)).toContain("Tue, Feb 2 at 9:00 AM and Tue, Feb 9 at 9:00 AM");
  await app.tap("Done");

  await app
    .getButton(/Turnover clean/)
    .first()
    .click();
  await app.chooseMenuAction("Move");
  await app.pickDateTime("Date", "2027-02-03");
  await expect(app.getText("That's in your time off")).toBeVisible();
  await app.pickDateTime("Date", "2027-01-13");
  await app.pickDateTime("Start", "15:00");
  await app.tap("Move");
  await app.tap("Back");

  await app.tap(/Time off 2 visits skipped$/);
  await app.tap("Remove time off");
  await app.tap("Remove");
  expect(await listStartTimes(app)).toEqual([
    "01-13T15:00",
    "01-19T09:00",
    "01-26T09:00",
    "02-02T09:00",
  ]);
});

test("an edited text, the clock and the week follow the phone's region", async ({ app }) => {
  await app.launch();
  await createAppJob(app);
  await app.callService("locale.setDateConventions", {
    is24Hour: true,
    isDayFirst: true,
    firstWeekday: 0,
  });
  await app.reload();

  await app.tap(`Text ${TEST_CLIENT.name}`);
  await app.tap("Edit these texts");
  await app.fill("On my way", "See you {when}, {client}");
  await app.tap("Save");
  await app.tap(`Text ${TEST_CLIENT.name}`);
  await app.tap(/^On my way/);
  expect(await readLastText(app)).toContain(
    `body=See you Thu, 7 Jan at 13:30, ${TEST_CLIENT.name}`,
  );

  await app.openTab("Schedule");
  await expect(app.getText("3 – 9 Jan 2027")).toBeVisible();
  await expect(app.getButton(/7 Jan, 13:30 – 15:00/)).toBeVisible();
});
