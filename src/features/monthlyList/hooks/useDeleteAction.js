import { useNavigation } from "@react-navigation/native";
import { confirmAction, showToast, useAction } from "../../../components/index.js";
import { confirmExportedYearChange } from "../../exportHistory/index.js";

/**
 * Confirms, then runs `options.deleteRecord(services)` and `options.onDone`, which defaults to going
 * back. `options.date` is the date of a saved record.
 */
const useDeleteAction = (form, options) => {
  const navigation = useNavigation();
  return useAction(async (services) => {
    const { title, message, confirmLabel = "Delete", deleteRecord, toastMessage } = options;
    if (!(await confirmAction({ title, message, confirmLabel, isDestructive: true }))) return;
    if (!(await confirmExportedYearChange(services, [options.date]))) return;
    // A form with edits would ask a second time before it closes.
    form.reset(form.getValues());
    await deleteRecord(services);
    showToast(toastMessage);
    await (options.onDone ?? navigation.goBack)();
  });
};

export default useDeleteAction;
