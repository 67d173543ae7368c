import Big from "big.js";
import { useWatch } from "react-hook-form";
import { PixelRatio, StyleSheet } from "react-native";
import { IconButton, Row, TextField } from "../../../components/index.js";
import { quantitySchema } from "../lib/pricingSchema.js";

// On a 320 px screen, longer text needs the width that the buttons take.
const MAX_STEPPED_TEXT_LENGTH = 4;

/** The `qty` field, with buttons that step it by one. */
const QuantityField = ({ form }) => {
  const value = useWatch({ control: form.control, name: "qty" });
  const hasButtons = String(value).length * PixelRatio.getFontScale() <= MAX_STEPPED_TEXT_LENGTH;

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
        hasButtons ? (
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
        ) : null
      }
    />
  );
};

export default QuantityField;

const styles = StyleSheet.create({ buttons: { marginRight: -14 } });
