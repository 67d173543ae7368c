import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  AmountField,
  DeleteButton,
  FieldRow,
  FormSheet,
  Row,
  showToast,
  SwitchField,
  TextButton,
  TextField,
  useAction,
  useCurrency,
  useValidatedForm,
} from "../../../components/index.js";
import { ensurePro } from "../../plan/index.js";
import { savedItemApi } from "../../savedItems/index.js";
import { computeLineCents } from "../lib/computeTotals.js";
import { lineSchema, optionalAmountSchema, quantitySchema } from "../lib/pricingSchema.js";
import QuantityField from "./QuantityField.js";

/** Edits `line`, or a new one without it. `onSave(line, { isAddingAnother })` gets a valid line. */
const LineSheet = ({ line, defaultDescription = "", onSave, onRemove, onClose, children }) => {
  const { formatAmount } = useCurrency();
  const form = useValidatedForm({
    schema: lineSchema,
    defaultValues: line ?? {
      description: defaultDescription,
      qty: 1,
      unitPriceCents: "",
      taxable: true,
    },
    onSubmit: (services, values) => onSave(values, { isAddingAnother: false }),
  });
  const { control, handleSubmit } = form;
  const [qty, unitPriceCents] = useWatch({ control, name: ["qty", "unitPriceCents"] });
  const lineCents = computeLineCents({
    qty: quantitySchema.safeParse(qty).data ?? 0,
    unitPriceCents: optionalAmountSchema.safeParse(unitPriceCents).data ?? 0,
  });

  const addAnotherAction = useAction(() =>
    handleSubmit((values) => onSave(values, { isAddingAnother: true }))(),
  );
  const saveItemAction = useAction((services) =>
    handleSubmit(async (values) => {
      if (!(await ensurePro(services, "savedItems"))) return;
      await savedItemApi.createSavedItem(services, values);
      showToast("Added to your saved items");
    })(),
  );

  return (
    <FormSheet
      form={form}
      title={line ? "Edit line" : "New line"}
      subtitle={`Amount ${formatAmount(lineCents)}`}
      icon="pricetag"
      submitLabel="Save line"
      onClose={onClose}
    >
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="What you did or supplied"
        autoFocus={!line && !defaultDescription}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("unitPriceCents")}
      />
      <FieldRow>
        <AmountField control={control} name="unitPriceCents" label="Unit price" />
        <QuantityField form={form} />
      </FieldRow>
      <SwitchField control={control} name="taxable" label="Taxable" />
      {children}
      <Row style={styles.actions}>
        <TextButton label="Save for reuse" icon="bookmark-outline" onPress={saveItemAction.run} />
        {line ? (
          <DeleteButton label="Remove line" onPress={onRemove} />
        ) : (
          <TextButton label="Add another" icon="add" onPress={addAnotherAction.run} />
        )}
      </Row>
    </FormSheet>
  );
};

export default LineSheet;

const styles = StyleSheet.create({
  actions: { flexWrap: "wrap", justifyContent: "space-between", marginTop: -12 },
});
