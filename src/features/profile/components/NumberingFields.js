import { useWatch } from "react-hook-form";
import { Banner, FieldRow, TextField } from "../../../components/index.js";
import formatInvoiceNumber from "../lib/formatInvoiceNumber.js";
import { numberingSchema } from "../lib/profileSchema.js";

const NumberingFields = ({ control }) => {
  const { data: numbering } = numberingSchema.safeParse(useWatch({ control }));
  return (
    <>
      <TextField
        control={control}
        name="invoicePrefix"
        label="Prefix"
        placeholder="None"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FieldRow>
        <TextField control={control} name="nextInvoiceNo" label="Next number" type="integer" />
        <TextField
          control={control}
          name="numberPadding"
          label="Padding"
          type="integer"
          suffix="digits"
        />
      </FieldRow>
      <Banner
        tone="neutral"
        icon="receipt-outline"
        message={
          numbering
            ? `Your next invoice will be ${formatInvoiceNumber(numbering)}.`
            : "Check the three fields above to see your next invoice number."
        }
      />
    </>
  );
};

export default NumberingFields;
