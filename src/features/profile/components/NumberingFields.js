import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { AppText, Divider, FieldRow, Row, TextField } from "../../../components/index.js";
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
      <Divider />
      <Row style={styles.example}>
        <AppText color="textMuted">Your next invoice</AppText>
        <AppText variant="header" aria-live="polite">
          {numbering ? formatInvoiceNumber(numbering) : "–"}
        </AppText>
      </Row>
    </>
  );
};

export default NumberingFields;

const styles = StyleSheet.create({
  example: { flexWrap: "wrap", justifyContent: "space-between" },
});
