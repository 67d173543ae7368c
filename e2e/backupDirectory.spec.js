import { readZipFile } from "../dev/node/readZipFile.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import { addGeneratedPhoto } from "./support/photoFixtures.js";
import { expect, test } from "./support/test.js";

const completeJobWithPhoto = async (app) => {
  const jobId = await createAppJob(app);
  await addGeneratedPhoto(app, { jobId, role: "before" }, { width: 800, height: 600 });
  await app.callApi("jobApi.completeJob", jobId);
  return jobId;
};

const listMediaFiles = async (app) =>
  (
    await app.callService("fileStore.listDirectory", await app.callService("mediaStore.getUri", ""))
  ).sort();

test("a backup folder is offered after the first job, reports a failure, and restores a new phone", async ({
  app,
}) => {
  await app.launch();
  await completeJobWithPhoto(app);
  const expectedFiles = await listMediaFiles(app);
  await app.tap(/^Set up backups/);
  await expect(app.getText(/A folder on this phone is lost with the phone/)).toBeVisible();
  await app.tap("Choose folder");
  await expect(app.getText("Backed up to your folder")).toBeVisible();
  await expect(app.getText("Set up backups")).toBeHidden();

  await app.callService("externalStorage.setMode", "missing");
  await app.setTime("2027-01-08T09:00");
  await app.callApi("dailyBackupApi.runDailyTasks");
  await app.tap(/^Automatic backup failed/);
  await app.callService("externalStorage.setMode", "connected");
  await app.tap("Back up now");
  await expect(app.getText("January 8, 2027")).toBeVisible();

  await app.tap("Delete all data");
  await app.tap("Delete everything");
  await expect(app.getField("Business name")).toBeVisible();
  await app.tap("Restore from a folder");
  await app.tap(/^January 8, 2027/);
  await app.tap("Restore");
  await expect(app.getText("Backup restored")).toBeVisible();
  await app.reload();
  expect(await listMediaFiles(app)).toEqual(expectedFiles);
});

test("Storage removes a month's photos only once their ZIP is saved", async ({ app }) => {
  await app.launch();
  const jobId = await completeJobWithPhoto(app);
  await app.setTime("2027-06-01T09:00");
  await app.openTab("More");
  await app.tap("Storage");
  const shareMonth = async () => {
    await app.tap(/^January 2027/);
    return app.captureSharedFile(() => app.tap("Save the ZIP"));
  };

  await shareMonth();
  await app.tap("Not yet");
  expect(await listMediaFiles(app)).toHaveLength(2);
  const { uri, bytes } = await shareMonth();
  await app.tap("Yes, remove the photos");
  await expect(app.getText("1 moved to a ZIP")).toBeVisible();

  expect(Object.keys(await readZipFile(bytes))).toEqual([
    expect.stringMatching(/^01 2027-01-07 .* Driveway wash\/01 Before.jpg$/),
  ]);
  expect(await listMediaFiles(app)).toHaveLength(1);
  expect(await app.callService("fileStore.getFileSize", uri)).toBeNull();
  await app.navigate("JobDetail", { jobId });
  await expect(app.getText(/moved to “Job photos 2027-01 saved 2027-06-01.zip”/)).toBeVisible();
});
