import QRCode from "qrcode";

// The blank border that the QR standard requires, in modules.
const QUIET_ZONE_SIZE = 4;

/** A scalable SVG of `text`. It is black on white in every theme, as scanners expect. */
export const buildQrSvg = (text) => {
  const { size, data } = QRCode.create(text).modules;
  const runPaths = [];
  for (let rowIndex = 0; rowIndex < size; rowIndex += 1) {
    const rowText = data.slice(rowIndex * size, (rowIndex + 1) * size).join("");
    for (const { index, 0: run } of rowText.matchAll(/1+/g)) {
      const origin = `${index + QUIET_ZONE_SIZE} ${rowIndex + QUIET_ZONE_SIZE}`;
      runPaths.push(`M${origin}h${run.length}v1h-${run.length}z`);
    }
  }
  const side = size + 2 * QUIET_ZONE_SIZE;
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${side} ${side}">` +
    `<rect width="${side}" height="${side}" fill="#fff"/>` +
    `<path d="${runPaths.join("")}" fill="#000"/></svg>`
  );
};
