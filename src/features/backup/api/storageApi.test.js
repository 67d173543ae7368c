import { readZipFile } from "../../../../dev/node/readZipFile.js";
import {
  advanceDays,
  createBackupBytes,
  createBusinessServices,
  createEmptyServices,
  restoreBytes,
} from "../../../../dev/testing/backupFixtures.js";
import { createSmallPhoto } from "../../../../dev/testing/businessFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { listMediaFiles, readBusinessData } from "../../../../dev/testing/testServices.js";
import { sumBy } from "../../../helpers/numbers.js";
import photoApi from "../../photos/api/photoApi.js";
import signOffApi from "../../signOff/api/signOffApi.js";
import storageApi from "./storageApi.js";

const MONTH_KEY = "2027-01";

let services;
let jobId;

const listPhotos = () => photoApi.listPhotos(services, { jobId });
const readMonthUsage = async () => (await storageApi.getUsage(services, 2027)).months[0];
const removeMonth = async () =>
  storageApi.removePhotos(services, await storageApi.createMonthArchive(services, MONTH_KEY));

beforeEach(async () => {
  services = await createBusinessServices();
  ({ jobId } = services.ids);
  advanceDays(services, 120);
});

test("removes only the full-size files that its ZIP holds, and keeps every row", async () => {
  const unfinishedJobId = await createTestJob(services);
  await photoApi.addPhoto(services, {
    jobId: unfinishedJobId,
    role: "extra",
    uri: await createSmallPhoto(services, 9),
  });
  const { media, archivedPhotoFiles, ...expectedTables } = await readBusinessData(services);
  const expectedSignOffs = await signOffApi.getSignOffs(services, jobId);
  const { byteCount } = await readMonthUsage();
  const [before, after] = await listPhotos();

  const archive = await storageApi.createMonthArchive(services, MONTH_KEY);
  const entries = await readZipFile(await services.fileStore.readBytes(archive.uri));
  expect(await storageApi.removePhotos(services, archive)).toBe(2);

  const jobDirectory = "01 2027-01-07 b A B b Co 100 - Driveway wash";
  const removedFiles = {
    [`${jobDirectory}/01 Before 007.jpg`]: before.markedFile,
    [`Originals without markup/${jobDirectory}/01 Before 007.jpg`]: before.originalFile,
    [`${jobDirectory}/02 After.jpg`]: after.originalFile,
  };
  expect(Object.keys(entries)).toEqual(Object.keys(removedFiles));
  for (const [entryName, fileName] of Object.entries(removedFiles)) {
    expect(entries[entryName].toString("base64")).toBe(media[fileName]);
    delete media[fileName];
  }
  const data = await readBusinessData(services);
  expect(data).toMatchObject(expectedTables);
  expect(data.media).toEqual(media);
  expect(await signOffApi.getSignOffs(services, jobId)).toEqual(expectedSignOffs);
  expect((await listPhotos())[0]).toMatchObject({
    archiveName: archive.archiveName,
    sharedFile: before.thumbnailFile,
  });
  expect(await readMonthUsage()).toMatchObject({
    archivedCount: 2,
    removableCount: 0,
    byteCount: byteCount - sumBy(Object.values(entries), ({ length }) => length),
  });
});

test("a backup does not call removed photos missing", async () => {
  await removeMonth();
  const target = await createEmptyServices();
  expect(await restoreBytes(target, await createBackupBytes(services))).toMatchObject({
    missingFileCount: 0,
  });
  expect(await readBusinessData(target)).toEqual(await readBusinessData(services));
});

test("a photo that changes after its ZIP was written keeps its new file", async () => {
  const archive = await storageApi.createMonthArchive(services, MONTH_KEY);
  await photoApi.replacePhoto(services, services.ids.photoId, {
    uri: await createSmallPhoto(services, 9),
  });
  await storageApi.removePhotos(services, archive);

  const [photo] = await listPhotos();
  expect(photo.archiveName).toBeNull();
  expect(await listMediaFiles(services)).toContain(photo.originalFile);
});

test("a damaged photo stays on the phone", async () => {
  const [{ originalFile, markedFile }] = await listPhotos();
  await services.fileStore.writeBytes(services.mediaStore.getUri(markedFile), Uint8Array.of(1));
  expect(await removeMonth()).toBe(1);
  expect(await listMediaFiles(services)).toEqual(
    expect.arrayContaining([originalFile, markedFile]),
  );
});

test("files without checksums are measured, and a recent month cannot be removed", async () => {
  const { byteCount } = await readMonthUsage();
  await services.database.runTransaction((transaction) =>
    transaction.run("DELETE FROM mediaFiles"),
  );
  advanceDays(services, -30);

  expect(await readMonthUsage()).toMatchObject({ byteCount, removableCount: 0 });
  await expect(removeMonth()).rejects.toMatchObject({ code: "NOT_ARCHIVABLE" });
});
