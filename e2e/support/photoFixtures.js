import { randomUUID } from "node:crypto";
import { createPhotoBytes } from "../../dev/testing/imageFixtures.js";

/** A file for `app.chooseFiles`. `imageOptions` is as for createPhotoBytes. */
export const createPhotoUpload = async (imageOptions) => ({
  name: "photo.jpg",
  mimeType: "image/jpeg",
  buffer: await createPhotoBytes(imageOptions),
});

/** Writes a generated image to the cache, where it persists across a reload. Resolves to its URI. */
export const writeGeneratedPhoto = async (app, imageOptions) =>
  app.writeCacheFile(`${randomUUID()}.jpg`, await createPhotoBytes(imageOptions));

/** Calls photoApi.addPhoto with `input` and a generated image. Resolves to `{ id, pairId }`. */
export const addGeneratedPhoto = async (app, input, imageOptions) =>
  app.callApi("photoApi.addPhoto", { ...input, uri: await writeGeneratedPhoto(app, imageOptions) });

/** Drags the mouse through `points`, each `[x, y]` as fractions of the box of `locator`. */
export const dragAcross = async (locator, ...points) => {
  const { mouse } = locator.page();
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const [start, ...path] = points.map((point) => [x + point[0] * width, y + point[1] * height]);
  await mouse.move(...start);
  await mouse.down();
  for (const point of path) await mouse.move(...point, { steps: 6 });
  await mouse.up();
};
