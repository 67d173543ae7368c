import { StyleSheet } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { useTheme } from "../../../assets/theme/index.js";

const buildPath = (points) =>
  `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;

/**
 * Each of `amounts` lies at the center of an equal column; the last segment is dotted.
 * `verticalInset` separates the first and last of `ticks` from the edges.
 */
const RevenueLine = ({ amounts, ticks, selectedIndex, width, height, verticalInset }) => {
  const { colors, isDark } = useTheme();
  const lineColor = isDark ? colors.primaryText : colors.brand;
  const getY = (cents) =>
    verticalInset + ((ticks[0] - cents) / (ticks[0] - ticks.at(-1))) * (height - 2 * verticalInset);
  const points = amounts.map((cents, index) => ({
    x: ((index + 0.5) * width) / amounts.length,
    y: getY(cents),
  }));
  const completedPoints = points.slice(0, -1);
  const baselinePoints = [completedPoints.at(-1), points[0]].map(({ x }) => ({ x, y: getY(0) }));
  const selectedPoint = points[selectedIndex];
  const lineProps = {
    fill: "none",
    stroke: lineColor,
    strokeWidth: 2.5,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  };

  return (
    <Svg aria-hidden width={width} height={height} style={styles.canvas}>
      {ticks.map((cents) => (
        <Path
          key={cents}
          d={`M0 ${getY(cents)}H${width}`}
          stroke={cents === 0 ? colors.strongBorder : colors.border}
        />
      ))}
      <Path
        d={`${buildPath([...completedPoints, ...baselinePoints])}Z`}
        fill={colors.brand}
        fillOpacity={0.14}
      />
      <Path
        d={`M${selectedPoint.x} ${verticalInset}V${height - verticalInset}`}
        stroke={colors.strongBorder}
      />
      <Path d={buildPath(completedPoints)} {...lineProps} />
      <Path d={buildPath(points.slice(-2))} strokeDasharray="1 5" {...lineProps} />
      <Circle
        cx={selectedPoint.x}
        cy={selectedPoint.y}
        r={6}
        fill={lineColor}
        stroke={colors.surface}
        strokeWidth={2}
      />
    </Svg>
  );
};

export default RevenueLine;

const styles = StyleSheet.create({ canvas: { position: "absolute" } });
