import ROUTES from "../../src/routes/routeNames.js";
import { addGeneratedPhoto } from "../support/photoFixtures.js";
import launchWithDemoData from "./launchWithDemoData.js";

const ARCHIVED_MONTH = "2026-02";

const backUpToDirectory = async (app) =>
  app.callApi(
    "backupDirectoryApi.createDirectoryBackup",
    await app.callService("externalStorage.pickDirectory"),
  );

const openLastYear = (app) => app.tap("2026", "radio");

// It replaces the navigator, so it belongs in a scenario's last state.
const showRecovery = async (app) => {
  await app.callApi("sampleDataApi.corruptDatabase");
  await app.getButton("Not now").waitFor();
};

const backups = {
  arrange: async (app) => {
    await launchWithDemoData(app);
    await app.callApi(
      "storageApi.removePhotos",
      await app.callApi("storageApi.createMonthArchive", ARCHIVED_MONTH),
    );
    await backUpToDirectory(app);
    const [ids] = await app.queryRows(
      "SELECT jobId FROM archivedPhotoFiles JOIN photos ON id = photoId",
    );
    return ids;
  },
  listStates: ({ jobId }) => ({
    directory: [ROUTES.BACKUP],
    "directory-menu": [ROUTES.BACKUP, {}, /^Backup folder/],
    "setup-dialog": [ROUTES.BACKUP, {}, /^Backup folder/, "Choose another folder"],
    "dates-sheet": [
      ROUTES.BACKUP,
      {},
      backUpToDirectory,
      /^Restore from a folder/,
      (app) => app.getText("The latest").waitFor(),
    ],
    storage: [ROUTES.STORAGE, {}, openLastYear],
    "remove-dialog": [ROUTES.STORAGE, {}, openLastYear, /^March 2026/],
    "archived-job": [ROUTES.JOB_DETAIL, { jobId }],
    "no-recovered-photos": [ROUTES.RECOVERED_PHOTOS],
  }),
};

const recovery = {
  arrange: async (app) => {
    const { lastJobId: jobId } = await launchWithDemoData(app);
    await app.setTime("2027-01-08T08:00");
    await app.callApi("dailyBackupApi.runDailyTasks");
    for (const seed of [1, 2, 3])
      await addGeneratedPhoto(app, { jobId, role: "extra" }, { width: 800, height: 600, seed });
    await app.page.evaluate(async () => {
      const { callApi } = window.doneslip;
      await callApi("backupApi.restoreBackup", await callApi("recoveryApi.openDailyCopy"));
    });
  },
  listStates: () => ({
    today: [ROUTES.TODAY],
    photos: [ROUTES.RECOVERED_PHOTOS, {}, (app) => app.tap("Photo 2", "checkbox")],
    "photos-menu": [ROUTES.RECOVERED_PHOTOS, {}, "More actions"],
    damaged: [ROUTES.TODAY, {}, showRecovery],
  }),
};

const recoveryWithoutCopy = {
  arrange: (app) => app.launch(),
  listStates: () => ({ "options-menu": [ROUTES.TODAY, {}, showRecovery, "Other options"] }),
};

export default { backups, recovery, recoveryWithoutCopy };
