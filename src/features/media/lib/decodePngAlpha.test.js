import sharp from "sharp";
import { createPhotoBytes } from "../../../../dev/testing/imageFixtures.js";
import decodePngAlpha from "./decodePngAlpha.js";

const SIZE = { width: 90, height: 70 };

test.each([
  ["srgb", true],
  ["srgb", false],
  ["rgb16", true],
  ["b-w", true],
])("matches libvips on %s with adaptiveFiltering %s", async (colorSpace, adaptiveFiltering) => {
  const photo = await createPhotoBytes(SIZE);
  const alpha = await sharp(photo).extractChannel(0).raw().toBuffer();
  const source = await sharp(photo)
    .joinChannel(alpha, { raw: { ...SIZE, channels: 1 } })
    .png()
    .toBuffer();
  const png = await sharp(source).toColourspace(colorSpace).png({ adaptiveFiltering }).toBuffer();
  expect(decodePngAlpha(png)).toEqual([...alpha]);
});

test("a PNG without an alpha channel has no values", async () => {
  expect(
    decodePngAlpha(
      await sharp(await createPhotoBytes(SIZE))
        .png()
        .toBuffer(),
    ),
  ).toEqual([]);
});
