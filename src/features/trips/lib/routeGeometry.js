import polyline from "@mapbox/polyline";
import simplify from "simplify-js";

// A route is an array of [latitude, longitude] pairs. It is only drawn: miles never come from it.

const METERS_PER_DEGREE = 111_195;
const MIN_TOLERANCE_METERS = 5;
const MAX_SIMPLIFIED_POINT_COUNT = 150;
export const MAX_LIVE_POINT_COUNT = 2 * MAX_SIMPLIFIED_POINT_COUNT;
// A shorter route is not enlarged further, which would draw GPS noise as a drive.
const MIN_VIEWPORT_METERS = 200;

/** Equirectangular projection to meters from the first point. `y` increases southward. */
const projectRoute = (route) => {
  const [originLatitude, originLongitude] = route[0];
  const longitudeScale = Math.cos((originLatitude * Math.PI) / 180);
  return route.map(([latitude, longitude], index) => {
    const longitudeOffset = ((longitude - originLongitude + 540) % 360) - 180;
    return {
      index,
      x: longitudeOffset * longitudeScale * METERS_PER_DEGREE,
      y: (originLatitude - latitude) * METERS_PER_DEGREE,
    };
  });
};

const simplifyRoute = (route, toleranceMeters = MIN_TOLERANCE_METERS) => {
  const points = simplify(projectRoute(route), toleranceMeters, true);
  return points.length > MAX_SIMPLIFIED_POINT_COUNT
    ? simplifyRoute(route, toleranceMeters * 2)
    : points.map(({ index }) => route[index]);
};

/** Appends `fixes` to an encoded route. Its length is bounded, and so is the cost of each call. */
export const extendRoutePolyline = (routePolyline, fixes) => {
  if (fixes.length === 0) return routePolyline;
  const route = [
    ...polyline.decode(routePolyline),
    ...fixes.map(({ latitude, longitude }) => [latitude, longitude]),
  ];
  return polyline.encode(route.length > MAX_LIVE_POINT_COUNT ? simplifyRoute(route) : route);
};

/** The form in which a trip stores its route; null when there is no line to draw. */
export const simplifyRoutePolyline = (routePolyline) => {
  const route = polyline.decode(routePolyline);
  return route.length < 2 ? null : polyline.encode(simplifyRoute(route));
};

const measureExtent = (values) => {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return { center: (min + max) / 2, size: Math.max(max - min, MIN_VIEWPORT_METERS) };
};

/** The `{ x, y }` pixels of a non-empty route, centered, north up, at one scale for both axes. */
export const fitRouteToViewport = (routePolyline, { width, height, padding }) => {
  const points = projectRoute(polyline.decode(routePolyline));
  const xExtent = measureExtent(points.map(({ x }) => x));
  const yExtent = measureExtent(points.map(({ y }) => y));
  const scale = Math.min(
    (width - 2 * padding) / xExtent.size,
    (height - 2 * padding) / yExtent.size,
  );
  return points.map(({ x, y }) => ({
    x: width / 2 + (x - xExtent.center) * scale,
    y: height / 2 + (y - yExtent.center) * scale,
  }));
};
