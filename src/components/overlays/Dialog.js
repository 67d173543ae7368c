import { ScrollView, View } from "react-native";
import { createThemedStyles, RADII } from "../../assets/theme/index.js";
import AppText from "../primitives/AppText.js";
import Overlay from "./Overlay.js";

const Dialog = ({ title, message, onDismiss, children }) => {
  const styles = useStyles();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <ScrollView style={styles.backdrop} contentContainerStyle={styles.container}>
        <View style={styles.dialog}>
          <AppText role="heading" variant="header">
            {title}
          </AppText>
          {message ? <AppText color="textMuted">{message}</AppText> : null}
          <View style={styles.content}>{children}</View>
        </View>
      </ScrollView>
    </Overlay>
  );
};

export default Dialog;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  backdrop: { backgroundColor: colors.backdrop },
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 24,
    paddingVertical: 64,
  },
  dialog: {
    width: "100%",
    maxWidth: 380,
    gap: 6,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.overlay,
  },
  content: { gap: 10, marginTop: 12 },
}));
