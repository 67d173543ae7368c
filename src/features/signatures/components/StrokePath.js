import { Path } from "react-native-svg";
import { useTheme } from "../../../assets/theme/index.js";
import { STROKE_WIDTH } from "../lib/signatureSvg.js";

const StrokePath = ({ pathData }) => (
  <Path
    d={pathData}
    fill="none"
    stroke={useTheme().colors.text}
    strokeWidth={STROKE_WIDTH}
    strokeLinecap="round"
    strokeLinejoin="round"
  />
);

export default StrokePath;
