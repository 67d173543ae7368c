import { FormSheet, useValidatedForm } from "../../../components/index.js";
import clientApi from "../api/clientApi.js";
import { buildClientFormValues, clientSchema } from "../lib/clientSchema.js";
import ClientFormFields from "./ClientFormFields.js";
import { submitNewClient } from "./submitClient.js";

const NewClientSheet = ({ initialValues, onCreate, onClose }) => {
  const form = useValidatedForm({
    schema: clientSchema,
    defaultValues: buildClientFormValues(initialValues),
    onSubmit: async (services, values) => {
      const clientId = await submitNewClient(services, values, "Use that client");
      if (clientId) await onCreate(await clientApi.getClient(services, clientId));
    },
  });

  return (
    <FormSheet
      form={form}
      title="New client"
      icon="person-add"
      submitLabel="Save client"
      onClose={onClose}
    >
      <ClientFormFields control={form.control} />
    </FormSheet>
  );
};

export default NewClientSheet;
