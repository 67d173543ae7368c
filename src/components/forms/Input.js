import { memo, useContext, useRef, useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { TEXT_STYLES, useTheme } from "../../assets/theme/index.js";
import { useServices } from "../../services/hooks/useServices.js";
import { SheetFocusContext } from "../overlays/Sheet.js";
import AppText from "../primitives/AppText.js";
import Icon from "../primitives/Icon.js";
import useInputStyles from "./useInputStyles.js";

/** A text box that is not bound to a form. `label` is its accessible name. */
const Input = ({
  label,
  icon,
  prefix,
  suffix,
  trailing,
  variant = "body",
  isInvalid,
  onFocus,
  onBlur,
  ...props
}) => {
  const inputStyles = useInputStyles();
  const { colors, isDark } = useTheme();
  const { SheetTextInput } = useServices();
  const setFocusedSheetField = useContext(SheetFocusContext);
  const NativeInput = setFocusedSheetField ? SheetTextInput : TextInput;
  const boxRef = useRef(null);
  const [isFocused, setIsFocused] = useState(false);
  // No lineHeight: on iOS it shifts the text of a single-line input.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];

  return (
    <View
      ref={boxRef}
      style={[
        inputStyles.box,
        isFocused && inputStyles.focusedBox,
        isInvalid && inputStyles.invalidBox,
      ]}
    >
      {icon ? <Icon name={icon} size={18} color="textMuted" style={inputStyles.icon} /> : null}
      {prefix ? <AppText variant={variant}>{prefix}</AppText> : null}
      <NativeInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        keyboardAppearance={isDark ? "dark" : "light"}
        onFocus={(event) => {
          setIsFocused(true);
          setFocusedSheetField?.(boxRef.current);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          setFocusedSheetField?.(null);
          onBlur?.(event);
        }}
        style={[
          inputStyles.value,
          styles.input,
          !icon && !prefix && styles.leadingInput,
          { fontFamily, fontSize, color: colors.text },
          props.multiline && styles.multiline,
        ]}
        {...props}
      />
      {suffix ? <AppText color="textMuted">{suffix}</AppText> : null}
      {trailing}
    </View>
  );
};

export default memo(Input);

const styles = StyleSheet.create({
  // The box's border shows focus.
  input: { outlineStyle: "solid", outlineWidth: 0 },
  // Covers the box's padding, so that a tap there focuses it.
  leadingInput: { marginLeft: -14, paddingLeft: 14 },
  multiline: { minHeight: 88, maxHeight: 220, textAlignVertical: "top" },
});
