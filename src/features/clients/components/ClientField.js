import { useState } from "react";
import { useController } from "react-hook-form";
import { confirmAction, PickerButton, useAction } from "../../../components/index.js";
import clientApi from "../api/clientApi.js";
import useClient from "../hooks/useClient.js";
import ClientPickerSheet from "./ClientPickerSheet.js";
import NewClientSheet from "./NewClientSheet.js";

/** The initial values of a client created from a search: `query` goes in the field that it fits. */
const inferClientValues = (query) => {
  const text = query.trim();
  if (/^\S+@\S+$/.test(text)) return { email: text };
  if (/^[\d\s().+-]{7,}$/.test(text)) return { phone: text };
  // A search field does not capitalize, so an all-lowercase query says nothing about letter case.
  if (text !== text.toLowerCase()) return { name: text };
  return { name: text.replace(/(?:^|\s)\p{Ll}/gu, (initial) => initial.toUpperCase()) };
};

const confirmUnarchive = ({ name }) =>
  confirmAction({
    title: `Unarchive ${name}?`,
    message: "They come back to your client list, with their history.",
    confirmLabel: "Unarchive",
  });

/**
 * Its form value is a client id. `onSelect(client)` runs after it changes. `emptyLabel` names the
 * value null, and makes it an option.
 */
const ClientField = ({ control, name, emptyLabel, isDisabled, onSelect }) => {
  const { field, fieldState } = useController({ control, name });
  const { data: selectedClient } = useClient(field.value);
  const [sheet, setSheet] = useState(null);

  const closeSheet = () => setSheet(null);
  const { run: selectClient } = useAction(async (services, client) => {
    if (client?.isArchived) {
      if (!(await confirmUnarchive(client))) return;
      await clientApi.setClientArchived(services, client.id, false);
    }
    closeSheet();
    field.onChange(client?.id ?? null);
    onSelect?.(client);
  });

  return (
    <>
      <PickerButton
        label="Client"
        icon="person-outline"
        valueText={selectedClient?.name}
        placeholder={emptyLabel}
        errorMessage={fieldState.error?.message}
        isDisabled={isDisabled}
        onPress={() => setSheet({ type: "picker" })}
      />
      {sheet?.type === "picker" && (
        <ClientPickerSheet
          selectedClientId={field.value}
          emptyLabel={emptyLabel}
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
