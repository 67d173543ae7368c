import Ionicons from "@expo/vector-icons/Ionicons";
import { useTheme } from "../../assets/theme/index.js";

/** A decorative Ionicon. `color` is a key of the theme's colors; `tone` overrides it. */
const Icon = ({ name, size = 20, color = "text", tone, style }) => {
  const { colors, tones } = useTheme();
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
      style={style}
    />
  );
};

export default Icon;
