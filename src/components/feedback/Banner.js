import { View } from "react-native";
import { createThemedStyles, RADII, useTheme } from "../../assets/theme/index.js";
import WrappingRow from "../layout/WrappingRow.js";
import AppText from "../primitives/AppText.js";
import Icon from "../primitives/Icon.js";
import TextButton from "../primitives/TextButton.js";

/** An inline notice. `action` is `{ label, onPress }`. */
const Banner = ({ tone = "info", icon = "information-circle", title, message, action }) => {
  const styles = useStyles();
  const { background, text } = useTheme().tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} size={18} tone={tone} />
      <WrappingRow
        minTextWidth={140}
        trailing={action ? <TextButton color="text" style={styles.action} {...action} /> : null}
        style={styles.content}
      >
        {title ? (
          <AppText variant="label" style={{ color: text }}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" style={{ color: text }}>
          {message}
        </AppText>
      </WrappingRow>
    </View>
  );
};

export default Banner;

const useStyles = createThemedStyles(({ colors }) => ({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingLeft: 12,
    paddingRight: 10,
    paddingVertical: 10,
    borderRadius: RADII.field,
  },
  content: { flex: 1, rowGap: 8 },
  action: { paddingHorizontal: 12, borderRadius: 10, backgroundColor: colors.surface },
}));
