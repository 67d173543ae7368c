import { ANNOTATION_COLORS } from "../../../src/features/markup/constants.js";
import { BUSINESS } from "../catalog.js";

export const LOGO_SIZE = { width: 256, height: 256 };
export const LOGO_SVG = `
  <rect width="256" height="256" rx="60" fill="${BUSINESS.brandColor}"/>
  <path d="M128 44c34 44 58 74 58 108a58 58 0 0 1-116 0c0-34 24-64 58-108Z" fill="#FFF"/>
  <path d="M98 152a30 30 0 0 0 30 30" fill="none" stroke="${BUSINESS.brandColor}" stroke-width="11"
    stroke-linecap="round"/>`;

export const RECEIPT_EXPENSE = {
  category: "supplies",
  vendor: "ProWash Supply",
  amountCents: 6_817,
};
const RECEIPT_ROWS = [
  ["Degreaser, 1 gal", "28.99"],
  ["Turbo nozzle", "24.50"],
  ["O-ring kit", "9.48"],
  ["Sales tax", "5.20"],
  ["TOTAL", "68.17"],
];
const drawReceiptRow = ([label, amount], index) =>
  `<text x="170" y="${360 + index * 70}">${label}</text>
   <text x="580" y="${360 + index * 70}" text-anchor="end">${amount}</text>`;

export const RECEIPT_SIZE = { width: 750, height: 1000 };
export const RECEIPT_SVG = `
  <rect width="750" height="1000" fill="#6B5440"/>
  <g transform="rotate(-2 375 500)" font-family="monospace" font-size="26" fill="#2A2A2E">
    <rect x="142" y="82" width="490" height="860" opacity="0.4"/>
    <rect x="130" y="70" width="490" height="860" fill="#FAF8F2"/>
    <text x="375" y="180" font-size="42" font-weight="bold" text-anchor="middle">PROWASH SUPPLY</text>
    <text x="375" y="230" text-anchor="middle">Fairview, TX</text>
    <path d="M170 290H580M170 598H580" stroke="#2A2A2E" stroke-width="2" stroke-dasharray="8 6"/>
    ${RECEIPT_ROWS.map(drawReceiptRow).join("")}
    <path d="M210 770H540" stroke="#2A2A2E" stroke-width="80" stroke-dasharray="4 5 9 3 3 7 6 4"/>
    <text x="375" y="870" text-anchor="middle">THANK YOU</text>
  </g>`;

export const ANNOTATIONS = [
  {
    type: "circle",
    color: "red",
    points: [
      [270, 670],
      [530, 830],
    ],
  },
  {
    type: "arrow",
    color: "red",
    points: [
      [760, 610],
      [550, 710],
    ],
  },
  { type: "text", color: "red", text: "Crack was there", points: [[830, 550]] },
];

/** ANNOTATIONS, as the markup editor flattens them. */
export const ANNOTATIONS_SVG = `
  <g fill="none" stroke="${ANNOTATION_COLORS.red.fill}" stroke-width="12" stroke-linecap="round"
    stroke-linejoin="round">
    <ellipse cx="400" cy="750" rx="130" ry="80"/><path d="M760 610L550 710m30-48l-30 48 56 7"/>
  </g>
  <rect x="620" y="510" width="420" height="80" rx="18" fill="${ANNOTATION_COLORS.red.fill}"/>
  <text x="830" y="566" font-size="44" font-weight="bold" fill="#FFF" text-anchor="middle">Crack was there</text>`;

const buildCursiveStroke = (startX, pointCount) =>
  Array.from({ length: pointCount }, (_, index) => {
    const amplitude = index < 12 ? 42 : 11 + 7 * Math.sin(index / 4.3);
    const offsetY = amplitude * Math.cos(index / 1.6);
    return { x: startX + index * 2.6 + 9 * Math.sin(index / 1.6) - offsetY / 3, y: 80 + offsetY };
  });

export const SIGNATURE_STROKES = [
  buildCursiveStroke(40, 44),
  buildCursiveStroke(185, 62),
  [
    { x: 50, y: 134 },
    { x: 200, y: 120 },
    { x: 360, y: 124 },
  ],
];
