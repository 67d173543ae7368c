import { createPhotoFile, writePickedFile } from "../../../../dev/testing/imageFixtures.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import {
  createTestServices,
  listMediaFiles,
  setIsPro,
} from "../../../../dev/testing/testServices.js";
import photoApi from "./photoApi.js";
import { importAssets, readSelectionLimit } from "./photoImport.js";

let services;
let jobId;

beforeEach(async () => {
  services = await createTestServices();
  jobId = await createTestJob(services);
});

// A photo is identified by its width, and a null width gives a file that is not an image.
const createAssets = (widths) =>
  Promise.all(
    widths.map(async (width) => ({
      uri: await (width
        ? createPhotoFile(services, { width, height: 20, hasGps: true })
        : writePickedFile(services, Buffer.from("not an image"))),
      exif: null,
    })),
  );
const importPhotos = async (target, widths, progress) =>
  importAssets(services, { jobId, ...target }, await createAssets(widths), progress);
const listPairs = async () => (await photoApi.listJobPhotos(services, jobId)).pairs;
const listCacheFiles = () => services.fileStore.listDirectory(services.fileStore.cacheDirectoryUri);

test("a damaged file is skipped without shifting the Afters that follow it", async () => {
  await importPhotos({ role: "before" }, [21, 22, 23]);
  const pairIds = (await listPairs()).map(({ pairId }) => pairId);

  expect(await importPhotos({ role: "after", pairIds }, [31, null, 33])).toEqual({
    savedCount: 2,
    skippedCount: 1,
  });
  expect(await listPairs()).toMatchObject([
    { before: { width: 21 }, after: { width: 31 } },
    { before: { width: 22 }, after: null },
    { before: { width: 23 }, after: { width: 33 } },
  ]);
  expect(await listCacheFiles()).toEqual([]);
});

test("a damaged replacement fails and keeps the photo", async () => {
  await importPhotos({ role: "before" }, [21]);
  const pairs = await listPairs();
  await expect(importPhotos({ replacedPhotoId: pairs[0].before.id }, [null])).rejects.toMatchObject(
    { code: "INVALID_IMAGE" },
  );
  expect(await listPairs()).toEqual(pairs);
});

test("cancelling keeps the saved photos, drops the one in progress and deletes the picker's files", async () => {
  const controller = new AbortController();
  const { encodeImage } = services.imageProcessor;
  jest.spyOn(services.imageProcessor, "encodeImage").mockImplementation(async (...args) => {
    const result = await encodeImage(...args);
    if (result.width === 22) controller.abort();
    return result;
  });

  await expect(
    importPhotos({ role: "before" }, [21, 22, 23], { signal: controller.signal }),
  ).rejects.toMatchObject({ code: "ABORTED" });
  expect(await listPairs()).toMatchObject([{ before: { width: 21 } }]);
  expect(await listMediaFiles(services)).toHaveLength(2);
  expect(await listCacheFiles()).toEqual([]);
});

test("the selection limit is what the quota and the target allow, and never 0 at the quota", async () => {
  await importPhotos({ role: "extra" }, Array(28).fill(20));
  expect(await readSelectionLimit(services, { jobId })).toBe(2);
  expect(await readSelectionLimit(services, { jobId, pairIds: ["a"] })).toBe(1);

  await expect(importPhotos({ role: "extra" }, [20, 20, 20])).rejects.toMatchObject({
    code: "UPGRADE_REQUIRED",
  });
  await expect(readSelectionLimit(services, { jobId })).rejects.toMatchObject({
    code: "UPGRADE_REQUIRED",
  });
  expect(await readSelectionLimit(services, { replacedPhotoId: "a" })).toBe(1);

  await setIsPro(services, true);
  expect(await readSelectionLimit(services, { jobId })).toBe(0);
});
