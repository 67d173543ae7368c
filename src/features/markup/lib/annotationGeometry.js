import { clampNumber } from "../../../helpers/numbers.js";
import { estimateTextWidth, LINE_HEIGHT_RATIO, wrapText } from "../../media/lib/textLayout.js";

// Everything here is in pixels of `image`, which is `{ width, height }`.

const ARROWHEAD_ANGLE = Math.PI / 6;
const ELLIPSE_SEGMENT_COUNT = 24;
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
  const lines = wrapText(text, fontSize, 0.94 * image.width - 2 * padding);
  const width = Math.max(...lines.map((line) => estimateTextWidth(line, fontSize))) + 2 * padding;
  const height = lines.length * fontSize * LINE_HEIGHT_RATIO + padding;
  if (width > image.width || height > image.height) {
    return computeTextLayout({ text, points: [center] }, image, fontSize * 0.8);
  }
  const x = clampNumber(center[0] - width / 2, 0, image.width - width);
  const y = clampNumber(center[1] - height / 2, 0, image.height - height);
  return { lines, fontSize, box: { x, y, width, height } };
};

// The polyline along which an annotation is drawn; for text, the diagonal of its box.
const listOutlinePoints = (annotation, image) => {
  if (annotation.type === "text") {
    const { x, y, width, height } = computeTextLayout(annotation, image).box;
    return [
      [x, y],
      [x + width, y + height],
    ];
  }
  if (annotation.type !== "circle") return annotation.points;
  const { cx, cy, rx, ry } = computeEllipse(annotation);
  return Array.from({ length: ELLIPSE_SEGMENT_COUNT + 1 }, (_, index) => {
    const angle = (2 * Math.PI * index) / ELLIPSE_SEGMENT_COUNT;
    return [cx + rx * Math.cos(angle), cy + ry * Math.sin(angle)];
  });
};

/** The box that shows a selection, and by which the annotation is dragged. */
export const computeSelectionBounds = (annotation, image) => {
  const { hitTolerance, tapTolerance } = getMetrics(image, annotation.zoom);
  const isLine = annotation.type === "arrow" || annotation.type === "blur";
  return computeBounds(listOutlinePoints(annotation, image), isLine ? hitTolerance : tapTolerance);
};

export const isInSelectionBounds = (annotation, [pointX, pointY], image) => {
  const { x, y, width, height } = computeSelectionBounds(annotation, image);
  return pointX >= x && pointX <= x + width && pointY >= y && pointY <= y + height;
};

const computeSegmentDistance = (point, start, end) => {
  const [dx, dy] = [end[0] - start[0], end[1] - start[1]];
  const projection = (point[0] - start[0]) * dx + (point[1] - start[1]) * dy;
  const fraction = clampNumber(projection / (dx * dx + dy * dy || 1), 0, 1);
  return computeDistance(point, [start[0] + fraction * dx, start[1] + fraction * dy]);
};

const isAnnotationHit = (annotation, point, image, viewZoom) => {
  if (annotation.type === "text") return isInSelectionBounds(annotation, point, image);
  const { hitTolerance } = getMetrics(image, Math.min(viewZoom, annotation.zoom ?? 1));
  return listOutlinePoints(annotation, image).some(
    (start, index, points) =>
      computeSegmentDistance(point, start, points[index + 1] ?? start) <= hitTolerance,
  );
};

export const isBlur = ({ type }) => type === "blur";

/** The index of the topmost annotation at `point`, or -1. Blur is drawn under the others. */
export const findAnnotationIndex = (annotations, point, image, viewZoom) => {
  const hits = annotations.filter((annotation) =>
    isAnnotationHit(annotation, point, image, viewZoom),
  );
  return annotations.indexOf(hits.findLast((annotation) => !isBlur(annotation)) ?? hits.at(-1));
};

/** Translates an annotation by `[dx, dy]`, stopping where one of its points meets an edge. */
export const moveAnnotation = (annotation, [dx, dy], image) => {
  const { x, y, width, height } = computeBounds(annotation.points);
  const offsetX = clampNumber(dx, -x, image.width - x - width);
  const offsetY = clampNumber(dy, -y, image.height - y - height);
  return {
    ...annotation,
    points: annotation.points.map((point) => [point[0] + offsetX, point[1] + offsetY]),
  };
};
