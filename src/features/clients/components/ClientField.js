import { useState } from "react";
import { useController } from "react-hook-form";
import { PickerButton } from "../../../components/index.js";
import useClient from "../hooks/useClient.js";
import inferClientValues from "../lib/inferClientValues.js";
import ClientPickerSheet from "./ClientPickerSheet.js";
import NewClientSheet from "./NewClientSheet.js";

/** Its form value is a client id. `onSelect(client)` runs after it changes. */
const ClientField = ({ control, name, isDisabled, onSelect }) => {
  const { field, fieldState } = useController({ control, name });
  const { data: selectedClient } = useClient(field.value);
  const [sheet, setSheet] = useState(null);

  const closeSheet = () => setSheet(null);
  const selectClient = (client) => {
    closeSheet();
    field.onChange(client.id);
    onSelect?.(client);
  };

  return (
    <>
      <PickerButton
        label="Client"
        icon="person-outline"
        valueText={selectedClient?.name}
        errorMessage={fieldState.error?.message}
        isDisabled={isDisabled}
        onPress={() => setSheet({ type: "picker" })}
      />
      {sheet?.type === "picker" && (
        <ClientPickerSheet
          selectedClientId={field.value}
          onSelect={selectClient}
          onRequestCreate={(query) => setSheet({ type: "form", query })}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === "form" && (
        <NewClientSheet
          initialValues={inferClientValues(sheet.query)}
          onCreate={selectClient}
          onClose={closeSheet}
        />
      )}
    </>
  );
};

export default ClientField;
