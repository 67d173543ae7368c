import { confirmAction, showDialog } from "../../../components/index.js";
import { joinWithAnd, toSingleLine } from "../../../helpers/text.js";
import clientApi from "../api/clientApi.js";

const describeDuplicate = ({ client, isSame, field }) => {
  const fields = joinWithAnd([isSame && "name", field].filter(Boolean));
  const name = client.isArchived ? `${client.name}, who is archived,` : client.name;
  return [
    `${name} has the same ${fields}.`,
    client.phone,
    client.email,
    toSingleLine(client.address),
  ]
    .filter(Boolean)
    .join("\n");
};

/**
 * Asks before creating a duplicate. Resolves to the id of the new client, or of the existing one
 * that the user chose with `existingLabel`, or to null.
 */
export const submitNewClient = async (services, values, existingLabel) => {
  const duplicate = await clientApi.findDuplicate(services, values);
  const choice = duplicate
    ? await showDialog({
        title: "Already a client?",
        message: describeDuplicate(duplicate),
        choices: [
          { value: "existing", label: existingLabel },
          { value: "new", label: "Save as a new client", variant: "tinted" },
        ],
      })
    : "new";
  if (choice === "new") return clientApi.createClient(services, values);
  return choice && duplicate.client.id;
};

/** Asks when the edit makes `client` a duplicate that it was not. Resolves to whether it is saved. */
export const submitClientEdit = async (services, client, values) => {
  const duplicate = await clientApi.findDuplicate(services, { ...values, id: client.id });
  const isNewDuplicate =
    duplicate &&
    duplicate.client.id !== (await clientApi.findDuplicate(services, client))?.client.id;
  const isConfirmed =
    !isNewDuplicate ||
    (await confirmAction({
      title: "Already a client?",
      message: `${describeDuplicate(duplicate)}\nYou can merge the two from the client's menu.`,
      confirmLabel: "Save anyway",
    }));
  if (isConfirmed) await clientApi.updateClient(services, client.id, values);
  return isConfirmed;
};
