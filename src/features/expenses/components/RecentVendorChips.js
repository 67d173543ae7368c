import { useWatch } from "react-hook-form";
import { CARD_PADDING } from "../../../assets/theme/index.js";
import { FilterChips } from "../../../components/index.js";
import { useRecentVendors } from "../hooks/useExpenses.js";

/** A chip fills in a vendor, with the category and the percentage of its last expense. */
const RecentVendorChips = ({ form: { control, setValue } }) => {
  const { data: expenses = [] } = useRecentVendors();
  const selectedVendor = useWatch({ control, name: "vendor" });
  if (expenses.length === 0) return null;

  const selectVendor = (vendor) => {
    const values = expenses.find((expense) => expense.vendor === vendor);
    for (const [name, value] of Object.entries(values)) {
      setValue(name, value, { shouldDirty: true, shouldValidate: true });
    }
  };

  return (
    <FilterChips
      label="Recent vendors"
      inset={CARD_PADDING}
      options={expenses.map(({ vendor }) => ({ value: vendor, label: vendor }))}
      value={selectedVendor}
      onChange={selectVendor}
    />
  );
};

export default RecentVendorChips;
