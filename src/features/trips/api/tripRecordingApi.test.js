import polyline from "@mapbox/polyline";
import { simulateDrive } from "../../../../dev/fakes/simulateDrive.js";
import createFakeLocation from "../../../../dev/fakes/createFakeLocation.js";
import { addNoise, NOISE_MODELS } from "../../../../dev/testing/gpsFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices, openTestStorage } from "../../../../dev/testing/testServices.js";
import { TEST_TRIP } from "../../../../dev/testing/tripFixtures.js";
import { MS_PER_DAY, MS_PER_HOUR } from "../../../helpers/dates.js";
import backupApi from "../../backup/api/backupApi.js";
import { RECORDING_NOTIFICATION } from "../constants.js";
import { computeRouteMiles } from "../lib/odometer.js";
import { getRecordingStatus } from "../lib/recordingStatus.js";
import defineLocationTask from "./defineLocationTask.js";
import recordFixes from "./recordFixes.js";
import { getRecordingSession } from "./recordingSession.js";
import tripApi from "./tripApi.js";
import tripRecordingApi from "./tripRecordingApi.js";

/** A new JavaScript context on the files and the device state of `services`. */
const launchApp = ({ database, mediaStore, ...services }) => {
  const deviceServices = { ...services, location: createFakeLocation(services) };
  defineLocationTask(deviceServices);
  return openTestStorage(deviceServices);
};

const startTrip = async () => {
  const services = await launchApp(await createTestServices());
  await tripRecordingApi.startRecording(services);
  return services;
};

const getMiles = async (services) => (await tripRecordingApi.getRecording(services)).miles;

const getStatus = async (services) =>
  getRecordingStatus(
    await tripRecordingApi.getRecording(services),
    await services.location.getAccess(),
    services.clock.getNow(),
  );

test("records in the background without notifying commit listeners, and saves once", async () => {
  const services = await startTrip();
  const handleCommit = jest.fn();
  services.database.subscribeToCommits(handleCommit);
  services.appState.setState("background");
  await services.location.driveMiles(5);
  expect(await getMiles(services)).toBeCloseTo(5, 1);
  expect(handleCommit).not.toHaveBeenCalled();

  await tripRecordingApi.stopRecording(services);
  expect(services.location.getIsUpdating()).toBe(false);
  const id = await tripRecordingApi.saveRecording(services, { ...TEST_TRIP, miles: 5.2 });
  const trip = await tripApi.getTrip(services, id);
  expect(trip).toMatchObject({ source: "gps", miles: 5.2 });
  expect(polyline.decode(trip.routePolyline).length).toBeLessThan(30);
  await expect(tripRecordingApi.saveRecording(services, TEST_TRIP)).rejects.toMatchObject({
    code: "NOT_FOUND",
  });
});

test("the live counter equals computeRouteMiles, and rejected fixes stay off the route", async () => {
  const services = await startTrip();
  const drive = simulateDrive({ miles: 2, startAt: services.clock.getNow() });
  const fixes = addNoise(drive.fixes, NOISE_MODELS["multipath spikes"], 1);
  for (const index of [0, 90]) fixes[index] = { ...fixes[index], latitude: 0, longitude: 0 };
  const cachedFix = { ...fixes[1], latitude: 39, timestampMs: fixes[1].timestampMs - MS_PER_DAY };

  await recordFixes(services, [cachedFix]);
  for (let offset = 0; offset < fixes.length; offset += 3) {
    await recordFixes(services, fixes.slice(offset, offset + 3));
  }

  const { miles, routePolyline } = await tripRecordingApi.getRecording(services);
  expect(miles).toBe(computeRouteMiles(fixes));
  const latitudes = polyline.decode(routePolyline).map(([latitude]) => latitude.toFixed(1));
  expect(new Set(latitudes)).toEqual(new Set(["38.6"]));
});

test("a second start and a rejected save both keep the recording", async () => {
  const services = await startTrip();
  await services.location.driveMiles(1);
  await tripRecordingApi.startRecording(services);
  await expect(
    tripRecordingApi.saveRecording(services, { ...TEST_TRIP, purpose: "" }),
  ).rejects.toMatchObject({ field: "purpose" });
  expect(await getMiles(services)).toBeCloseTo(1, 1);
});

test("a killed app keeps its miles, and resuming adds the distance of the gap", async () => {
  const killedServices = await startTrip();
  await killedServices.location.driveMiles(2);
  const services = await launchApp(killedServices);
  await services.location.driveMiles(0.5);
  expect(await getStatus(services)).toBe("interrupted");
  expect(await getMiles(services)).toBeCloseTo(2, 1);

  await tripRecordingApi.resumeRecording(services);
  await services.location.driveMiles(1);
  expect(await getMiles(services)).toBeCloseTo(3.5, 1);
});

test.each([
  [0, "recording", 2.5],
  [MS_PER_HOUR, "interrupted", 2],
  [MS_PER_DAY, "expired", 2],
])(
  "a task that the system restarts after %d ms leaves the trip %s",
  async (gapMs, status, miles) => {
    const killedServices = await startTrip();
    await killedServices.location.driveMiles(2);
    const services = await launchApp(killedServices);
    services.clock.setNow(services.clock.getNow() + gapMs);
    await services.location.startUpdates(RECORDING_NOTIFICATION);
    await services.location.driveMiles(0.5);

    expect(await getStatus(services)).toBe(status);
    expect(await getMiles(services)).toBeCloseTo(miles, 1);
    expect(services.location.getIsUpdating()).toBe(status === "recording");
  },
);

test("an interrupted trip ends at its last fix", async () => {
  const killedServices = await startTrip();
  await killedServices.location.driveMiles(1);
  const services = await launchApp(killedServices);
  services.clock.setNow(services.clock.getNow() + MS_PER_DAY);
  await tripRecordingApi.stopRecording(services);
  const { stoppedAt, lastFixAt } = await tripRecordingApi.getRecording(services);
  expect(stoppedAt).toBe(lastFixAt);
});

test.each([
  ["another job, at once", 0, true],
  ["no job, two days later", 2 * MS_PER_DAY, false],
])(
  "Start trip for %s stops an interrupted trip instead of joining it",
  async (_, delayMs, hasJob) => {
    const killedServices = await launchApp(await createTestServices());
    const jobId = await createTestJob(killedServices);
    await tripRecordingApi.startRecording(killedServices, { jobId });
    await killedServices.location.driveMiles(2);
    const services = await launchApp(killedServices);
    services.clock.setNow(services.clock.getNow() + delayMs);

    await tripRecordingApi.startRecording(
      services,
      hasJob ? { jobId: await createTestJob(services) } : {},
    );

    expect(await getStatus(services)).toBe("stopped");
    expect(await tripRecordingApi.getRecording(services)).toMatchObject({ jobId });
  },
);

test.each([
  [4, 5],
  ["4.5", 5.5],
])(
  "Keep recording skips the distance covered while stopped, and goes on from %p",
  async (miles, expectedMiles) => {
    const stoppedServices = await startTrip();
    await stoppedServices.location.driveMiles(4);
    await tripRecordingApi.stopRecording(stoppedServices);
    await tripRecordingApi.saveDraft(stoppedServices, { miles, purpose: "Dump run" });
    const services = await launchApp(stoppedServices);
    await services.location.driveMiles(10);
    await tripRecordingApi.resumeRecording(services);
    await services.location.driveMiles(1);
    await tripRecordingApi.stopRecording(services);

    const recording = await tripRecordingApi.getRecording(services);
    expect(recording.miles).toBeCloseTo(expectedMiles, 1);
    expect([recording.draft, recording.gapStartAt]).toEqual([{ purpose: "Dump run" }, null]);
  },
);

test.each([0, 1])(
  "a stretch without location, %d miles before arrival, needs a review",
  async (lastMiles) => {
    const services = await startTrip();
    await services.location.driveMiles(1);
    const { lastUsableFixAt } = await tripRecordingApi.getRecording(services);
    services.location.setSignal("disabled");
    await services.location.driveMiles(15);
    services.location.setSignal("good");
    if (lastMiles) await services.location.driveMiles(lastMiles);

    expect(
      await tripRecordingApi.finishRecordingAtJob(services, await createTestJob(services)),
    ).toBeNull();
    expect((await tripRecordingApi.getRecording(services)).gapStartAt).toBe(lastUsableFixAt);
  },
);

test("arrival at a job saves a fully measured drive as that job's trip", async () => {
  const services = await startTrip();
  const jobId = await createTestJob(services);
  await services.location.driveMiles(2);
  expect(await tripRecordingApi.getIsStartOffered(services, jobId)).toBe(false);
  const id = await tripRecordingApi.finishRecordingAtJob(services, jobId);
  expect(await tripApi.getTrip(services, id)).toMatchObject({
    jobId,
    miles: 2,
    destination: "418 Maple Ct",
  });
});

test("reports a missing, weak, approximate or lost signal", async () => {
  const services = await startTrip();
  const statuses = [await getStatus(services)];
  for (const signal of ["weak", "good", "weak", "approximate", "disabled", "good"]) {
    services.location.setSignal(signal);
    await services.location.driveMiles(0.2);
    statuses.push(await getStatus(services));
  }
  services.clock.setNow(services.clock.getNow() + 61_000);
  statuses.push(await getStatus(services));
  expect(statuses.join(" ")).toBe(
    "searching weak recording weak approximate disabled recording weak",
  );
});

test("a denied permission or a failed write starts nothing", async () => {
  const services = await launchApp(await createTestServices());
  await expect(
    tripRecordingApi.startRecording(services, { jobId: "missing" }),
  ).rejects.toMatchObject({ code: "NOT_FOUND" });
  services.permissions.setStatus("location", "denied");
  expect(await tripRecordingApi.startRecording(services)).toBe(false);

  expect(await tripRecordingApi.getRecording(services)).toBeNull();
  expect(services.location.getIsUpdating()).toBe(false);
});

const restoreOwnBackup = async (services) => {
  const { uri } = await backupApi.createBackup(services);
  await backupApi.restoreBackup(services, await backupApi.openBackup(services, uri));
};

test.each([
  ["a restore", restoreOwnBackup],
  ["deleting all data", backupApi.deleteAllData],
])("%s removes the recording and stops location updates", async (_, replaceData) => {
  const services = await startTrip();
  await replaceData(services);
  await getRecordingSession(services).runExclusive(() => {});
  expect(await tripRecordingApi.getRecording(services)).toBeNull();
  expect(services.location.getIsUpdating()).toBe(false);
});
