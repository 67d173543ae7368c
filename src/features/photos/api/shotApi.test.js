import { createSmallPhoto } from "../../../../dev/testing/businessFixtures.js";
import { createPhotoFile, writePickedFile } from "../../../../dev/testing/imageFixtures.js";
import { createTestJob, deleteTestJob } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices, listMediaFiles } from "../../../../dev/testing/testServices.js";
import photoApi from "./photoApi.js";
import shotApi from "./shotApi.js";

let services;
let jobId;

beforeEach(async () => {
  services = await createTestServices();
  jobId = await createTestJob(services);
});

// A photo is identified by its width.
const takeShot = (width, target) =>
  shotApi.takeShot(services, { jobId, role: "before", ...target }, () =>
    createPhotoFile(services, { width, height: 20 }),
  );
const listWidths = async () =>
  (await photoApi.listPhotos(services, { jobId })).map(({ width }) => width);
const listShotFiles = ({ fileStore } = services) =>
  fileStore.listDirectory(`${fileStore.documentDirectoryUri}pendingShots/`);

test("shots are stored in order with their capture time, and a queued one can be retaken", async () => {
  const takenAt = services.clock.getNow();
  await takeShot(21);
  const replacedPhotoId = await takeShot(22);
  await takeShot(23, { replacedPhotoId });
  await takeShot(24);
  services.clock.setNow(takenAt + 3_600_000);
  await Promise.all([shotApi.storeShots(services), shotApi.storeShots(services)]);

  expect(await listWidths()).toEqual([21, 23, 24]);
  const [photo] = await photoApi.listPhotos(services, { jobId });
  expect(photo.takenAt - takenAt).toBeLessThan(60_000);
  expect(await listShotFiles()).toEqual([]);
});

test.each([
  ["imageProcessor", "encodeImage"],
  ["fileStore", "copyFile"],
  ["database", "runTransaction"],
  ["fileStore", "listDirectory"],
])(
  "a failure of %s.%s stores the shot exactly once at the next launch",
  async (serviceName, methodName) => {
    await takeShot(21);
    jest.spyOn(services[serviceName], methodName).mockRejectedValueOnce(new Error("Killed"));
    await expect(shotApi.storeShots(services)).rejects.toThrow();
    await shotApi.storeShots(services, { isLaunch: true });

    expect(await listWidths()).toEqual([21]);
    expect(await listShotFiles()).toEqual([]);
  },
);

test("queued shots count toward the photo quota, which rejects before the shutter fires", async () => {
  const takePicture = jest.fn(() => writePickedFile(services, Uint8Array.of(1)));
  const target = { jobId, role: "extra" };
  for (let index = 0; index < 30; index++) await shotApi.takeShot(services, target, takePicture);

  await expect(shotApi.takeShot(services, target, takePicture)).rejects.toMatchObject({
    code: "UPGRADE_REQUIRED",
  });
  expect(takePicture).toHaveBeenCalledTimes(30);
});

test("a failed capture and a damaged file do not block later shots", async () => {
  const target = { jobId, role: "extra" };
  await expect(
    shotApi.takeShot(services, target, () => Promise.reject(new Error("Busy"))),
  ).rejects.toMatchObject({ code: "CAPTURE_FAILED" });
  await shotApi.takeShot(services, target, () => writePickedFile(services, Uint8Array.of(1)));
  await takeShot(21);

  await expect(shotApi.storeShots(services, { isLaunch: true })).rejects.toMatchObject({
    code: "INVALID_IMAGE",
  });
  expect(await listWidths()).toEqual([21]);
  expect(await services.database.getAll("SELECT * FROM pendingShots")).toEqual([]);
});

test("a shot is kept when its slot was filled or its problem was deleted meanwhile", async () => {
  const uri = await createSmallPhoto(services, 1);
  const { pairId } = await photoApi.addPhoto(services, { jobId, role: "after", uri });
  await takeShot(21, { role: "after", pairId });
  await takeShot(22, { role: "extra", problemId: "deleted" });
  await shotApi.storeShots(services);

  expect(await listWidths()).toEqual([48, 21, 22]);
});

test("the shot of a deleted job leaves no file", async () => {
  await takeShot(21);
  await deleteTestJob(services, jobId);
  await shotApi.storeShots(services);

  expect([...(await listShotFiles()), ...(await listMediaFiles(services))]).toEqual([]);
});
