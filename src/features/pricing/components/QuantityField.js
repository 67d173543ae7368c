import Big from "big.js";
import { StyleSheet } from "react-native";
import { IconButton, Row, TextField } from "../../../components/index.js";
import { quantitySchema } from "../lib/pricingSchema.js";

/** The `qty` field, with buttons that step it by one. */
const QuantityField = ({ form }) => {
  const stepQuantity = (step) => {
    const quantity = quantitySchema.safeParse(form.getValues("qty")).data ?? 0;
    const result = quantitySchema.safeParse(new Big(quantity).plus(step).toNumber());
    if (!result.success) return;
    form.setValue("qty", result.data, { shouldDirty: true, shouldValidate: true });
  };

  return (
    <TextField
      control={form.control}
      name="qty"
      label="Quantity"
      type="decimal"
      trailing={
        <Row gap={0} style={styles.buttons}>
          <IconButton
            icon="remove"
            label="Decrease quantity"
            size={20}
            onPress={() => stepQuantity(-1)}
          />
          <IconButton
            icon="add"
            label="Increase quantity"
            size={20}
            onPress={() => stepQuantity(1)}
          />
        </Row>
      }
    />
  );
};

export default QuantityField;

const styles = StyleSheet.create({ buttons: { marginRight: -14 } });
