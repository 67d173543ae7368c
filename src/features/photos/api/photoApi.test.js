import sharp from "sharp";
import { createPhotoFile, writePickedFile } from "../../../../dev/testing/imageFixtures.js";
import { decodeImage, getColorDistance } from "../../../../dev/testing/imagePixels.js";
import {
  createTestJob,
  deleteTestJob,
  toTestInstant,
} from "../../../../dev/testing/jobFixtures.js";
import {
  createTestServices,
  listMediaFiles,
  readAllTables,
  setIsPro,
} from "../../../../dev/testing/testServices.js";
import { MAX_IMAGE_BYTES } from "../../../helpers/limits.js";
import { flattenPhotos } from "../lib/groupPhotos.js";
import photoApi from "./photoApi.js";

let services;
let jobId;
let uri;

beforeEach(async () => {
  services = await createTestServices();
  jobId = await createTestJob(services);
  uri = await createPhotoFile(services, { width: 40, height: 30 });
});

const addPhoto = (input) => photoApi.addPhoto(services, { jobId, role: "extra", uri, ...input });
const listJobPhotos = () => photoApi.listJobPhotos(services, jobId);
const readMediaFile = (name) => services.fileStore.readBytes(services.mediaStore.getUri(name));

const readStoredState = async () => ({
  tables: await readAllTables(services),
  mediaFiles: await listMediaFiles(services),
  cacheFiles: await services.fileStore.listDirectory(services.fileStore.cacheDirectoryUri),
});

const expectRejection = async (action, expectedError) => {
  const previousState = await readStoredState();
  await expect(action()).rejects.toMatchObject(expectedError);
  expect(await readStoredState()).toEqual(previousState);
};

test.each([1, 3, 6, 8])(
  "stores EXIF orientation %i upright, at 2048 px, without metadata",
  async (orientation) => {
    const svgContent = '<rect width="600" height="400" fill="#00FF00" />';
    uri = await createPhotoFile(services, {
      width: 2400,
      height: 1600,
      orientation,
      hasGps: true,
      svgContent,
    });
    expect((await sharp(await services.fileStore.readBytes(uri)).metadata()).exif).toBeDefined();
    await addPhoto();

    const [photo] = (await listJobPhotos()).extras;
    expect(photo).toMatchObject({ width: 2048, height: 1365, sharedFile: photo.originalFile });
    for (const fileName of [photo.originalFile, photo.thumbnailFile]) {
      const bytes = await readMediaFile(fileName);
      expect((await sharp(bytes).metadata()).exif).toBeUndefined();
      expect(getColorDistance(await decodeImage(bytes), [0.1, 0.1], "#00FF00")).toBeLessThan(10);
    }
  },
);

test("lists pairs in the order of their first photo, whenever the other is added", async () => {
  const first = await addPhoto({ role: "before", caption: " Garage " });
  const extra = await addPhoto({ pairId: first.pairId });
  const second = await addPhoto({ role: "after" });
  const after = await addPhoto({ role: "after", pairId: first.pairId });

  expect(await listJobPhotos()).toMatchObject({
    pairs: [
      { pairId: first.pairId, before: { caption: "Garage" }, after: { id: after.id } },
      { pairId: second.pairId, before: null, after: { id: second.id } },
    ],
    extras: [{ id: extra.id, pairId: null }],
  });
});

test("takes takenAt from EXIF, and otherwise from the clock", async () => {
  await addPhoto({ exif: { DateTimeOriginal: "2027:01:07 07:15:00" } });
  await addPhoto();
  const [photoWithExif, photoWithoutExif] = (await listJobPhotos()).extras;
  expect(photoWithExif.takenAt).toBe(toTestInstant("07:15"));
  expect(photoWithoutExif.takenAt).toBeGreaterThanOrEqual(toTestInstant("09:00"));
});

test("rejects a filled slot, another job's pair, a deleted job and a long caption", async () => {
  const { pairId } = await addPhoto({ role: "before" });
  const otherJobId = await createTestJob(services);
  await expectRejection(() => addPhoto({ role: "before", pairId }), { code: "SLOT_UNAVAILABLE" });
  await expectRejection(() => addPhoto({ role: "after", pairId, jobId: otherJobId }), {
    code: "SLOT_UNAVAILABLE",
  });
  await expectRejection(() => addPhoto({ jobId: "deleted" }), { code: "NOT_FOUND" });
  await expectRejection(() => addPhoto({ caption: "x".repeat(201) }), {
    field: "caption",
    userMessage: "The limit is 200 characters.",
  });
});

test("rejects a file that is not an image, is truncated or is too large", async () => {
  const truncatedBytes = (await services.fileStore.readBytes(uri)).slice(0, 200);
  for (const bytes of [Buffer.from("name,phone"), Buffer.alloc(0), truncatedBytes]) {
    uri = await writePickedFile(services, bytes);
    await expectRejection(addPhoto, { code: "INVALID_IMAGE" });
  }
  jest.spyOn(services.fileStore, "getFileSize").mockResolvedValue(MAX_IMAGE_BYTES + 1);
  await expectRejection(addPhoto, { userMessage: expect.stringContaining("50 MB") });
});

test("reports a full disk instead of a damaged file", async () => {
  jest.spyOn(services.imageProcessor, "encodeImage").mockRejectedValue(new Error("Write failed"));
  jest.spyOn(services.fileStore, "getFreeBytes").mockResolvedValue(0);
  await expectRejection(addPhoto, { code: "LOW_SPACE" });
});

test("a failed write of the thumbnail leaves no row and no file", async () => {
  const { copyFile } = services.fileStore;
  jest
    .spyOn(services.fileStore, "copyFile")
    .mockImplementationOnce(copyFile)
    .mockRejectedValueOnce(new Error("ENOSPC"));
  await expectRejection(addPhoto, { message: "ENOSPC" });
});

test("the free plan rejects a 31st photo, even a concurrent one, but allows replacing", async () => {
  const results = await Promise.allSettled(Array.from({ length: 31 }, () => addPhoto()));
  expect(results.filter(({ status }) => status === "fulfilled")).toHaveLength(30);
  await expectRejection(addPhoto, { code: "UPGRADE_REQUIRED", details: { reason: "photos" } });

  await photoApi.replacePhoto(services, (await listJobPhotos()).extras[0].id, { uri });
  await setIsPro(services, true);
  await addPhoto();
  expect(await listMediaFiles(services)).toHaveLength(2 * 31);
});

test("replacing keeps the slot and the caption, and deletes the previous files", async () => {
  const { id, pairId } = await addPhoto({ role: "after" });
  await photoApi.updateCaption(services, id, { caption: "Patio" });
  await photoApi.replacePhoto(services, id, {
    uri: await createPhotoFile(services, { width: 30, height: 50 }),
  });

  const [photo] = flattenPhotos(await listJobPhotos());
  expect(photo).toMatchObject({ id, pairId, role: "after", caption: "Patio", height: 50 });
  expect(await listMediaFiles(services)).toEqual([photo.originalFile, photo.thumbnailFile].sort());
});

test("swapping moves a single photo to the other slot, and exchanges two", async () => {
  const { id, pairId } = await addPhoto({ role: "before" });
  await photoApi.swapPair(services, pairId);
  expect((await listJobPhotos()).pairs).toMatchObject([{ before: null, after: { id } }]);

  const other = await addPhoto({ role: "before", pairId });
  await photoApi.swapPair(services, pairId);
  expect((await listJobPhotos()).pairs).toMatchObject([
    { before: { id }, after: { id: other.id } },
  ]);
});

test("deleting a photo, a pair or the job deletes exactly their files", async () => {
  const { pairId } = await addPhoto({ role: "before" });
  await addPhoto({ role: "after", pairId });
  const { id } = await addPhoto();
  await addPhoto();

  await photoApi.deletePhoto(services, id);
  expect(await listMediaFiles(services)).toHaveLength(6);
  await photoApi.deletePair(services, pairId);
  expect(await listMediaFiles(services)).toHaveLength(2);
  await deleteTestJob(services, jobId);
  expect(await listMediaFiles(services)).toEqual([]);
});

describe("movePhoto", () => {
  const photos = {};
  const getCaption = (photo) => photo?.caption ?? "-";

  beforeEach(async () => {
    photos.B1 = await addPhoto({ role: "before", caption: "B1" });
    photos.A1 = await addPhoto({ role: "after", caption: "A1", pairId: photos.B1.pairId });
    photos.B2 = await addPhoto({ role: "before", caption: "B2" });
    photos.A2 = await addPhoto({ role: "after", caption: "A2", pairId: photos.B2.pairId });
    photos.B3 = await addPhoto({ role: "before", caption: "B3" });
    photos.X = await addPhoto({ caption: "X" });
  });

  test.each([
    ["A1", "after", "B2", "B1/A2 B2/A1 B3/- X"],
    ["A1", "after", "B3", "B1/- B2/A2 B3/A1 X"],
    ["A1", "after", "B1", "B1/A1 B2/A2 B3/- X"],
    ["X", "after", "B1", "B1/X B2/A2 B3/- A1"],
    ["X", "before", null, "B1/A1 B2/A2 B3/- X/-"],
    ["B3", "extra", null, "B1/A1 B2/A2 X B3"],
  ])("moving %s to the %s slot of %s gives %s", async (name, role, partnerName, expected) => {
    await photoApi.movePhoto(services, photos[name].id, {
      role,
      pairId: photos[partnerName]?.pairId,
    });
    const { pairs, extras } = await listJobPhotos();
    const pairNames = pairs.map(({ before, after }) => [before, after].map(getCaption).join("/"));
    expect([...pairNames, ...extras.map(getCaption)].join(" ")).toBe(expected);
  });

  test.each(["before", "after"])("rejects the %s slot of another job's pair", async (role) => {
    const { pairId } = await addPhoto({ role: "before", jobId: await createTestJob(services) });
    await expectRejection(() => photoApi.movePhoto(services, photos.A1.id, { role, pairId }), {
      code: "SLOT_UNAVAILABLE",
    });
  });
});
