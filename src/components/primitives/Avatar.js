import { memo } from "react";
import { createThemedStyles, RADII } from "../../assets/theme/index.js";
import { getInitials } from "../../helpers/text.js";
import AppText from "./AppText.js";

const Avatar = ({ name, size = 40 }) => (
  <AppText
    aria-hidden
    variant={size > 48 ? "subtitle" : "bodyStrong"}
    color="primaryText"
    allowFontScaling={false}
    style={[useStyles().circle, { width: size, height: size, lineHeight: size }]}
  >
    {getInitials(name)}
  </AppText>
);

export default memo(Avatar);

const useStyles = createThemedStyles(({ colors }) => ({
  circle: {
    flexShrink: 0,
    textAlign: "center",
    borderRadius: RADII.pill,
    backgroundColor: colors.primaryTint,
  },
}));
