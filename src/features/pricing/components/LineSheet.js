import { useMemo } from "react";
import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import {
  ChoiceField,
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
import { getDecimalSeparator, useProfile } from "../../profile/index.js";
import { savedItemApi, UnitField, UnitPriceField } from "../../savedItems/index.js";
import { computeLineCents } from "../lib/computeTotals.js";
import { OPTION_FIELDS, OPTION_TYPE_LABELS } from "../lib/lineOptions.js";
import { createLineSchema, formatPlainQuantity } from "../lib/lineSchema.js";
import QuantityField from "./QuantityField.js";

const OPTION_TYPES = [
  { value: null, label: "Included" },
  ...Object.entries(OPTION_TYPE_LABELS).map(([value, label]) => ({ value, label })),
];
const OPTION_TYPE_HINTS = {
  addOn: "The client can tick it before signing.",
  choice: "The client picks one of your choices, like good, better or best.",
};

const buildFormValues = (line, decimalSeparator) => ({
  description: line.description,
  qty: formatPlainQuantity(line, decimalSeparator),
  unit: line.unit ?? "",
  unitPriceCents: line.unitPriceCents,
  taxable: line.taxable,
  optionType: line.optionType ?? null,
});

/** Edits `line`, or a new one with `defaultValues`. `onSave(line, { isAddingAnother })` gets a valid line. */
const LineSheet = ({
  line,
  defaultValues,
  canHaveOptions,
  onSave,
  onRemove,
  onClose,
  children,
}) => {
  const { formatAmount } = useCurrency();
  const decimalSeparator = getDecimalSeparator(useProfile());
  const schema = useMemo(
    () => createLineSchema(OPTION_FIELDS, decimalSeparator),
    [decimalSeparator],
  );
  const initialLine = line ?? {
    description: "",
    qty: 1,
    unitPriceCents: "",
    taxable: true,
    ...defaultValues,
  };
  // The line keeps what the sheet does not edit, such as its source.
  const saveLine = (values, options) =>
    onSave({ ...line, qty: undefined, durationMinutes: undefined, ...values }, options);

  const form = useValidatedForm({
    schema,
    defaultValues: buildFormValues(initialLine, decimalSeparator),
    onSubmit: (services, values) => saveLine(values, { isAddingAnother: false }),
  });
  const { control, handleSubmit } = form;
  const [qty, unitPriceCents, optionType] = useWatch({
    control,
    name: ["qty", "unitPriceCents", "optionType"],
  });
  // The amount shows before there is a description.
  const { data: typedLine } = schema.safeParse({ description: "-", qty, unitPriceCents });
  const lineCents = typedLine ? computeLineCents(typedLine) : 0;

  const addAnotherAction = useAction(() =>
    handleSubmit((values) => saveLine(values, { isAddingAnother: true }))(),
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
        type="multiline"
        placeholder="What you did or supplied"
        autoFocus={!initialLine.description}
      />
      <FieldRow>
        <UnitPriceField control={control} />
        <QuantityField form={form} decimalSeparator={decimalSeparator} />
      </FieldRow>
      <UnitField control={control} />
      {canHaveOptions ? (
        <ChoiceField
          control={control}
          name="optionType"
          label="Offer as"
          options={OPTION_TYPES}
          hint={OPTION_TYPE_HINTS[optionType]}
        />
      ) : null}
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
