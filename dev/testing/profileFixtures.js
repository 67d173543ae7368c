import sharp from "sharp";

const LOGO_SVG = `<svg width="900" height="900">
  <circle cx="450" cy="450" r="330" fill="none" stroke="#0F5C8C" stroke-width="160"/>
</svg>`;

/** Resolves to a PNG of a ring on a transparent background. */
export const createLogoBytes = () => sharp(Buffer.from(LOGO_SVG)).png().toBuffer();
