import { extractImages, extractText, getDocumentProxy } from "unpdf";

// PDF.js calls this Node 21 method for each font, and otherwise skips the page's images.
// eslint-disable-next-line no-extend-native
ArrayBuffer.prototype.transferToFixedLength ??= function transferToFixedLength(byteLength) {
  return this.slice(0, byteLength);
};

/**
 * Resolves to `{ text, pageTexts, images, pageSize }`. Whitespace is collapsed, `pageSize` is
 * `[width, height]` in points, and each image is `{ pageNumber, width, height, channels, data }`
 * with raw pixels.
 */
const readPdf = async (bytes) => {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const pageTexts = (await extractText(pdf)).text.map((text) => text.replace(/\s+/g, " "));
  const images = [];
  for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber++) {
    for (const image of await extractImages(pdf, pageNumber)) images.push({ ...image, pageNumber });
  }
  const pageSize = (await pdf.getPage(1)).view.slice(2).map(Math.floor);
  return { text: pageTexts.join(" "), pageTexts, images, pageSize };
};

export default readPdf;
