import { View } from "react-native";
import { createThemedStyles } from "../../assets/theme/index.js";
import AppText from "../primitives/AppText.js";
import Button from "../primitives/Button.js";
import Icon from "../primitives/Icon.js";

/** `actions` holds Button props; the first is the primary action. */
const EmptyState = ({ icon, title, message, actions = [], children }) => {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.circle}>
        <Icon name={icon} size={36} color="primaryText" />
      </View>
      <AppText role="heading" variant="subtitle" isCentered>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered style={styles.message}>
        {message}
      </AppText>
      <View style={styles.actions}>
        {children}
        {actions.filter(Boolean).map((action, index) => (
          <Button key={action.label} variant={index === 0 ? "primary" : "secondary"} {...action} />
        ))}
      </View>
    </View>
  );
};

export default EmptyState;

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 32,
  },
  circle: {
    width: 80,
    height: 80,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 40,
    backgroundColor: colors.strongPrimaryTint,
  },
  message: { maxWidth: 310 },
  actions: { minWidth: 220, maxWidth: "100%", gap: 12, marginTop: 10 },
}));
