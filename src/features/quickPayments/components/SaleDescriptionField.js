import { useWatch } from "react-hook-form";
import { FilterChips, TextField, useCurrency } from "../../../components/index.js";
import { joinDetails } from "../../../helpers/text.js";
import { DEFAULT_DESCRIPTION } from "../constants.js";
import useRecentSales from "../hooks/useRecentSales.js";

/** Edits `description`. A recent sale's chip fills it in, and calls `onSelectSale(amountCents)`. */
const SaleDescriptionField = ({ form: { control, setValue }, onSelectSale }) => {
  const { formatAmount } = useCurrency();
  const { data: sales = [] } = useRecentSales();
  const description = useWatch({ control, name: "description" });
  const selectSale = (index) => {
    setValue("description", sales[index].description, { shouldDirty: true });
    onSelectSale(sales[index].amountCents);
  };

  return (
    <>
      <TextField
        control={control}
        name="description"
        label="What you did"
        placeholder={DEFAULT_DESCRIPTION}
      />
      {sales.length > 0 && (
        <FilterChips
          label="Recent sales"
          options={sales.map((sale, index) => ({
            value: index,
            label: joinDetails(sale.description, formatAmount(sale.amountCents)),
          }))}
          value={sales.findIndex((sale) => sale.description === description)}
          onChange={selectSale}
        />
      )}
    </>
  );
};

export default SaleDescriptionField;
