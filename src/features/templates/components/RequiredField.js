import { SwitchField } from "../../../components/index.js";

const RequiredField = ({ control }) => (
  <SwitchField
    control={control}
    name="isRequired"
    label="Must do"
    hint="A job can't be completed until this is checked."
  />
);

export default RequiredField;
