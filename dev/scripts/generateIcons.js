// Renders the app's icons into src/assets/images. Run: node dev/scripts/generateIcons.js
import { fileURLToPath } from "node:url";
import sharp from "sharp";
import lightTheme from "../../src/assets/theme/lightTheme.js";

const { brand, primaryDark } = lightTheme.colors;

// A receipt with a check mark cut out of it, centered on the origin.
const buildLogo = (scale) => `
  <mask id="check" maskUnits="userSpaceOnUse" x="-512" y="-512" width="1024" height="1024">
    <rect x="-512" y="-512" width="1024" height="1024" fill="#fff"/>
    <g fill="none" stroke="#000" stroke-linecap="round" stroke-linejoin="round">
      <path d="M-112 -72l80 80 148-166" stroke-width="62"/>
      <path d="M-118 140h236" stroke-width="36"/>
    </g>
  </mask>
  <g transform="scale(${scale})">
    <path mask="url(#check)" fill="#fff" stroke="#fff" stroke-width="20" stroke-linejoin="round"
      d="M-222 -240a50 50 0 0 1 50-50h344a50 50 0 0 1 50 50v536l-74-52-74 52-74-52-74 52-74-52-74 52z"/>
  </g>`;

const buildBackground = (radius) => `
  <linearGradient id="fill" x2="1" y2="1">
    <stop stop-color="${brand}"/><stop offset="1" stop-color="${primaryDark}"/>
  </linearGradient>
  <rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="url(#fill)"/>`;

const ICONS = [
  { name: "icon", size: 1024, content: buildBackground(0) + buildLogo(1.08) },
  { name: "adaptive-icon", size: 1024, content: buildLogo(0.74) },
  { name: "splash-icon", size: 512, content: buildBackground(230) + buildLogo(1.08) },
  { name: "notification-icon", size: 96, content: buildLogo(1.5) },
];

for (const { name, size, content } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="-512 -512 1024 1024">${content}</svg>`;
  const outputUrl = new URL(`../../src/assets/images/${name}.png`, import.meta.url);
  await sharp(Buffer.from(svg)).resize(size).png().toFile(fileURLToPath(outputUrl));
}
