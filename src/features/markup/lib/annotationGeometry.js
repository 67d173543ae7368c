import { clampNumber } from "../../../helpers/numbers.js";
import {
  estimateTextWidth,
  LINE_HEIGHT_RATIO,
  wrapText,
} from "../../../helpers/textMeasurement.js";

// Everything here is in pixels of `image`, which is `{ width, height }`.

const ARROWHEAD_ANGLE = Math.PI / 6;
// A thinner line would not show at a report's printed size.
const MAX_LINE_ZOOM = 2;

/**
 * Sizes relative to the long side, so annotations look the same at any resolution. They shrink with
 * the view's `zoom`, which keeps their size under the finger.
 */
export const getMetrics = ({ width, height }, zoom = 1) => {
  const unit = Math.max(width, height) / 100;
  const touchUnit = unit / zoom;
  const lineUnit = unit / Math.min(zoom, MAX_LINE_ZOOM);
  return {
    strokeWidth: 1.1 * lineUnit,
    arrowheadLength: 5 * lineUnit,
    brushWidth: 8 * touchUnit,
    fontSize: 3.8 * unit,
    minPointSpacing: touchUnit / 2,
    tapTolerance: 2 * touchUnit,
    hitTolerance: 4.5 * touchUnit,
  };
};

export const computeDistance = ([x1, y1], [x2, y2]) => Math.hypot(x2 - x1, y2 - y1);

/** `{ x, y, width, height }` around `points`, enlarged by `padding` on each side. */
export const computeBounds = (points, padding = 0) => {
  const xs = points.map((point) => point[0]);
  const ys = points.map((point) => point[1]);
  const [x, y] = [Math.min(...xs) - padding, Math.min(...ys) - padding];
  return { x, y, width: Math.max(...xs) + padding - x, height: Math.max(...ys) + padding - y };
};

/** The ends of the two lines that form an arrow's head. */
export const computeArrowheadPoints = ({ points: [tail, tip], zoom }, image) => {
  const length = Math.min(
    getMetrics(image, zoom).arrowheadLength,
    computeDistance(tail, tip) * 0.6,
  );
  const angle = Math.atan2(tail[1] - tip[1], tail[0] - tip[0]);
  return [angle - ARROWHEAD_ANGLE, angle + ARROWHEAD_ANGLE].map((sideAngle) => [
    Math.round(tip[0] + length * Math.cos(sideAngle)),
    Math.round(tip[1] + length * Math.sin(sideAngle)),
  ]);
};

/** A straight horizontal or vertical drag still gives an open ellipse. */
export const computeEllipse = ({ points }) => {
  const { x, y, width, height } = computeBounds(points);
  const minRadius = Math.max(width, height) / 8;
  return {
    cx: x + width / 2,
    cy: y + height / 2,
    rx: Math.max(width / 2, minRadius),
    ry: Math.max(height / 2, minRadius),
  };
};

/** Wraps a text annotation, and shifts its `box` inside the image. */
export const computeTextLayout = (
  { text, points: [center] },
  image,
  fontSize = getMetrics(image).fontSize,
) => {
  const padding = 0.6 * fontSize;
  const lines = wrapText(text, 0.94 * image.width - 2 * padding, { fontSize });
  const width =
    Math.max(...lines.map((line) => estimateTextWidth(line, { fontSize }))) + 2 * padding;
  const height = lines.length * fontSize * LINE_HEIGHT_RATIO + padding;
  if (width > image.width || height > image.height) {
    return computeTextLayout({ text, points: [center] }, image, fontSize * 0.8);
  }
  const x = clampNumber(center[0] - width / 2, 0, image.width - width);
  const y = clampNumber(center[1] - height / 2, 0, image.height - height);
  return { lines, fontSize, box: { x, y, width, height } };
};

export const isBlur = ({ type }) => type === "blur";

/** Translates an annotation by `[dx, dy]`, stopping where it meets an edge. */
export const moveAnnotation = (annotation, [dx, dy], image) => {
  // A label's point can lie nearer to an edge than the center of the box that is drawn for it.
  const isText = annotation.type === "text";
  const { x, y, width, height } = isText
    ? computeTextLayout(annotation, image).box
    : computeBounds(annotation.points);
  const points = isText
    ? [[Math.round(x + width / 2), Math.round(y + height / 2)]]
    : annotation.points;
  const offsetX = clampNumber(dx, -x, image.width - x - width);
  const offsetY = clampNumber(dy, -y, image.height - y - height);
  return {
    ...annotation,
    points: points.map((point) => [point[0] + offsetX, point[1] + offsetY]),
  };
};
