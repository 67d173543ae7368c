import { openOverlay, showDialog, showToast, useAction } from "../../../components/index.js";
import ROUTES from "../../../routes/routeNames.js";
import { ClientPickerSheet } from "../../clients/index.js";
import clientMergeApi from "../api/clientMergeApi.js";
import useCloseRecordScreens from "./useCloseRecordScreens.js";

/** Resolves to the id of the client to keep, or to null. */
const chooseTargetId = (client, otherClient) =>
  showDialog({
    title: "Merge these two clients?",
    message: `${client.name} and ${otherClient.name} become one client, with all their jobs, documents and payments. Issued invoices and signed estimates keep their details. It can't be undone.`,
    choices:
      client.name === otherClient.name
        ? [{ value: client.id, label: "Merge" }]
        : [
            { value: client.id, label: `Merge as ${client.name}` },
            { value: otherClient.id, label: `Merge as ${otherClient.name}`, variant: "tinted" },
          ],
  });

const useMergeAction = (client) => {
  const closeRecordScreens = useCloseRecordScreens();
  return useAction(async (services) => {
    const otherClient = await openOverlay((close) => (
      <ClientPickerSheet
        title="Merge with"
        excludedClientId={client.id}
        onSelect={close}
        onClose={() => close(null)}
      />
    ));
    const targetId = otherClient && (await chooseTargetId(client, otherClient));
    if (!targetId) return;
    const sourceId = targetId === client.id ? otherClient.id : client.id;
    await clientMergeApi.mergeClients(services, { sourceId, targetId });
    showToast("Clients merged");
    closeRecordScreens({ name: ROUTES.CLIENT_DETAIL, params: { clientId: targetId } });
  });
};

export default useMergeAction;
