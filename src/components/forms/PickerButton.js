import AppText from "../primitives/AppText.js";
import Icon from "../primitives/Icon.js";
import Touchable from "../primitives/Touchable.js";
import Field from "./Field.js";
import useInputStyles from "./useInputStyles.js";

/** A labelled field that opens a picker. Its accessible name is "label: valueText". */
const PickerButton = ({
  label,
  hint,
  errorMessage,
  icon,
  valueText,
  placeholder = "Choose",
  hasChevron = true,
  isDisabled,
  onPress,
}) => {
  const styles = useInputStyles();
  const displayText = valueText || placeholder;
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <Touchable
        aria-label={`${label}: ${displayText}`}
        disabled={isDisabled}
        onPress={onPress}
        style={[styles.box, Boolean(errorMessage) && styles.invalidBox]}
      >
        {icon ? <Icon name={icon} size={18} color="textMuted" style={styles.icon} /> : null}
        <AppText
          color={valueText && !isDisabled ? "text" : "textMuted"}
          numberOfLines={2}
          style={styles.pickerValue}
        >
          {displayText}
        </AppText>
        {hasChevron || isDisabled ? (
          <Icon name={isDisabled ? "lock-closed" : "chevron-down"} size={16} color="textMuted" />
        ) : null}
      </Touchable>
    </Field>
  );
};

export default PickerButton;
