import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { createThemedStyles, RADII, useTheme } from "../../assets/theme/index.js";
import AppText from "../primitives/AppText.js";

const FIGURE_PROPS = {
  variant: "figure",
  isTabular: true,
  numberOfLines: 1,
  adjustsFontSizeToFit: true,
  maxFontSizeMultiplier: 1.5,
};
const TITLE_PROPS = { variant: "title", numberOfLines: 3, maxFontSizeMultiplier: 1.6 };

/** A `label` above a `figure` (a formatted number) or a `title`. At most one on a screen. */
const HeroCard = ({ label, figure, title, detail, children }) => {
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
      <AppText variant="label" color="onPrimary">
        {label}
      </AppText>
      <AppText color="onPrimary" {...(figure ? FIGURE_PROPS : TITLE_PROPS)}>
        {figure ?? title}
      </AppText>
      <AppText variant={figure ? "secondary" : "body"} color="onPrimary" numberOfLines={5}>
        {detail}
      </AppText>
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
    // No lighter than the gradient's start, where white text has a 4.7:1 contrast.
    backgroundColor: colors.primary,
  },
}));
