import sharp from "sharp";
import { decodeImage, getColorDistance, measureEdgeContrast } from "../dev/testing/imagePixels.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import {
  addGeneratedPhoto,
  createPhotoUpload,
  dragAcross,
  writeGeneratedPhoto,
} from "./support/photoFixtures.js";
import { expect, test } from "./support/test.js";

const BRAND_COLOR = "#146C43";

// A photo is identified by its width.
const createUploads = (...widths) =>
  Promise.all(widths.map((width) => createPhotoUpload({ width, height: 300, seed: width })));

const openNewJob = async (app) => {
  await app.launch({ profile: { brandColor: BRAND_COLOR } });
  const jobId = await createAppJob(app);
  await app.navigate("JobDetail", { jobId });
  return jobId;
};

test("matches Afters from the library, and corrects a match", async ({ app }) => {
  const jobId = await openNewJob(app);
  await app.tap("Add photos");
  await app.chooseFiles(await createUploads(401, 402, 403, 404), () =>
    app.tap("Befores from library"),
  );
  await app.tap("4 Afters left");
  await app.chooseFiles(await createUploads(501), () => app.tap("From library"));
  await expect(app.getText("After 1 of 3")).toBeVisible();
  await app.tap("Skip");
  await app.chooseFiles(await createUploads(503, 504), () => app.tap("From library"));
  await app.tap("Done");

  await expect(app.getButton("1 After left")).toBeVisible();
  expect((await app.callApi("photoApi.listJobPhotos", jobId)).pairs).toMatchObject([
    { before: { width: 401 }, after: { width: 501 } },
    { before: { width: 402 }, after: null },
    { before: { width: 403 }, after: { width: 503 } },
    { before: { width: 404 }, after: { width: 504 } },
  ]);

  await app.tap("After photo 1");
  await app.tap("Move After photo");
  await app.tap("Before photo 3");
  await expect(app.getText("Photo moved")).toBeVisible();
  const movedPhotos = await app.callApi("photoApi.listJobPhotos", jobId);
  expect(movedPhotos.pairs.map(({ after }) => after?.width)).toEqual([503, undefined, 501, 504]);
});

test("builds a pair, captions, replaces, swaps and shares it, then deletes it", async ({ app }) => {
  const jobId = await openNewJob(app);
  const cornerSvg = '<rect x="380" y="280" width="20" height="20" fill="#FF00FF" />';
  const replacement = await createPhotoUpload({ width: 400, height: 300, svgContent: cornerSvg });
  await app.tap("Add photos");
  await app.tap(/^Add pair/);
  await app.chooseFiles(await createUploads(401), () => app.tap("Take Before photo"));
  await app.tap("Caption Before photo");
  await app.fill("Caption", "Oil stain");
  await app.tap("Save caption");
  await app.chooseFiles(await createUploads(402), () =>
    app.tap("Choose from library: After photo"),
  );
  await expect(app.getButton("View Before photo")).toBeInViewport({ ratio: 1 });
  await expect(app.getButton("View After photo")).toBeInViewport({ ratio: 1 });
  await app.tap("Replace Before photo");
  await app.chooseFiles(replacement, () => app.tap("Choose from library"));
  await expect.poll(() => app.queryRows("SELECT id FROM photos WHERE width = 400")).toHaveLength(1);
  await app.tap("Swap Before and After");
  await expect
    .poll(() => app.callApi("photoApi.listJobPhotos", jobId))
    .toMatchObject({
      pairs: [{ before: { width: 402 }, after: { width: 400, caption: "Oil stain" } }],
    });

  const file = await app.captureSharedFile(() => app.tap("Share as one picture"));
  expect(file.name).toBe("Before and after - Bright Line Exterior Care.jpg");
  const image = await decodeImage(file.bytes);
  expect(getColorDistance(image, [0.98, 0.91], "#FF00FF"), "the After's corner").toBeLessThan(30);
  expect(getColorDistance(image, [0.98, 0.97], BRAND_COLOR), "the banner").toBeLessThan(10);

  await app.tap("Delete pair");
  await app
    .getByRole("dialog", "Delete this pair?")
    .getByRole("button", { name: "Delete" })
    .click();
  await expect(app.getButton("Take Befores")).toBeVisible();
});

test("a denied camera and damaged files are explained, and only valid photos are kept", async ({
  app,
}) => {
  await openNewJob(app);
  const damagedFile = { name: "broken.jpg", mimeType: "image/jpeg", buffer: Buffer.from("text") };
  const addExtras = async (files) => {
    await app.tap("Add photos");
    await app.chooseFiles(files, () => app.tap("Extras from library"));
  };

  await app.callService("permissions.setStatus", "camera", "denied");
  await app.tap("Take Befores");
  await expect(app.getText("Camera is off for Doneslip")).toBeVisible();
  await expect(app.getButton("Open Settings")).toBeVisible();
  await expect(app.getButton("Choose from library")).toBeVisible();
  await app.tap("Close");

  await addExtras([damagedFile]);
  await expect(app.getText(/^That file is damaged or isn't an image/)).toBeVisible();
  await addExtras([damagedFile, ...(await createUploads(401))]);
  await expect(app.getText("1 photo added, 1 skipped")).toBeVisible();
  expect(await app.queryRows("SELECT width FROM photos")).toEqual([{ width: 401 }]);
});

test("a transparent image is stored on white", async ({ app }) => {
  await openNewJob(app);
  const svg = '<svg width="400" height="300"><circle cx="200" cy="150" r="50"/></svg>';
  const buffer = await sharp(Buffer.from(svg)).png().toBuffer();
  await app.tap("Add photos");
  await app.chooseFiles({ name: "diagram.png", mimeType: "image/png", buffer }, () =>
    app.tap("Extras from library"),
  );
  await expect(app.getButton("Extra photo 1")).toBeVisible();

  const [{ originalFile }] = await app.queryRows("SELECT originalFile FROM photos");
  const uri = await app.callService("mediaStore.getUri", originalFile);
  const image = await decodeImage(await app.readFile(uri));
  expect(getColorDistance(image, [0.1, 0.1], "#FFFFFF")).toBeLessThan(10);
  expect(getColorDistance(image, [0.5, 0.5], "#000000")).toBeLessThan(10);
});

test("an After taken while Android destroyed the app reaches its pair at the next launch", async ({
  app,
  page,
}) => {
  const jobId = await openNewJob(app);
  await addGeneratedPhoto(app, { jobId, role: "before" });
  await app.tap("See all");
  await app.tap("Add After photo 1");
  await Promise.all([page.waitForEvent("filechooser"), app.tap("Take photo")]);
  const uri = await writeGeneratedPhoto(app, { hasGps: true });
  await app.callService("deviceState.updateState", { pendingPickerAssets: [{ uri, exif: null }] });

  await app.reload();
  await expect(app.getButton("After photo 1")).toBeVisible();
  expect(await app.callService("fileStore.getFileSize", uri)).toBeNull();
});

test("at 30 photos, the free plan offers Pro before the shot", async ({ app }) => {
  const jobId = await openNewJob(app);
  for (let index = 0; index < 30; index++) {
    await addGeneratedPhoto(app, { jobId, role: "extra" }, { width: 20, height: 20 });
  }
  await app.tap("See all");
  await expect(app.getButton("Extra photo 12")).toBeVisible();
  await app.tap("Take Befores");
  await app.tap("Take photo");
  await expect(app.getText("The free plan holds 30 photos on a job.")).toBeVisible();
  expect(await app.queryRows("SELECT id FROM pendingShots")).toEqual([]);
});

test("the viewer zooms and swipes, and a missing file can be deleted from it", async ({ app }) => {
  const jobId = await openNewJob(app);
  await addGeneratedPhoto(app, { jobId, role: "extra" });
  await addGeneratedPhoto(app, { jobId, role: "extra" });
  const { extras } = await app.callApi("photoApi.listJobPhotos", jobId);
  const missingUri = await app.callService("mediaStore.getUri", extras[1].originalFile);
  await app.callService("fileStore.deleteFile", missingUri);

  await app.tap("Extra photo 1");
  const photo = app.getByRole("img", "Extra photo");
  const getPhotoWidth = async () => Math.round((await photo.boundingBox()).width);
  await photo.dblclick();
  await expect.poll(getPhotoWidth).toBe(975);
  await photo.dblclick();
  await expect.poll(getPhotoWidth).toBe(390);

  await dragAcross(photo, [0.9, 0.5], [0.2, 0.5]);
  await expect(app.getByRole("img", "Extra photo is missing")).toBeInViewport({ ratio: 0.9 });
  await app.tap("Delete Extra photo");
  await app.tap("Delete");
  await expect(app.getText(/^1 of 1/)).toBeVisible();
  await expect(photo).toBeInViewport({ ratio: 0.9 });
});

test("a wide logo has the banner's full height in a shared pair of small photos", async ({
  app,
}) => {
  const jobId = await openNewJob(app);
  const svgContent = '<rect width="100%" height="100%" fill="#FF00FF" />';
  const logoUri = await writeGeneratedPhoto(app, { width: 600, height: 200, svgContent });
  await app.callApi("profileApi.updateProfile", { logoUri });
  const size = { width: 200, height: 150 };
  const { pairId } = await addGeneratedPhoto(app, { jobId, role: "before" }, size);
  await addGeneratedPhoto(app, { jobId, role: "after", pairId }, size);
  await app.navigate("PhotoPair", { jobId, pairId });

  const { bytes } = await app.captureSharedFile(() => app.tap("Share as one picture"));
  const image = await decodeImage(bytes);
  expect(getColorDistance(image, [0.055, 0.946], "#FF00FF"), "its top left").toBeLessThan(30);
  expect(getColorDistance(image, [0.25, 0.978], "#FF00FF"), "its bottom right").toBeLessThan(30);
  expect(measureEdgeContrast(image, [0.055, 0.96], 0.25), "no text over it").toBeLessThan(30);
  expect(measureEdgeContrast(image, [0.3, 0.96], 0.7), "the name beside it").toBeGreaterThan(100);
});

test("the viewer follows a moved photo, and shares it", async ({ app }) => {
  const jobId = await openNewJob(app);
  await addGeneratedPhoto(app, { jobId, role: "extra" });
  await addGeneratedPhoto(app, { jobId, role: "extra" }, { width: 402, height: 300 });
  await app.tap("Extra photo 2");
  await app.tap("Move Extra photo");
  await app.tap("Make it a new Before");
  await expect(app.getText(/^1 of 2/)).toBeVisible();

  const { name, bytes } = await app.captureSharedFile(() => app.tap("Share photo"));
  expect(name).toBe("Before photo - Bright Line Exterior Care.jpg");
  expect((await sharp(bytes).metadata()).width).toBe(402);
});
