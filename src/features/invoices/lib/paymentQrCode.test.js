import QRCode from "qrcode";
import sharp from "sharp";
import { buildQrSvg } from "./paymentQrCode.js";

const readPixels = (imageBytes) => sharp(imageBytes).removeAlpha().raw().toBuffer();

test.each(["https://venmo.com/u/bright-line", 'https://example.com/pay?to=<A&B>"é"'])(
  "the SVG of %s has the pixels of the library's own PNG",
  async (link) => {
    const expectedPixels = await readPixels(await QRCode.toBuffer(link, { scale: 1 }));
    expect(await readPixels(Buffer.from(buildQrSvg(link)))).toEqual(expectedPixels);
  },
);
