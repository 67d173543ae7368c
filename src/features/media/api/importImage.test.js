import { crc32 } from "node:zlib";
import sharp from "sharp";
import { writePickedFile } from "../../../../dev/testing/imageFixtures.js";
import { createTestServices } from "../../../../dev/testing/testServices.js";
import { importImage, RECEIPT_ENCODING } from "./importImage.js";

let services;

beforeEach(async () => {
  services = await createTestServices();
});

const createPngBytes = (width, height) =>
  sharp({ create: { width, height, channels: 3, background: "white" } })
    .png()
    .toBuffer();

test("rejects a 20,000 by 20,000 PNG without decoding it", async () => {
  const bytes = await createPngBytes(1, 1);
  bytes.writeUInt32BE(20_000, 16);
  bytes.writeUInt32BE(20_000, 20);
  bytes.writeUInt32BE(crc32(bytes.subarray(12, 29)), 29);
  const encodeImage = jest.spyOn(services.imageProcessor, "encodeImage");

  await expect(importImage(services, await writePickedFile(services, bytes))).rejects.toMatchObject(
    {
      code: "IMAGE_TOO_LARGE",
      userMessage: "That image is too large. The limit is 120 megapixels.",
    },
  );
  expect(encodeImage).not.toHaveBeenCalled();
});

test.each([
  [1080, 12_000, 1080, 12_000],
  [600, 9000, 600, 9000],
  [1440, 6000, 1080, 4500],
  [3024, 4032, 1536, 2048],
])(
  "a receipt of %i by %i is stored at %i by %i",
  async (sourceWidth, sourceHeight, width, height) => {
    const uri = await writePickedFile(services, await createPngBytes(sourceWidth, sourceHeight));
    expect(await importImage(services, uri, RECEIPT_ENCODING)).toMatchObject({ width, height });
  },
);
