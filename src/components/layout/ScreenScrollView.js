import { ScrollView, StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { CARD_GAP, FLOATING_BUTTON_CLEARANCE, SCREEN_MARGIN } from "../../assets/theme/index.js";

// Space between the keyboard and the caret: a form's footer, and the field's error text.
const KEYBOARD_CLEARANCE = 130;

/** A screen's scrolling column of cards. `hasInputs` keeps the focused one above the keyboard. */
const ScreenScrollView = ({ hasInputs, hasFloatingButton, ...props }) => {
  const scrollViewProps = {
    tabIndex: 0,
    keyboardShouldPersistTaps: "handled",
    contentContainerStyle: [styles.content, hasFloatingButton && styles.floatingButtonClearance],
    ...props,
  };
  return hasInputs ? (
    <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...scrollViewProps} />
  ) : (
    <ScrollView {...scrollViewProps} />
  );
};

export default ScreenScrollView;

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: CARD_GAP, padding: SCREEN_MARGIN },
  floatingButtonClearance: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
});
