import {
  confirmDeletion,
  DeleteButton,
  FormSheet,
  showToast,
  SwitchField,
  TextField,
  useAction,
  useValidatedForm,
} from "../../../components/index.js";
import { getDecimalSeparator, useProfile } from "../../profile/index.js";
import savedItemApi from "../api/savedItemApi.js";
import { splitDescription } from "../lib/describeItem.js";
import { createSavedItemSchema } from "../lib/savedItemSchema.js";
import UnitField from "./UnitField.js";
import UnitPriceField from "./UnitPriceField.js";

const EMPTY_ITEM = { description: "", unitPriceCents: "", taxable: true };

/** Edits `item`, or creates one without it. */
const SavedItemFormSheet = ({ item, onClose }) => {
  const form = useValidatedForm({
    schema: createSavedItemSchema(getDecimalSeparator(useProfile())),
    defaultValues: { ...(item ?? EMPTY_ITEM), unit: item?.unit ?? "" },
    onSubmit: async (services, values) => {
      if (item) await savedItemApi.updateSavedItem(services, item.id, values);
      else await savedItemApi.createSavedItem(services, values);
      onClose();
    },
  });

  const deleteAction = useAction(async (services) => {
    const isConfirmed = await confirmDeletion({
      title: `Delete “${splitDescription(item.description).title}”?`,
      message: "Estimates and invoices that already use it don't change.",
    });
    if (!isConfirmed) return;
    await savedItemApi.deleteSavedItem(services, item.id);
    showToast("Saved item deleted");
    onClose();
  });

  return (
    <FormSheet
      form={form}
      title={item ? "Edit saved item" : "New saved item"}
      icon="bookmark"
      submitLabel="Save item"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="description"
        label="Description"
        type="multiline"
        placeholder="Service or material"
      />
      <UnitPriceField control={form.control} />
      <UnitField control={form.control} />
      <SwitchField control={form.control} name="taxable" label="Taxable" />
      {item ? <DeleteButton label="Delete item" onPress={deleteAction.run} /> : null}
    </FormSheet>
  );
};

export default SavedItemFormSheet;
