import { confirmDeletion, showDialog, showToast, useAction } from "../../../components/index.js";
import { clientApi, describeBlockingRecords, describeClientDeletion } from "../../clients/index.js";
import { askToStopBookings } from "../../recurrence/index.js";
import clientArchiveApi from "../api/clientArchiveApi.js";
import useCloseRecordScreens from "./useCloseRecordScreens.js";

const archiveClient = async (services, client) => {
  const counts = await clientArchiveApi.countUpcomingBookings(services, client.id);
  const stopsBookings = await askToStopBookings(client.name, counts);
  if (stopsBookings === null) return;
  if (stopsBookings) await clientArchiveApi.archiveClientAndEndBookings(services, client.id);
  else await clientApi.setClientArchived(services, client.id, true);
};

const useClientActions = (client) => {
  const closeRecordScreens = useCloseRecordScreens();

  const archiveAction = useAction((services) => archiveClient(services, client));

  const unarchiveAction = useAction((services) =>
    clientApi.setClientArchived(services, client.id, false),
  );

  const deleteAction = useAction(async (services) => {
    const counts = await clientApi.countClientRecords(services, client.id);
    const blockingRecords = describeBlockingRecords(counts);
    if (blockingRecords) {
      const isArchiveChosen = await showDialog({
        title: "Can't delete this client",
        message: `${client.name} has ${blockingRecords}, which your records need. An archived client is hidden, and keeps its history and balance.`,
        choices: client.isArchived ? [] : [{ value: true, label: "Archive instead" }],
        cancelLabel: client.isArchived ? "OK" : "Cancel",
      });
      if (isArchiveChosen) await archiveClient(services, client);
      return;
    }
    const photoCount = await clientApi.countClientPhotos(services, client.id);
    const isConfirmed = await confirmDeletion({
      title: `Delete ${client.name}?`,
      message: describeClientDeletion({ ...counts, photoCount }),
    });
    if (!isConfirmed) return;
    await clientApi.deleteClient(services, client.id);
    showToast("Client deleted");
    closeRecordScreens();
  });

  return { archiveAction, unarchiveAction, deleteAction };
};

export default useClientActions;
