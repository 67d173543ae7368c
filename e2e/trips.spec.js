import { createAppJob, toTestInstant } from "../dev/testing/jobFixtures.js";
import { TEST_TRIP } from "../dev/testing/tripFixtures.js";
import { expect, test } from "./support/test.js";

const openTripList = async (app) => {
  await app.openTab("Money");
  await app.tap("Trips", "tab");
};

test("acceptance 9: a 12-mile trip at this year's rate of 0.70 has the value 8.40", async ({
  app,
}) => {
  await app.launch();
  await app.openTab("More");
  await app.tap("Mileage rates");
  await app.tap("See all years");
  await expect(app.getText("$0.585")).toBeVisible();
  await app.tap(/^2027.*No rate/);
  await app.fill("Rate per mile", "70");
  await app.tap("Save rate");
  await expect(app.getText("Enter dollars, not cents: 70 cents is 0.70.")).toBeVisible();
  await app.fill("Rate per mile", "7.25");
  await app.tap("Save rate");
  await app.getText("$7.25 a mile?").waitFor();
  await app.pressBackButton();
  await app.fill("Rate per mile", "0.70");
  await app.tap("Save rate");
  await app.tap("Back");

  await openTripList(app);
  await app.tap("Add trip by hand");
  await app.fill("Miles", "12");
  await app.fill("From", "Home");
  await app.fill("To", "Harbor Hardware");
  await app.tap("Pick up supplies", "radio");
  await app.tap("Save trip");
  await expect(app.getButton(/^Pick up supplies/)).toContainText("$8.40");
});

test("a trip gets its missing rate, a return trip and a repeat", async ({ app }) => {
  await app.launch();
  await app.callApi("tripApi.createTrip", { ...TEST_TRIP, date: "2027-01-04", miles: 21 });
  await openTripList(app);
  await expect(app.getButton(/^Driveway wash/)).toContainText("No rate");
  await app.tap("Enter rate");
  await app.fill("Rate per mile", "0.5");
  await app.tap("The rate changed mid-year", "switch");
  await app.pickDateTime("Changed on", "2027-01-06");
  await app.fill("New rate per mile", "1");
  await app.tap("Save rate");

  await app.tap(/^Driveway wash/);
  await app.fill("Miles", "12");
  await app.tap("Add return trip");
  await expect(app.getField("To")).toHaveValue("Home");
  await app.tap("Save trip");
  await app.tap(/Jan 4 · 418 Maple Ct to Home/);
  await app.tap("Repeat");
  await expect(app.getButton("Date: Today, Jan 7")).toBeVisible();
  await app.tap("Save trip");
  await expect(app.getText("36.0 mi · $24.00")).toBeVisible();

  await app.tap(/Jan 7 · 418 Maple Ct to Home/);
  await app.fill("Miles", "99");
  await app.tap("Delete trip");
  await app.tap("Delete");
  await expect(app.getText("24.0 mi · $12.00")).toBeVisible();

  await app.tap("Add trip by hand");
  await app.fill("From", "home");
  await app.fill("To", "418 Maple Ct.");
  await expect(app.getField("Miles")).toHaveValue("12");
  await app.fill("To", "Harbor Hardware");
  await expect(app.getField("Miles")).toHaveValue("");
});

test("a drive to a job persists across a killed app and is saved with its route", async ({
  app,
}) => {
  await app.launch();
  const jobId = await createAppJob(app);
  await app.navigate("TripTracker", { jobId });
  await app.driveMiles(3);
  await expect(app.getText("3.0 mi")).toBeVisible();
  await app.tap("Back");
  await app.openTab("Schedule");
  await expect(app.getButton("Recording trip 3.0 mi")).toBeVisible();
  await app.callService("location.driveMiles", 1);
  await expect(app.getButton("Recording trip 4.0 mi")).toBeVisible();

  await app.reload();
  await app.tap(/^Trip interrupted.*4\.0/);
  await expect(app.getButton("Finish trip")).toBeVisible();
  await app.tap("Resume trip");
  await app.driveMiles(2);
  await app.tap("Stop");
  await expect(app.getField("Miles")).toHaveValue("6");
  await expect(app.getField("To")).toHaveValue("418 Maple Ct");
  expect(await app.callService("location.getIsUpdating")).toBe(false);
  await app.fill("Miles", "6.2");
  await app.waitUntilIdle();
  await app.reload();
  await app.tap("Start trip");
  await expect(app.getText("Finish your last trip first")).toBeVisible();
  await app.tap("Save trip");
  await app.tap("Stop");
  await expect(app.getField("Miles")).toHaveValue("");
  await app.tap("Discard trip");
  await app.tap("Discard");

  await openTripList(app);
  await expect(app.getButton(/^(Recording trip|Trip not saved)/)).toBeHidden();
  await app.tap(/^Driveway wash for Maple Court Rentals.*6\.2/);
  await expect(app.getByRole("img", "Route of the trip").locator("polyline")).toBeVisible();
});

test("one tap describes the drive to the day's job, and another the drive back", async ({
  app,
}) => {
  await app.launch({ profile: { address: "12 Palm Ln" } });
  const jobId = await createAppJob(app);
  const recordTrip = async (...chipNames) => {
    await app.tap("Start trip");
    await app.driveMiles(1);
    await app.tap("Stop");
    for (const name of chipNames) await app.tap(name, "radio");
    await app.tap("Save trip");
    await expect(app.getButton("Start trip")).toBeVisible();
  };

  await recordTrip("Maple Court Rentals, 1:30 PM");
  await app.callApi("jobApi.completeJob", jobId);
  await recordTrip("Maple Court Rentals, 1:30 PM", "Drive back from a job");
  expect(
    await app.queryRows("SELECT origin, destination, jobId FROM trips ORDER BY createdAt"),
  ).toEqual([
    { origin: "12 Palm Ln", destination: "418 Maple Ct", jobId },
    { origin: "418 Maple Ct", destination: "12 Palm Ln", jobId },
  ]);
});

test("Directions offers to start the trip, and starting the job saves it", async ({ app }) => {
  await app.launch();
  const jobIds = [
    await createAppJob(app),
    await createAppJob(app, { address: "9 Oak St", startAt: toTestInstant("16:00") }),
  ];
  const driveToJob = async (miles) => {
    await app.tap(/^Directions/);
    await app.page.getByRole("dialog").getByRole("button", { name: "Start trip" }).click();
    await app.callService("location.driveMiles", miles);
    await app.tap("Start job");
    await app.tap("Finish trip");
  };

  await driveToJob(2);
  await app.tap("Back");
  await app.navigate("JobDetail", { jobId: jobIds[1] });
  await driveToJob(1);

  expect(await app.callService("linking.listOpenedUrls")).toHaveLength(2);
  expect(
    await app.queryRows("SELECT jobId, destination, miles FROM trips ORDER BY createdAt"),
  ).toEqual([
    { jobId: jobIds[0], destination: "418 Maple Ct", miles: 2 },
    { jobId: jobIds[1], destination: "9 Oak St", miles: 1 },
  ]);
});

test("a replaced rate and a future date each ask first, and a backdated trip starts anew", async ({
  app,
}) => {
  await app.launch({ profile: { address: "Apt 1204\nSan Antonio" } });
  await app.callApi("tripApi.createTrip", TEST_TRIP);
  await app.navigate("MileageRates");
  await app.tap("Add another year");
  await app.fill("Year", "2026");
  await app.fill("Rate per mile", "0.7");
  await app.tap("Save rate");
  await expect(app.getText(/already has \$0\.725 and \$0\.76 a mile/)).toBeVisible();
  await app.tap("Replace");

  await app.navigate("TripForm");
  await expect(app.getField("From")).toHaveValue("418 Maple Ct");
  await app.pickDateTime("Date", "2027-01-04");
  await expect(app.getField("From")).toHaveValue("Apt 1204, San Antonio");
  await app.pickDateTime("Date", "2027-12-30");
  await app.fill("Miles", "3");
  await app.tap("Pick up supplies", "radio");
  await app.tap("Save trip");
  await app.tap("Change date");
  expect(await app.queryRows("SELECT id FROM trips")).toHaveLength(1);
});

test("a weak or approximate signal is named instead of counted as zero miles", async ({ app }) => {
  await app.launch();
  await app.callService("location.setSignal", "approximate");
  await app.tap("Start trip");
  await expect(app.getText("Approximate location")).toBeVisible();

  await app.callService("location.setSignal", "weak");
  await app.callService("appState.setState", "active");
  await app.driveMiles(1);
  await expect(app.getText("Weak GPS signal")).toBeVisible();
  await expect(app.getText("0.0 mi")).toBeHidden();

  await app.tap("Stop");
  await expect(app.getText("GPS measured no distance. Enter the miles yourself.")).toBeVisible();
  await app.tap("Discard trip");
  await app.tap("Discard");
  await expect(app.getText("No jobs today")).toBeVisible();
  expect(await app.callApi("tripRecordingApi.getRecording")).toBeNull();
});

test("denied location leaves manual entry and a link to Settings", async ({ app }) => {
  await app.launch();
  await app.callService("permissions.setStatus", "location", "denied");
  await app.tap("Start trip");
  await expect(app.getText("Location is off for Doneslip")).toBeVisible();
  await app.tap("Open Settings");
  expect(await app.callService("linking.listOpenedUrls")).toEqual(["app-settings:"]);

  await app.tap("Add trip by hand");
  await app.fill("Miles", "4.5");
  await app.fill("Purpose", "Dump run");
  await app.tap("Save trip");
  await openTripList(app);
  await expect(app.getButton(/^Dump run/)).toContainText("4.5 mi");
});
