import { Pressable, StyleSheet } from "react-native";
import { recordTap } from "./DoubleTapGuard.js";

/** The base of every control: a button role and pressed feedback. `onPress` gets no event. */
const Touchable = ({ style, onPress, ...props }) => (
  <Pressable
    role="button"
    onPress={(event) => {
      recordTap(event?.nativeEvent);
      onPress();
    }}
    style={({ pressed }) => [style, pressed && styles.pressed]}
    {...props}
  />
);

export default Touchable;

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
