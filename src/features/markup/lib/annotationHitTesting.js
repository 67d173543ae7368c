import { clampNumber } from "../../../helpers/numbers.js";
import {
  computeBounds,
  computeDistance,
  computeEllipse,
  computeTextLayout,
  getMetrics,
  isBlur,
} from "./annotationGeometry.js";

const ELLIPSE_SEGMENT_COUNT = 24;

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

/** The index of the topmost annotation at `point`, or -1. Blur is drawn under the others. */
export const findAnnotationIndex = (annotations, point, image, viewZoom) => {
  const hits = annotations.filter((annotation) =>
    isAnnotationHit(annotation, point, image, viewZoom),
  );
  return annotations.indexOf(hits.findLast((annotation) => !isBlur(annotation)) ?? hits.at(-1));
};
