import { StyleSheet, View } from "react-native";
import AppText from "../primitives/AppText.js";

/** A control with its label above, and its error or hint below. */
const Field = ({ label, hint, errorMessage, style, children }) => (
  <View style={[styles.field, style]}>
    {label ? <AppText variant="label">{label}</AppText> : null}
    {children}
    {errorMessage ? (
      <AppText role="alert" aria-live="polite" variant="secondary" color="dangerText">
        {errorMessage}
      </AppText>
    ) : null}
    {hint && !errorMessage ? (
      <AppText variant="secondary" color="textMuted">
        {hint}
      </AppText>
    ) : null}
  </View>
);

export default Field;

const styles = StyleSheet.create({ field: { gap: 6 } });
