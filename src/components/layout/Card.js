import { View } from "react-native";
import { CARD_PADDING, createThemedStyles, RADII } from "../../assets/theme/index.js";
import Touchable from "../primitives/Touchable.js";

const Card = ({ gap = 10, style, ...props }) => {
  const Container = props.onPress ? Touchable : View;
  return <Container style={[useStyles().card, { gap }, style]} {...props} />;
};

export default Card;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: CARD_PADDING,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
