import { confirmAction, confirmDeletion, showToast, useAction } from "../../../components/index.js";
import { askToStopBookings } from "../../recurrence/index.js";
import propertyLifecycleApi from "../api/propertyLifecycleApi.js";

const archiveProperty = async (services, { id, name }) => {
  const { bookingCounts } = await propertyLifecycleApi.getUsage(services, id);
  const stopsBookings = await askToStopBookings(name, bookingCounts);
  if (stopsBookings === null) return;
  await propertyLifecycleApi.setPropertyArchived(services, id, true, { stopsBookings });
};

const usePropertyActions = (property, { onDeleted }) => ({
  archiveAction: useAction((services) => archiveProperty(services, property)),

  unarchiveAction: useAction((services) =>
    propertyLifecycleApi.setPropertyArchived(services, property.id, false),
  ),

  deleteAction: useAction(async (services) => {
    const { id, name, isArchived } = property;
    const { hasJobs } = await propertyLifecycleApi.getUsage(services, id);
    if (hasJobs && !isArchived) {
      const message = "Its jobs need it. An archived one is hidden, and keeps its history.";
      const dialog = { title: `Can't delete ${name}`, message, confirmLabel: "Archive instead" };
      if (await confirmAction(dialog)) await archiveProperty(services, property);
      return;
    }
    const dialog = { title: `Delete ${name}?`, message: "Its access notes are deleted with it." };
    if (!hasJobs && !(await confirmDeletion(dialog))) return;
    await propertyLifecycleApi.deleteProperty(services, id);
    showToast(`${name} deleted`);
    onDeleted();
  }),
});

export default usePropertyActions;
