import { useNavigation } from "@react-navigation/native";
import { Card, FormScreen, QueryBoundary, useValidatedForm } from "../../components/index.js";
import {
  buildClientFormValues,
  ClientBillingFields,
  ClientFormFields,
  clientFormSchema,
  submitClientEdit,
  submitNewClient,
  useClient,
} from "../../features/clients/index.js";
import ROUTES from "../../routes/routeNames.js";

const ClientForm = ({ client = {} }) => {
  const navigation = useNavigation();
  const form = useValidatedForm({
    schema: clientFormSchema,
    defaultValues: buildClientFormValues(client),
    onSubmit: async (services, values) => {
      if (client.id) {
        if (await submitClientEdit(services, client, values)) navigation.goBack();
      } else {
        const clientId = await submitNewClient(services, values, "Open that client");
        if (clientId) navigation.replace(ROUTES.CLIENT_DETAIL, { clientId });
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
      <Card gap={12}>
        <ClientBillingFields control={form.control} />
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
