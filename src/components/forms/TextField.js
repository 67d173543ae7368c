import { memo } from "react";
import { useController } from "react-hook-form";
import Field from "./Field.js";
import Input from "./Input.js";

const VERBATIM_PROPS = { autoCapitalize: "none", autoCorrect: false };
const INPUT_PROPS_BY_TYPE = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  phone: { inputMode: "tel" },
  email: { inputMode: "email", ...VERBATIM_PROPS },
  url: { inputMode: "url", ...VERBATIM_PROPS },
  integer: { inputMode: "numeric", selectTextOnFocus: true },
  decimal: { inputMode: "decimal", selectTextOnFocus: true },
  multiline: { multiline: true },
};

/** `type` selects the keyboard. A numeric form value is displayed through `formatValue`. */
const TextField = ({
  control,
  name,
  label,
  hint,
  type = "text",
  formatValue = String,
  ...props
}) => {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });

  return (
    <Field label={label} hint={hint} errorMessage={fieldState.error?.message}>
      <Input
        ref={ref}
        label={label}
        value={typeof value === "number" ? formatValue(value) : (value ?? "")}
        isInvalid={fieldState.invalid}
        onChangeText={onChange}
        onBlur={onBlur}
        {...INPUT_PROPS_BY_TYPE[type]}
        {...props}
      />
    </Field>
  );
};

export default memo(TextField);
