import {
  AmountField,
  confirmDeletion,
  DeleteButton,
  FormSheet,
  showToast,
  SwitchField,
  TextField,
  useAction,
  useValidatedForm,
} from "../../../components/index.js";
import savedItemApi from "../api/savedItemApi.js";
import { savedItemSchema } from "../lib/savedItemSchema.js";

const EMPTY_ITEM = { description: "", unitPriceCents: "", taxable: true };

/** Edits `item`, or creates one without it. */
const SavedItemFormSheet = ({ item, onClose }) => {
  const form = useValidatedForm({
    schema: savedItemSchema,
    defaultValues: item ?? EMPTY_ITEM,
    onSubmit: async (services, values) => {
      if (item) await savedItemApi.updateSavedItem(services, item.id, values);
      else await savedItemApi.createSavedItem(services, values);
      onClose();
    },
  });

  const deleteAction = useAction(async (services) => {
    const isConfirmed = await confirmDeletion({
      title: `Delete “${item.description}”?`,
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
        placeholder="Service or material"
      />
      <AmountField control={form.control} name="unitPriceCents" label="Unit price" />
      <SwitchField control={form.control} name="taxable" label="Taxable" />
      {item ? <DeleteButton label="Delete item" onPress={deleteAction.run} /> : null}
    </FormSheet>
  );
};

export default SavedItemFormSheet;
