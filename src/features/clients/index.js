export { default as clientApi } from "./api/clientApi.js";
export { default as ClientCard } from "./components/ClientCard.js";
export { default as ClientContactCard } from "./components/ClientContactCard.js";
export { default as ClientField } from "./components/ClientField.js";
export { default as ClientFormFields } from "./components/ClientFormFields.js";
export { default as ClientStatusRow } from "./components/ClientStatusRow.js";
export { default as useClient } from "./hooks/useClient.js";
export { buildClientFormValues, clientSchema } from "./lib/clientSchema.js";
export { default as describeClientDeletion } from "./lib/describeClientDeletion.js";
