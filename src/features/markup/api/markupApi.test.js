import { createPhotoFile, writePickedFile } from "../../../../dev/testing/imageFixtures.js";
import { decodeImage, getColorDistance } from "../../../../dev/testing/imagePixels.js";
import { createTestJob } from "../../../../dev/testing/jobFixtures.js";
import { createTestServices, listMediaFiles } from "../../../../dev/testing/testServices.js";
import photoApi from "../../photos/api/photoApi.js";
import markupApi from "./markupApi.js";

const ANNOTATIONS = [{ type: "text", color: "red", points: [[40, 30]], text: '6" <crack>' }];
const FLATTENED_COLOR = "#FF00FF";

let services;
let photoId;

beforeEach(async () => {
  services = await createTestServices();
  const input = { jobId: await createTestJob(services), role: "before" };
  const uri = await createPhotoFile(services, { width: 80, height: 60 });
  photoId = (await photoApi.addPhoto(services, { ...input, uri })).id;
});

const getMarkup = () => markupApi.getMarkup(services, photoId);

const saveMarkup = async (overrides) => {
  const svgContent = `<rect width="80" height="60" fill="${FLATTENED_COLOR}" />`;
  const flattenedUri = await createPhotoFile(services, { width: 80, height: 60, svgContent });
  return markupApi.saveMarkup(services, photoId, {
    annotations: ANNOTATIONS,
    flattenedUri,
    ...overrides,
  });
};

const readIsFlattened = async (fileName) => {
  const bytes = await services.fileStore.readBytes(services.mediaStore.getUri(fileName));
  return getColorDistance(await decodeImage(bytes), [0.5, 0.5], FLATTENED_COLOR) < 10;
};

test("saving shares and shows the flattened copy, keeps the original, and drops an earlier copy", async () => {
  await saveMarkup({ annotations: [{ type: "blur", points: [[1, 1]] }] });
  await saveMarkup();

  const { photo, annotations } = await getMarkup();
  const fileNames = [photo.originalFile, photo.sharedFile, photo.thumbnailFile];
  expect(annotations).toEqual(ANNOTATIONS);
  expect(await Promise.all(fileNames.map(readIsFlattened))).toEqual([false, true, true]);
  expect(await listMediaFiles(services)).toEqual(fileNames.sort());
});

test("a row read before the markup reloads with the flattened copy as its shared file", async () => {
  const { photo: stalePhoto } = await getMarkup();
  await saveMarkup();
  const [{ sharedFile }] = await photoApi.reloadPhotos(services, [stalePhoto]);
  expect(await readIsFlattened(sharedFile)).toBe(true);
});

test.each([
  ["removing the markup", () => markupApi.removeMarkup(services, photoId)],
  [
    "replacing the photo",
    async () => photoApi.replacePhoto(services, photoId, { uri: await createPhotoFile(services) }),
  ],
])("%s deletes the annotations and the flattened copy", async (description, action) => {
  await saveMarkup();
  await action();

  const { photo, annotations } = await getMarkup();
  expect(annotations).toEqual([]);
  expect(photo.sharedFile).toBe(photo.originalFile);
  expect(await readIsFlattened(photo.thumbnailFile)).toBe(false);
  expect(await listMediaFiles(services)).toHaveLength(2);
});

test("a rejected save keeps the previous markup", async () => {
  await saveMarkup();
  const previousState = [await getMarkup(), await listMediaFiles(services)];

  const flattenedUri = await writePickedFile(services, Buffer.alloc(0));
  await expect(saveMarkup({ flattenedUri })).rejects.toMatchObject({ code: "INVALID_IMAGE" });
  await expect(saveMarkup({ signal: AbortSignal.abort() })).rejects.toMatchObject({
    code: "ABORTED",
  });
  await expect(saveMarkup({ annotations: Array(201).fill(ANNOTATIONS[0]) })).rejects.toMatchObject({
    userMessage: "The limit is 200 marks on a photo.",
  });
  expect([await getMarkup(), await listMediaFiles(services)]).toEqual(previousState);
});

test("saving on a deleted photo leaves no file", async () => {
  await photoApi.deletePhoto(services, photoId);
  await expect(saveMarkup()).rejects.toMatchObject({ code: "NOT_FOUND" });
  expect(await getMarkup()).toBeNull();
  expect(await listMediaFiles(services)).toEqual([]);
});

test("the flattened copy is not removed when the original is missing", async () => {
  await saveMarkup();
  const { photo } = await getMarkup();
  await services.fileStore.deleteFile(services.mediaStore.getUri(photo.originalFile));

  await expect(markupApi.removeMarkup(services, photoId)).rejects.toMatchObject({
    code: "MISSING_FILE",
  });
  expect(await listMediaFiles(services)).toContain(photo.markedFile);
});
