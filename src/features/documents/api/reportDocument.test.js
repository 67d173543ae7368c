import sharp from "sharp";
import { createTestClient } from "../../../../dev/testing/clientFixtures.js";
import { printTestDocument } from "../../../../dev/testing/documentFixtures.js";
import { createPhotoBytes, createPhotoFile } from "../../../../dev/testing/imageFixtures.js";
import { createCompletedTestJob, toTestInstant } from "../../../../dev/testing/jobFixtures.js";
import { TEST_SIGNATURE } from "../../../../dev/testing/signatureFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import jobApi from "../../jobs/api/jobApi.js";
import photoApi from "../../photos/api/photoApi.js";
import signOffApi from "../../signOff/api/signOffApi.js";
import documentApi from "./documentApi.js";

const MARKED_FILE = "marked.jpg";

let services;
let jobId;

beforeEach(async () => {
  services = await createTestServices();
  const clientId = await createTestClient(services, { notes: "Gate code 4471" });
  jobId = await createCompletedTestJob(services, { clientId });
});

const printReport = (options) => printTestDocument(services, "report", jobId, options);

const addPhoto = async (input, imageOptions) =>
  photoApi.addPhoto(services, {
    jobId,
    role: "extra",
    uri: await createPhotoFile(services, imageOptions),
    ...input,
  });

const addMarkedPhoto = async (markedBytes) => {
  const { id } = await addPhoto();
  await services.database.runTransaction((transaction) =>
    transaction.updateRow("photos", id, { markedFile: MARKED_FILE, annotationsJson: "[]" }),
  );
  if (!markedBytes) return;
  await services.fileStore.writeBytes(services.mediaStore.getUri(MARKED_FILE), markedBytes);
};

test("prints job notes, and neither client notes nor the proof score", async () => {
  await jobApi.updateJobNotes(services, jobId, "Keep cars off the slab.");
  const { fileName, html, text } = await printReport();
  expect(fileName).toBe("Job report 2027-01-07 Maple Court Rentals.pdf");
  expect(text).toContain("Notes Keep cars off the slab.");
  expect(html).not.toMatch(/Gate code|score/i);
});

test("pairs a Before only with its own After, and downscales every photo", async () => {
  await addPhoto({ role: "before", caption: "Unpaired" }, { width: 1200, height: 1600 });
  const { pairId } = await addPhoto({ role: "before" }, { width: 1600, height: 1200 });
  await addPhoto({ role: "after", pairId, caption: "Paired" });

  const { text, images } = await printReport();
  expect(text).toMatch(/Before and after Before .* After .* Paired More photos Before .* Unpaired/);
  expect(await Promise.all(images.map((image) => sharp(image).metadata()))).toMatchObject([
    { width: 1000, height: 750 },
    { width: 800, height: 600 },
    { width: 750, height: 1000 },
  ]);
});

test("prints only the marked copy of a photo with markup", async () => {
  await addMarkedPhoto(await createPhotoBytes({ svgContent: '<rect width="800" height="600"/>' }));
  const { images } = await printReport();
  expect(images).toHaveLength(1);
  expect((await sharp(images[0]).stats()).channels[0].max).toBeLessThan(5);
});

test("a missing marked copy prints a placeholder, never the original", async () => {
  await addMarkedPhoto(null);
  const { text, images } = await printReport();
  expect(text).toContain("Photo unavailable");
  expect(images).toEqual([]);
});

test("a damaged photo is named instead of being left out", async () => {
  await addMarkedPhoto(Uint8Array.of(1, 2, 3));
  await expect(printReport()).rejects.toMatchObject({
    userMessage: expect.stringContaining("taken at 9:00 AM is damaged"),
  });
});

test("a preview encodes no image, and omits the thumbnail of a missing photo", async () => {
  await addPhoto();
  await addMarkedPhoto(null);
  const encodeImage = jest.spyOn(services.imageProcessor, "encodeImage");
  const { imageUris } = await documentApi.getPreview(services, { type: "report", id: jobId });
  expect(Object.values(imageUris)).toEqual([expect.stringMatching(/^data:image\/jpeg/), null]);
  expect(encodeImage).not.toHaveBeenCalled();
});

test("cancelling stops before the next photo and leaves no temporary copy", async () => {
  for (let index = 0; index < 3; index++) await addPhoto();
  const encodeImage = jest.spyOn(services.imageProcessor, "encodeImage");
  const controller = new AbortController();
  const onProgress = (_, detail) => detail === "Photo 2 of 3" && controller.abort();

  await expect(printReport({ signal: controller.signal, onProgress })).rejects.toMatchObject({
    code: "ABORTED",
  });
  expect(encodeImage).toHaveBeenCalledTimes(1);
  const { uri } = await encodeImage.mock.results[0].value;
  expect(await services.fileStore.getFileSize(uri)).toBeNull();
});

test("prints the sign-off only while the job is completed", async () => {
  await signOffApi.signOffJob(services, jobId, TEST_SIGNATURE);
  const { text, images } = await printReport();
  expect(text).toContain("Client sign-off Dana Whitfield Signed January 7, 2027 at 9:00 AM");
  expect(String(images[0])).toMatch(/^<svg/);

  await jobApi.reopenJob(services, jobId);
  expect((await printReport()).text).not.toContain("Dana Whitfield");
});

test("a job completed the next day keeps its own date, unless a photo is from that day", async () => {
  await jobApi.reopenJob(services, jobId);
  services.clock.setNow(toTestInstant("08:00", "2027-01-08"));
  await jobApi.completeJob(services, jobId);

  const { fileName, text } = await printReport();
  expect(fileName).toContain("2027-01-07");
  expect(text).toMatch(/Completed Jan 7(?!,)/);

  await addPhoto();
  expect((await printReport()).text).toContain("Completed Jan 8, 8:00 AM");
});
