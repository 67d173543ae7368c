import { Text } from "react-native-svg";
import { FONT_FAMILIES } from "../../../assets/theme/index.js";
import { LINE_HEIGHT_RATIO } from "../../../helpers/textMeasurement.js";

// Half of Inter's cap height. The platforms disagree on alignmentBaseline.
const BASELINE_OFFSET_RATIO = 0.36;

/** Lines of bold SVG text, centered vertically on `centerY`. */
const SvgTextLines = ({ lines, centerY, fontSize, ...props }) =>
  lines.map((line, index) => {
    const lineOffset = (index - (lines.length - 1) / 2) * LINE_HEIGHT_RATIO;
    return (
      <Text
        key={index}
        y={centerY + (lineOffset + BASELINE_OFFSET_RATIO) * fontSize}
        fontFamily={FONT_FAMILIES.bold}
        fontSize={fontSize}
        {...props}
      >
        {line}
      </Text>
    );
  });

export default SvgTextLines;
