import { Ellipse, Path, Rect } from "react-native-svg";
import { SvgTextLines } from "../../media/index.js";
import { ANNOTATION_COLORS, BLUR_COVER_COLOR } from "../constants.js";
import {
  computeArrowheadPoints,
  computeEllipse,
  computeTextLayout,
  getMetrics,
} from "../lib/annotationGeometry.js";

const LINE_PROPS = { fill: "none", strokeLinecap: "round", strokeLinejoin: "round" };

// The initial 0.1 px segment makes every platform draw a single point as a dot.
const buildPathData = ([start, ...points]) =>
  [`M${start} l0.1,0`, ...points.map((point) => `L${point}`)].join(" ");

const getStrokeProps = ({ color, zoom }, image) => ({
  ...LINE_PROPS,
  stroke: ANNOTATION_COLORS[color].fill,
  strokeWidth: getMetrics(image, zoom).strokeWidth,
});

const ArrowShape = ({ annotation, image }) => {
  const [leftPoint, rightPoint] = computeArrowheadPoints(annotation, image);
  const polylines = [annotation.points, [leftPoint, annotation.points[1], rightPoint]];
  return <Path d={polylines.map(buildPathData).join(" ")} {...getStrokeProps(annotation, image)} />;
};

const CircleShape = ({ annotation, image }) => (
  <Ellipse {...computeEllipse(annotation)} {...getStrokeProps(annotation, image)} />
);

const BlurShape = ({ annotation, image, stroke = BLUR_COVER_COLOR, widthRatio = 1 }) => (
  <Path
    d={buildPathData(annotation.points)}
    stroke={stroke}
    strokeWidth={getMetrics(image, annotation.zoom).brushWidth * widthRatio}
    {...LINE_PROPS}
  />
);

const TextShape = ({ annotation, image }) => {
  const { lines, fontSize, box } = computeTextLayout(annotation, image);
  const { fill, textFill } = ANNOTATION_COLORS[annotation.color];
  return (
    <>
      <Rect {...box} rx={0.4 * fontSize} fill={fill} />
      <SvgTextLines
        lines={lines}
        x={box.x + box.width / 2}
        centerY={box.y + box.height / 2}
        fontSize={fontSize}
        textAnchor="middle"
        fill={textFill}
      />
    </>
  );
};

const SHAPES_BY_TYPE = { arrow: ArrowShape, circle: CircleShape, blur: BlurShape, text: TextShape };

/** One annotation as SVG elements. A blur is only its opaque stroke: see AnnotationLayer. */
const AnnotationShape = (props) => {
  const Shape = SHAPES_BY_TYPE[props.annotation.type];
  return <Shape {...props} />;
};

export default AnnotationShape;
