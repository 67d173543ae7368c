import { useNavigation } from "@react-navigation/native";
import { confirmAction, showToast, useAction } from "../../../components/index.js";

/** Confirms with `dialog`, runs `deleteRecord(services)` and leaves the screen of `form`. */
const useDeleteAction = (form, { deleteRecord, toastMessage, ...dialog }) => {
  const navigation = useNavigation();
  return useAction(async (services) => {
    if (!(await confirmAction({ confirmLabel: "Delete", isDestructive: true, ...dialog }))) return;
    // A form with edits would ask a second time before it closes.
    form.reset(form.getValues());
    await deleteRecord(services);
    showToast(toastMessage);
    navigation.goBack();
  });
};

export default useDeleteAction;
