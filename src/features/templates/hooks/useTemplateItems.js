import { useMemo } from "react";
import { useController } from "react-hook-form";
import { moveItem } from "../../../helpers/arrays.js";
import { useServices } from "../../../services/hooks/useServices.js";
import { fromEditorRows, toEditorRows } from "../lib/headings.js";

/**
 * The form's `items`, as from toEditorRows, and an `editor` with a stable identity.
 * useFieldArray would remount a row on each update.
 */
const useTemplateItems = ({ control, getValues, setValue }) => {
  const { crypto } = useServices();
  const { field, fieldState } = useController({ control, name: "items" });

  const editor = useMemo(() => {
    const updateItems = (transform) =>
      setValue("items", transform(getValues("items")), { shouldDirty: true, shouldValidate: true });
    return {
      getKeys: () => getValues("items").map((item) => item.key),
      appendItems: (newItems) =>
        updateItems((rows) =>
          toEditorRows([
            ...fromEditorRows(rows),
            ...newItems.map((item) => ({ ...item, key: crypto.createId() })),
          ]),
        ),
      updateItem: (key, changes) =>
        updateItems((items) =>
          items.map((item) => (item.key === key ? { ...item, ...changes } : item)),
        ),
      moveItem: (fromIndex, toIndex) => updateItems((items) => moveItem(items, fromIndex, toIndex)),
      removeItem: (key) => updateItems((items) => items.filter((item) => item.key !== key)),
    };
  }, [crypto, getValues, setValue]);

  return { items: field.value, errorMessage: fieldState.error?.message, editor };
};

export default useTemplateItems;
