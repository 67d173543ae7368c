import { CheckboxRow } from "../../../components/index.js";

/** The checkbox of `row`, a row of planCloseout, in the `checks` of `form`. */
const CloseoutRow = ({ form, row, ...props }) => (
  <CheckboxRow
    isChecked={row.isChecked}
    onPress={() => form.setChecked([row.key], !row.isChecked)}
    {...props}
  />
);

export default CloseoutRow;
