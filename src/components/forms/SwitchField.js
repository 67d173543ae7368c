import { memo } from "react";
import { useController } from "react-hook-form";
import SwitchRow from "../lists/SwitchRow.js";

const SwitchField = ({ control, name, label, hint }) => {
  const { field } = useController({ control, name });
  return (
    <SwitchRow
      title={label}
      subtitle={hint}
      value={Boolean(field.value)}
      onChange={field.onChange}
    />
  );
};

export default memo(SwitchField);
