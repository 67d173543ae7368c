import { createAppClient } from "../dev/testing/clientFixtures.js";
import { createAppJob, toTestInstant } from "../dev/testing/jobFixtures.js";
import { TEST_TRIP } from "../dev/testing/tripFixtures.js";
import { expect, test } from "./support/test.js";

/** `addressesByDate` lists the addresses of each day's completed jobs, in order. */
const launchWithJobs = async (app, addressesByDate) => {
  await app.launch({ profile: { address: "Shop" } });
  for (const [date, addresses] of Object.entries(addressesByDate)) {
    for (const [index, address] of addresses.entries()) {
      const clientId = await createAppClient(app, { name: `${address} owner ${date.slice(8)}` });
      const startAt = toTestInstant(`${10 + 2 * index}:00`, date);
      await app.callApi(
        "jobApi.completeJob",
        await createAppJob(app, { clientId, address, startAt }),
      );
    }
  }
  await app.openTab("Money");
};

const listRebuiltTrips = async (app) =>
  (await app.queryRows("SELECT * FROM trips WHERE jobId IS NOT NULL ORDER BY date, createdAt")).map(
    ({ date, origin, destination, miles }) => `${date} ${origin}>${destination} ${miles}`,
  );

test("tap budget: five forgotten drives between known places, from Money", async ({ app }) => {
  await launchWithJobs(app, { "2026-12-30": ["Oak", "Elm"], "2027-01-04": ["Elm"] });
  for (const [origin, destination, miles] of [
    ["Shop", "Oak", 4],
    ["Elm", "Oak", 2.5],
    ["Shop", "Elm", 6],
  ]) {
    await app.callApi("tripApi.createTrip", {
      ...TEST_TRIP,
      date: "2026-11-02",
      origin,
      destination,
      miles,
    });
  }

  const tapCount = await app.countTaps(async () => {
    await app.tap("Trips", "tab");
    await app.tap(/^3 jobs have no trip/);
    await app.tap("No, log them");
    await app.tap("Log 5 trips");
    await expect(app.getText("5 trips logged")).toBeVisible();
  });

  expect(tapCount).toBeLessThanOrEqual(4);
  await expect(app.getButton(/no trip/)).toBeHidden();
  expect(await listRebuiltTrips(app)).toEqual([
    "2026-12-30 Shop>Oak 4",
    "2026-12-30 Oak>Elm 2.5",
    "2026-12-30 Elm>Shop 6",
    "2027-01-04 Shop>Elm 6",
    "2027-01-04 Elm>Shop 6",
  ]);
});

test("a typed distance fills its route, and a dismissed job can be brought back", async ({
  app,
}) => {
  await launchWithJobs(app, { "2027-01-04": ["Oak", "Elm"], "2027-01-05": ["Oak"] });
  await app.navigate("TaxExport");
  await app.tap(/^3 jobs have no trip/);
  await app.tap("No, log them");
  const distanceFields = app.getField("Miles from Shop to Oak");
  await distanceFields.first().fill("4.25");
  await app.tap("Log 3 trips");
  await expect(app.getText("Use at most 1 decimal place.")).toHaveCount(3);
  await distanceFields.last().fill("4.2");

  await app.tap("I didn't drive to Elm owner 04");
  await expect(app.getButton("Log 4 trips")).toBeVisible();
  await app.chooseMenuAction("Drives you left out");
  await app.tap(/^Elm owner 04/);
  await app.tap(/^Drive back From Oak/, "checkbox");
  await app.tap("Log 2 trips");

  await expect(app.getButton(/^1 job has no trip/)).toBeVisible();
  expect(await listRebuiltTrips(app)).toEqual([
    "2027-01-04 Shop>Oak 4.2",
    "2027-01-05 Shop>Oak 4.2",
  ]);
});
