import { showDialog } from "../../../components/index.js";
import { clientApi } from "../../clients/index.js";
import clientAddressApi from "../api/clientAddressApi.js";

/**
 * Asks whether a new address applies to upcoming jobs, then saves.
 * Resolves to false when cancelled.
 */
const submitClientEdit = async (services, client, values) => {
  const hasStaleBookings =
    values.address !== client.address &&
    (await clientAddressApi.getIsAddressBooked(services, client.id));
  const scope = hasStaleBookings
    ? await showDialog({
        title: "Change their upcoming visits too?",
        message: `They are booked at ${client.address}. Past visits stay as they are.`,
        choices: [
          { value: "bookings", label: "Change upcoming visits" },
          { value: "client", label: "Only the client", variant: "tinted" },
        ],
      })
    : "client";
  if (scope === "bookings")
    await clientAddressApi.updateClientAndBookings(services, client.id, values);
  if (scope === "client") await clientApi.updateClient(services, client.id, values);
  return scope !== null;
};

export default submitClientEdit;
