import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { createThemedStyles, RADII, useTheme } from "../../assets/theme/index.js";

/** Text inside uses `color="onPrimary"`. At most one on a screen. */
const HeroCard = ({ children }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <LinearGradient
      colors={[colors.primary, colors.primaryDark]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.card}
    >
      <View style={styles.circle} />
      {children}
    </LinearGradient>
  );
};

export default HeroCard;

const useStyles = createThemedStyles(({ colors }) => ({
  card: { padding: 16, gap: 3, borderRadius: RADII.hero, overflow: "hidden" },
  circle: {
    position: "absolute",
    top: -80,
    right: -60,
    width: 170,
    height: 170,
    borderRadius: 85,
    backgroundColor: colors.brand,
    opacity: 0.35,
  },
}));
