import { StyleSheet, View } from "react-native";
import { RADII, useTheme } from "../../assets/theme/index.js";
import AppText from "../primitives/AppText.js";
import Icon from "../primitives/Icon.js";
import TextButton from "../primitives/TextButton.js";

/** An inline notice. `action` is `{ label, onPress }`. */
const Banner = ({ tone = "info", icon = "information-circle", title, message, action }) => {
  const { background, text } = useTheme().tones[tone];
  return (
    <View style={[styles.banner, { backgroundColor: background }]}>
      <Icon name={icon} size={18} tone={tone} />
      <View style={styles.text}>
        {title ? (
          <AppText variant="label" style={{ color: text }}>
            {title}
          </AppText>
        ) : null}
        <AppText variant="secondary" style={{ color: text }}>
          {message}
        </AppText>
      </View>
      {action ? <TextButton color="text" {...action} /> : null}
    </View>
  );
};

export default Banner;

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 12,
    borderRadius: RADII.field,
  },
  text: { flex: 1, paddingVertical: 10 },
});
