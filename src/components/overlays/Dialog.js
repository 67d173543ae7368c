import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { createThemedStyles, RADII } from "../../assets/theme/index.js";
import ToastSlot from "../feedback/ToastSlot.js";
import AppText from "../primitives/AppText.js";
import Overlay from "./Overlay.js";

const Dialog = ({ title, message, onDismiss, children }) => {
  const styles = useStyles();
  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <SafeAreaView edges={["bottom"]} style={styles.backdrop}>
        <ScrollView contentContainerStyle={styles.container}>
          <View style={styles.dialog}>
            <AppText role="heading" variant="header">
              {title}
            </AppText>
            {message ? <AppText color="textMuted">{message}</AppText> : null}
            <View style={styles.content}>{children}</View>
          </View>
        </ScrollView>
        <ToastSlot />
      </SafeAreaView>
    </Overlay>
  );
};

export default Dialog;

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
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
