import { SwitchField, TextField } from "../../../components/index.js";
import { useProfile } from "../../profile/index.js";

/** The `isTaxExempt` and `dueDays` fields, which override the business's defaults. */
const ClientBillingFields = ({ control }) => (
  <>
    <TextField
      control={control}
      name="dueDays"
      label="Invoices due in"
      type="integer"
      suffix="days"
      placeholder={`${useProfile().defaultDueDays}, as usual`}
    />
    <SwitchField
      control={control}
      name="isTaxExempt"
      label="Tax-exempt"
      hint="New estimates and invoices start with no tax."
    />
  </>
);

export default ClientBillingFields;
