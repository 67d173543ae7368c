import { ScrollView } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { createThemedStyles } from "../../assets/theme/index.js";
import EmptyState from "./EmptyState.js";
import ToastSlot from "./ToastSlot.js";

/** An EmptyState that fills the window, for use outside the navigator. */
const FullScreenMessage = (props) => {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState {...props} />
      </ScrollView>
      <ToastSlot />
    </SafeAreaView>
  );
};

export default FullScreenMessage;

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
}));
