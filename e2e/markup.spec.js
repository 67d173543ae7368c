import { decodeImage, getColorDistance, measureEdgeContrast } from "../dev/testing/imagePixels.js";
import { createAppJob } from "../dev/testing/jobFixtures.js";
import { ANNOTATION_COLORS } from "../src/features/markup/constants.js";
import { addGeneratedPhoto, dragAcross } from "./support/photoFixtures.js";
import readPdf from "./support/readPdf.js";
import { expect, test } from "./support/test.js";

// Two identical plates of black and white bars, from 10% to 40% and from 60% to 90% of the width.
const PLATE_Y = 0.15;
const PLATES_SVG = [10, 60]
  .flatMap((left) =>
    Array.from(
      { length: 15 },
      (_, index) =>
        `<rect x="${left + 2 * index}%" y="12.5%" width="2%" height="5%" fill="${index % 2 ? "#000" : "#FFF"}" />`,
    ),
  )
  .join("");

const getCanvas = (app) => app.getByRole("img", /^Photo with/);

const hasColor = (image, point, color) =>
  getColorDistance(image, point, ANNOTATION_COLORS[color].fill) < 45;

const drawWithTool = async (app, tool, ...points) => {
  await app.tap(tool, "radio");
  await dragAcross(getCanvas(app), ...points);
};

const openEditor = async (app, imageOptions) => {
  await app.launch();
  const jobId = await createAppJob(app);
  await addGeneratedPhoto(
    app,
    { jobId, role: "before" },
    { svgContent: PLATES_SVG, ...imageOptions },
  );
  await app.navigate("JobDetail", { jobId });
  await app.tap("Before photo 1");
  await app.tap("Mark up Before photo");
};

const saveMarkup = async (app) => {
  await app.tap("Save");
  await expect(app.getButton("Mark up Before photo")).toBeVisible();
};

const readMarkedFile = async (app) =>
  (await app.queryRows("SELECT markedFile FROM photos"))[0].markedFile;

const readMarkedImage = async (app) =>
  decodeImage(
    await app.readFile(await app.callService("mediaStore.getUri", await readMarkedFile(app))),
  );

for (const [name, size, orientation] of [
  ["landscape", { width: 2400, height: 1600 }, 8],
  ["portrait", { width: 1200, height: 1600 }, 6],
]) {
  test(`the report PDF has the annotations, and neither the blurred plate nor EXIF, of a ${name} photo`, async ({
    app,
  }) => {
    await openEditor(app, { ...size, orientation, hasGps: true });
    await drawWithTool(app, "Blur", [0.1, PLATE_Y], [0.4, PLATE_Y]);
    await drawWithTool(app, "Arrow", [0.9, 0.9], [0.7, 0.7]);
    await app.tap("Blue", "radio");
    await drawWithTool(app, "Circle", [0.1, 0.6], [0.4, 0.9]);
    await app.tap("Yellow", "radio");
    await drawWithTool(app, "Text", [0.6, 0.4]);
    await app.fill("Text", "Crack was there");
    await app.tap("Add text");
    await saveMarkup(app);
    await app.tap("Back");
    await app.tap("Report PDF");
    const { bytes } = await app.captureSharedFile(() => app.tap("Share PDF"));

    const { images } = await readPdf(bytes);
    expect(images).toHaveLength(1);
    const [image] = images;
    expect(image.width / image.height).toBeCloseTo(size.width / size.height, 2);
    for (const y of [PLATE_Y - 0.02, PLATE_Y, PLATE_Y + 0.02]) {
      expect(measureEdgeContrast(image, [0.1, y], 0.4), "the blurred plate").toBeLessThan(12);
      expect(measureEdgeContrast(image, [0.6, y], 0.9), "the other plate").toBeGreaterThan(150);
    }
    expect(hasColor(image, [0.8, 0.8], "red"), "the arrow").toBe(true);
    expect(hasColor(image, [0.65, 0.65], "red"), "past the arrow's tip").toBe(false);
    expect(hasColor(image, [0.1, 0.75], "blue"), "the circle's left").toBe(true);
    expect(hasColor(image, [0.25, 0.9], "blue"), "the circle's bottom").toBe(true);
    expect(hasColor(image, [0.25, 0.75], "blue"), "the circle's center").toBe(false);
    expect(hasColor(image, [0.6, 0.429], "yellow"), "the label").toBe(true);
    expect(measureEdgeContrast(image, [0.5, 0.4], 0.7), "its letters").toBeGreaterThan(100);
    expect(bytes.toString("latin1")).not.toMatch(/Exif\0|FixtureCamera/);
  });
}

test("a small photo is enlarged, so that its text is sharp", async ({ app }) => {
  await openEditor(app, { width: 200, height: 150 });
  await app.tap("Yellow", "radio");
  await drawWithTool(app, "Text", [0.5, 0.5]);
  await app.fill("Text", "Crack was there");
  await app.tap("Add text");
  await saveMarkup(app);

  const image = await readMarkedImage(app);
  expect(image).toMatchObject({ width: 1000, height: 750 });
  expect(hasColor(image, [0.5, 0.535], "yellow"), "the label").toBe(true);
  expect(measureEdgeContrast(image, [0.4, 0.5], 0.6), "its letters").toBeGreaterThan(100);
});

test("a reopened annotation can be moved or deleted, and Remove markup returns to the original", async ({
  app,
}) => {
  await openEditor(app);
  await drawWithTool(app, "Arrow", [0.2, 0.4], [0.6, 0.4]);
  await drawWithTool(app, "Circle", [0.7, 0.6], [0.9, 0.9]);
  await drawWithTool(app, "Blur", [0.1, PLATE_Y], [0.4, PLATE_Y]);
  await app.tap("Undo");
  await saveMarkup(app);

  await app.tap("Mark up Before photo");
  await dragAcross(getCanvas(app), [0.7, 0.75]);
  await app.tap("Delete mark");
  await dragAcross(getCanvas(app), [0.3, 0.4]);
  await dragAcross(getCanvas(app), [0.3, 0.4], [0.3, 0.8]);
  await saveMarkup(app);

  const image = await readMarkedImage(app);
  expect(hasColor(image, [0.3, 0.8], "red"), "the moved arrow").toBe(true);
  expect(hasColor(image, [0.3, 0.4], "red"), "its previous position").toBe(false);
  expect(hasColor(image, [0.7, 0.75], "red"), "the deleted circle").toBe(false);
  expect(measureEdgeContrast(image, [0.1, PLATE_Y], 0.4), "the undone blur").toBeGreaterThan(150);

  await app.tap("Mark up Before photo");
  await app.tap("Remove markup");
  await app.tap("Remove");
  await expect(app.getButton("Mark up Before photo")).toBeVisible();
  expect(await readMarkedFile(app)).toBeNull();
});

test("a pinch draws nothing, and a zoomed brush blurs only the area under it", async ({
  app,
  page,
}) => {
  await openEditor(app);
  const getZoom = async () => (await getCanvas(app).boundingBox()).width / 390;
  await app.tap("Blur", "radio");
  const session = await page.context().newCDPSession(page);
  for (const offset of [30, 50, 70, 90, 110]) {
    await session.send("Input.dispatchTouchEvent", {
      type: offset === 30 ? "touchStart" : "touchMove",
      touchPoints: [-offset, offset].map((x, id) => ({ id, x: 195 + x, y: 360 })),
    });
  }
  await session.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  await expect.poll(getZoom).toBeGreaterThan(1.3);
  await expect(getCanvas(app)).toHaveAccessibleName("Photo with 0 marks");

  await drawWithTool(app, "Zoom", [0.5, 0.5]);
  await expect.poll(getZoom).toBe(1);
  await drawWithTool(app, "Zoom", [0.2, PLATE_Y]);
  await expect.poll(getZoom).toBeCloseTo(3, 4);
  await drawWithTool(app, "Blur", [0.16, PLATE_Y], [0.4, PLATE_Y]);
  await saveMarkup(app);

  const image = await readMarkedImage(app);
  expect(measureEdgeContrast(image, [0.16, PLATE_Y], 0.4), "under the brush").toBeLessThan(12);
  expect(measureEdgeContrast(image, [0.16, PLATE_Y + 0.023], 0.4), "beside it").toBeGreaterThan(
    150,
  );
});

test("a failed flattening saves nothing, keeps the annotations, and a retry reaches the shared pair", async ({
  app,
  page,
}) => {
  await openEditor(app);
  await drawWithTool(app, "Blur", [0.6, PLATE_Y], [0.9, PLATE_Y]);
  await page.evaluate(() => {
    const { imageProcessor } = window.doneslip.deviceServices;
    const { captureSvg } = imageProcessor;
    imageProcessor.captureSvg = async () => {
      imageProcessor.captureSvg = captureSvg;
      throw new Error("Injected failure");
    };
  });

  await app.tap("Save");
  await expect(app.getText(/nothing was saved/)).toBeVisible();
  expect(await readMarkedFile(app)).toBeNull();
  await app.tap("Close");
  await app.tap("Keep editing");
  await saveMarkup(app);

  const [slot] = await app.queryRows("SELECT jobId, pairId FROM photos");
  await addGeneratedPhoto(app, { ...slot, role: "after" });
  await app.tap("Share as one picture");
  await expect(app.getText("The After photo isn't blurred")).toBeVisible();
  const { bytes } = await app.captureSharedFile(() => app.tap("Share anyway"));
  const image = await decodeImage(bytes);
  // The 4:3 Before spans the image's width, under its 84 px label.
  const plateY = (84 + PLATE_Y * image.width * 0.75) / image.height;
  expect(measureEdgeContrast(image, [0.6, plateY], 0.9), "the blurred plate").toBeLessThan(12);
  expect(measureEdgeContrast(image, [0.1, plateY], 0.4), "the other plate").toBeGreaterThan(100);
});

test("a report asks before it shares a pair with a blur in only one photo", async ({ app }) => {
  await openEditor(app);
  await drawWithTool(app, "Blur", [0.6, PLATE_Y], [0.9, PLATE_Y]);
  await saveMarkup(app);
  const [slot] = await app.queryRows("SELECT jobId, pairId FROM photos");
  await addGeneratedPhoto(app, { ...slot, role: "after" });
  await app.navigate("DocumentPreview", { type: "report", id: slot.jobId });

  await app.tap("Share PDF");
  await expect(app.getText("The After photo isn't blurred")).toBeVisible();
  await app.tap("Go back");
  await expect(app.getText("5 of 5 free PDFs left this month.")).toBeVisible();
  expect(await app.callService("shareSheet.listSharedFiles")).toEqual([]);

  await app.tap("Share PDF");
  const { mimeType } = await app.captureSharedFile(() => app.tap("Share anyway"));
  expect(mimeType).toBe("application/pdf");
});
