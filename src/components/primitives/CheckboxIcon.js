import Icon from "./Icon.js";

/** Only the drawing: the row around it is the checkbox. */
const CheckboxIcon = ({ isChecked, isDisabled }) => {
  const uncheckedIcon = isDisabled ? "remove-circle-outline" : "ellipse-outline";
  return (
    <Icon
      name={isChecked ? "checkmark-circle" : uncheckedIcon}
      size={26}
      color={isChecked ? "successText" : "textMuted"}
    />
  );
};

export default CheckboxIcon;
