import polyline from "@mapbox/polyline";
import { simulateDrive } from "../../../../dev/fakes/simulateDrive.js";
import { offsetFix } from "../../../../dev/testing/gpsFixtures.js";
import {
  extendRoutePolyline,
  fitRouteToViewport,
  MAX_LIVE_POINT_COUNT,
  simplifyRoutePolyline,
} from "./routeGeometry.js";

const VIEWPORT = { width: 300, height: 300, padding: 50 };

const fitFixes = (fixes) =>
  fitRouteToViewport(extendRoutePolyline("", fixes), VIEWPORT).map(({ x, y }) =>
    [x, y].map(Math.round),
  );

test.each([
  { latitude: 5, longitude: 10 },
  { latitude: 61.2, longitude: -149.9 },
  { latitude: -16.8, longitude: 179.995 },
])("draws 2 km east, then 1 km north, in true proportions from %j", (start) => {
  const corner = offsetFix(start, 2000, 90);
  expect(fitFixes([start, corner, offsetFix(corner, 1000)])).toEqual([
    [50, 200],
    [250, 200],
    [250, 100],
  ]);
});

test("centers a single point, and stores no route for it", () => {
  const fixes = [{ latitude: 38, longitude: -121 }];
  expect(fitFixes(fixes)).toEqual([[150, 150]]);
  expect(simplifyRoutePolyline(extendRoutePolyline("", fixes))).toBeNull();
});

test("a long route stays bounded and keeps both ends", () => {
  const { fixes } = simulateDrive({ miles: 120, startAt: 0 });
  let routePolyline = "";
  for (let offset = 0; offset < fixes.length; offset += 50) {
    routePolyline = extendRoutePolyline(routePolyline, fixes.slice(offset, offset + 50));
    expect(polyline.decode(routePolyline).length).toBeLessThanOrEqual(MAX_LIVE_POINT_COUNT);
  }
  const route = polyline.decode(simplifyRoutePolyline(routePolyline));
  expect(route[0][0]).toBeCloseTo(fixes[0].latitude, 4);
  expect(route.at(-1)[1]).toBeCloseTo(fixes.at(-1).longitude, 4);
});
