import { memo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Path, Polyline } from "react-native-svg";
import { createThemedStyles, RADII, useTheme } from "../../../assets/theme/index.js";
import { AppText, useLayoutSize } from "../../../components/index.js";
import { fitRouteToViewport } from "../lib/routeGeometry.js";

const PADDING = 24;
const GRID_SPACING = 32;

const listGridOffsets = (length) =>
  Array.from(
    { length: Math.floor(length / GRID_SPACING) },
    (_, index) => (index + 1) * GRID_SPACING,
  );

const buildGridPath = ({ width, height }) =>
  [
    ...listGridOffsets(width).map((x) => `M${x} 0V${height}`),
    ...listGridOffsets(height).map((y) => `M0 ${y}H${width}`),
  ].join("");

const RouteLine = ({ points }) => {
  const { colors } = useTheme();
  const [start, end] = [points[0], points.at(-1)];
  return (
    <>
      <Polyline
        points={points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(" ")}
        fill="none"
        stroke={colors.brand}
        strokeWidth={4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle
        cx={start.x}
        cy={start.y}
        r={5}
        fill={colors.surface}
        stroke={colors.text}
        strokeWidth={3}
      />
      <Circle cx={end.x} cy={end.y} r={14} fill={colors.brand} opacity={0.25} />
      <Circle
        cx={end.x}
        cy={end.y}
        r={7}
        fill={colors.primary}
        stroke={colors.onPrimary}
        strokeWidth={2}
      />
    </>
  );
};

/** Draws an encoded route north up, in true proportions. `style` gives it its height. */
const RouteMap = ({ routePolyline, style }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const [size, handleLayout] = useLayoutSize();

  return (
    <View
      accessible
      role="img"
      aria-label={routePolyline ? "Route of the trip" : "No route yet"}
      onLayout={handleLayout}
      style={[styles.canvas, style]}
    >
      {size ? (
        <Svg {...size} style={StyleSheet.absoluteFill}>
          <Path d={buildGridPath(size)} stroke={colors.border} strokeOpacity={0.6} />
          {routePolyline ? (
            <RouteLine points={fitRouteToViewport(routePolyline, { ...size, padding: PADDING })} />
          ) : null}
        </Svg>
      ) : null}
      {routePolyline ? null : (
        <AppText variant="secondary" color="textMuted" isCentered>
          Your route appears here as you drive.
        </AppText>
      )}
    </View>
  );
};

export default memo(RouteMap);

const useStyles = createThemedStyles(({ colors }) => ({
  canvas: {
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
}));
