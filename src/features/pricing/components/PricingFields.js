import { Banner, Card, Divider, FieldRow, SwitchField } from "../../../components/index.js";
import { getTaxRegion, useProfile } from "../../profile/index.js";
import useFormTotals from "../hooks/useFormTotals.js";
import DefaultTaxButton from "./DefaultTaxButton.js";
import LinesField from "./LinesField.js";
import OptionalAmountField from "./OptionalAmountField.js";
import PercentageField from "./PercentageField.js";
import PortionField from "./PortionField.js";
import TotalRows from "./TotalRows.js";

const LiveTotals = ({ control }) => {
  const totals = useFormTotals(control);
  return (
    <>
      {totals.taxPct > 0 && (
        <SwitchField control={control} name="isTaxIncluded" label="Prices include tax" />
      )}
      {totals.discountCents > 0 && totals.discountCents === totals.subtotalCents && (
        <Banner tone="warning" message="This discount takes off the whole subtotal." />
      )}
      <Divider />
      <TotalRows document={totals} note={totals.optionsNote} />
    </>
  );
};

/** The lines, discount and tax of a form over createPricedDocumentSchema, with their totals. */
const PricingFields = ({ form, hasTip, ...linesFieldProps }) => {
  const { control } = form;
  const { taxLabel } = getTaxRegion(useProfile());
  return (
    <>
      <LinesField control={control} {...linesFieldProps} />
      <Card gap={12}>
        <PortionField
          form={form}
          label="Discount"
          typeName="discountType"
          valueName="discountValue"
        />
        <FieldRow>
          <PercentageField control={control} name="taxPct" label={taxLabel} />
          {hasTip ? <OptionalAmountField control={control} name="tipCents" label="Tip" /> : null}
        </FieldRow>
        <DefaultTaxButton control={control} />
        <LiveTotals control={control} />
      </Card>
    </>
  );
};

export default PricingFields;
