import { useWatch } from "react-hook-form";
import { SelectField } from "../../../components/index.js";
import { CURRENCIES } from "../../../helpers/currencies.js";
import { US_STATES } from "../constants.js";
import { TAX_REGIONS } from "../lib/taxRegions.js";

const COUNTRY_OPTIONS = Object.entries(TAX_REGIONS).map(([value, { name }]) => ({
  value,
  label: name,
}));
const STATE_OPTIONS = Object.entries(US_STATES).map(([value, label]) => ({ value, label }));
const CURRENCY_OPTIONS = Object.entries(CURRENCIES).map(([value, { name }]) => ({
  value,
  label: `${name} (${value})`,
}));

/** Country, state and currency. Picking a country also picks its currency, unless that is fixed. */
const RegionFields = ({ form: { control, setValue }, isCurrencyFixed }) => {
  const countryCode = useWatch({ control, name: "countryCode" });

  const selectCountryCurrency = (selectedCode) => {
    if (isCurrencyFixed || selectedCode === countryCode) return;
    setValue("currency", TAX_REGIONS[selectedCode].currency, { shouldDirty: true });
  };

  return (
    <>
      <SelectField
        control={control}
        name="countryCode"
        label="Country"
        options={COUNTRY_OPTIONS}
        onSelect={selectCountryCurrency}
      />
      {countryCode === "US" && (
        <SelectField control={control} name="stateCode" label="State" options={STATE_OPTIONS} />
      )}
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        isDisabled={isCurrencyFixed}
        hint={
          isCurrencyFixed
            ? "Fixed, because an invoice or a signed estimate uses it."
            : "You can change it until your first invoice or signed estimate."
        }
      />
    </>
  );
};

export default RegionFields;
