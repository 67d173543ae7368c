import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** Lifts a bar at the bottom of a screen with the keyboard, which covers the bottom inset. */
const AboveKeyboard = (props) => (
  <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />
);

export default AboveKeyboard;
