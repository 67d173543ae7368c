import Svg, { Path, Rect } from "react-native-svg";
import { useTheme } from "../../../assets/theme/index.js";
import { useProfile } from "../../profile/index.js";

const SIZE = { width: 32, height: 40 };

// Path data for the brand-colored and the gray shapes of each theme's first page.
const THUMBNAIL_PATHS = {
  classic: {
    brand: "M10 5h12v2H10zM4 10h24v.7H4zM4 11.5h24v.7H4z",
    gray: "M4 15h10v1.5H4zM4 21h11.5v13H4zM16.5 21H28v13H16.5z",
  },
  modern: {
    brand: "M0 0h32v2H0zM4 5h4v4H4zM20 6h8v2h-8z",
    gray: "M4 12h24v6H4zM4 21h11.5v13H4zM16.5 21H28v13H16.5z",
  },
  bold: {
    brand: "M0 0h32v13H0zM16.5 21H28v2H16.5z",
    gray: "M0 13h32v4H0zM4 21h11.5v14H4zM16.5 23H28v12H16.5z",
  },
  minimal: {
    brand: "M4 6h3v1H4z",
    gray: "M11 6h9v1h-9zM11 12h13v2H11zM4 20h24v.6H4zM4 23h4v1H4zM11 23h8v9h-8zM20 23h8v9h-8z",
  },
};

const ThemeThumbnail = ({ themeName }) => {
  const { colors } = useTheme();
  const { brandColor } = useProfile();
  const { brand, gray } = THUMBNAIL_PATHS[themeName];
  return (
    <Svg aria-hidden {...SIZE}>
      <Rect {...SIZE} fill={colors.onPrimary} stroke={colors.strongBorder} />
      <Path d={gray} fill={colors.textMuted} opacity={0.4} />
      <Path d={brand} fill={brandColor} />
    </Svg>
  );
};

export default ThemeThumbnail;
