import { createAppJob } from "../dev/testing/jobFixtures.js";
import { expect, test } from "./support/test.js";

let jobId;

test.beforeEach(async ({ app }) => {
  await app.launch();
  jobId = await createAppJob(app, { templateId: "house-cleaning" });
  await app.callApi("jobApi.startJob", jobId);
  await app.navigate("JobDetail", { jobId });
});

const takePhotos = async (app, photoCount) => {
  for (let index = 0; index < photoCount; index++) await app.tap("Take photo");
};

test("tap budget: ten Befores from the job", async ({ app, page }) => {
  const tapCount = await app.countTaps(async () => {
    await app.tap("Take Befores");
    await takePhotos(app, 10);
    await app.tap("Done");
  });

  await expect(app.getText("Photos · 10 Befores")).toBeVisible();
  expect(tapCount).toBeLessThanOrEqual(12);
  await expect(app.getButton("Before photo 1")).toBeInViewport({ ratio: 1 });
  await expect(page.getByRole("checkbox").nth(4)).toBeInViewport({ ratio: 1 });
});

test("a reload in the middle of a run loses no shot", async ({ app, page }) => {
  await page.evaluate(() => {
    window.doneslip.deviceServices.imageProcessor.encodeImage = () => new Promise(() => {});
  });
  await app.tap("Take Befores");
  await takePhotos(app, 3);
  await expect(app.getText("Before 4")).toBeVisible();
  expect(await app.queryRows("SELECT id FROM photos")).toEqual([]);

  await app.reload();
  await expect.poll(() => app.queryRows("SELECT id FROM photos")).toHaveLength(3);
});

test("Afters lie under their Befores, with skip, back and retake", async ({ app }) => {
  const listPairs = async () => (await app.callApi("photoApi.listJobPhotos", jobId)).pairs;
  const viewfinder = app.getByRole("img", /^Viewfinder/);
  await app.tap("Take Befores");
  await takePhotos(app, 3);
  await app.tap("Retake");
  await app.tap("Zoom in");
  await takePhotos(app, 1);
  await app.tap("Done");

  await app.tap("Take Afters");
  await app.getButton("Skip").dblclick({ delay: 40 });
  await expect(app.getText("After 2 of 3")).toBeVisible();
  await expect(app.getByRole("img", "Before photo to match")).toHaveAttribute(
    "src",
    new RegExp((await listPairs())[1].before.originalFile),
  );
  await app.callService("appState.setState", "background");
  await expect(viewfinder).toBeHidden();
  await app.callService("appState.setState", "active");
  await app.tap("Back");
  await takePhotos(app, 1);
  await app.tap("Skip");
  await takePhotos(app, 1);
  await app.tap("Retake");
  await takePhotos(app, 1);

  await expect(app.getText("1 After skipped")).toBeVisible();
  await expect
    .poll(listPairs)
    .toMatchObject([
      { after: { zoomLevel: 0 } },
      { after: null },
      { before: { zoomLevel: 1 }, after: { zoomLevel: 1 } },
    ]);
});

test("a problem gets photos and is shared as one picture", async ({ app }) => {
  await app.tap("Report a problem");
  await app.tap("Left behind", "radio");
  await app.fill("What you found", "Phone charger");
  await app.tap("Take photos");
  await takePhotos(app, 2);
  await app.tap("Done");

  const file = await app.captureSharedFile(() => app.tap("Share Phone charger"));
  expect(file.name).toBe("Left behind - Bright Line Exterior Care.jpg");
  await app.tap(/^Phone charger/);
  await app.tap("Delete problem");
  await expect(app.getByRole("dialog", "Delete this problem and its 2 photos?")).toBeVisible();
  await app.tap("Delete");
  await expect(app.getButton(/^Phone charger/)).toBeHidden();
  expect(await app.queryRows("SELECT id FROM photos")).toEqual([]);
});
