import { useNavigation } from "@react-navigation/native";
import {
  Card,
  FormScreen,
  QueryBoundary,
  showDialog,
  useValidatedForm,
} from "../../components/index.js";
import {
  buildClientFormValues,
  clientApi,
  ClientFormFields,
  clientSchema,
  useClient,
} from "../../features/clients/index.js";
import { clientAddressApi } from "../../features/recurrence/index.js";
import ROUTES from "../../navigators/routeNames.js";

/** Asks whether a new address applies to upcoming jobs, then saves. Resolves to false when cancelled. */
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

const ClientForm = ({ client = {} }) => {
  const navigation = useNavigation();
  const form = useValidatedForm({
    schema: clientSchema,
    defaultValues: buildClientFormValues(client),
    onSubmit: async (services, values) => {
      if (client.id) {
        if (await submitClientEdit(services, client, values)) navigation.goBack();
      } else {
        const clientId = await clientApi.createClient(services, values);
        navigation.replace(ROUTES.CLIENT_DETAIL, { clientId });
      }
    },
  });

  return (
    <FormScreen
      form={form}
      title={client.id ? "Edit client" : "New client"}

      submitLabel="Save client"
    >
      <Card gap={12}>
        <ClientFormFields control={form.control} />
      </Card>
    </FormScreen>
  );
};

const ClientFormScreen = ({ route }) => {
  const clientId = route.params?.clientId;
  const clientQuery = useClient(clientId);
  if (!clientId) return <ClientForm />;
  return (
    <QueryBoundary query={clientQuery} screenTitle="Edit client">
      {(client) => <ClientForm client={client} />}
    </QueryBoundary>
  );
};

export default ClientFormScreen;
