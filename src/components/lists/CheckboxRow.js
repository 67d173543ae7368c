import CheckboxIcon from "../primitives/CheckboxIcon.js";
import ListRow from "./ListRow.js";

const CheckboxRow = ({ isChecked, ...props }) => (
  <ListRow
    role="checkbox"
    aria-checked={isChecked}
    leading={<CheckboxIcon isChecked={isChecked} />}
    trailing={null}
    {...props}
  />
);

export default CheckboxRow;
