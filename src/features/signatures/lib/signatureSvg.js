export const STROKE_WIDTH = 3;

// The color on paper. Screens draw the path in the theme's text color.
const PRINT_COLOR = "#111827";
// A smaller view box would enlarge a short stroke to fill the space of a whole signature.
const MIN_VIEW_BOX_SIZE = { x: 180, y: 70 };
const SVG_PATTERN = /viewBox="([\d .-]+)"[^>]*><path d="(M[MQL\d .]+)"/;

const formatPoint = ({ x, y }) => `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

/** SVG path data: quadratic curves between the midpoints of `points`. One point draws a dot. */
export const buildStrokePath = (points) => {
  const curves = points.slice(1, -1).map((point, index) => {
    const nextPoint = points[index + 2];
    const midpoint = { x: (point.x + nextPoint.x) / 2, y: (point.y + nextPoint.y) / 2 };
    return `Q${formatPoint(point)} ${formatPoint(midpoint)}`;
  });
  return `M${formatPoint(points[0])}${curves.join("")}L${formatPoint(points.at(-1))}`;
};

const computeAxisRange = (points, axis) => {
  const min = points.reduce((value, point) => Math.min(value, point[axis]), Infinity);
  const max = points.reduce((value, point) => Math.max(value, point[axis]), -Infinity);
  const size = Math.max(Math.ceil(max - min) + 2 * STROKE_WIDTH, MIN_VIEW_BOX_SIZE[axis]);
  return [Math.round((min + max - size) / 2), size];
};

/** A self-contained SVG document, cropped to `strokes`, with a transparent background. */
export const buildSignatureSvg = (strokes) => {
  const points = strokes.flat();
  const [left, width] = computeAxisRange(points, "x");
  const [top, height] = computeAxisRange(points, "y");
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="${left} ${top} ${width} ${height}">` +
    `<path d="${strokes.map(buildStrokePath).join("")}" fill="none" stroke="${PRINT_COLOR}" ` +
    `stroke-width="${STROKE_WIDTH}" stroke-linecap="round" stroke-linejoin="round"/></svg>`
  );
};

/** Returns `{ viewBox, pathData }` of buildSignatureSvg's output, or null for other text. */
export const parseSignatureSvg = (svg) => {
  const match = SVG_PATTERN.exec(svg);
  return match && { viewBox: match[1], pathData: match[2] };
};
