import { useWatch } from "react-hook-form";
import { AppText, useAction } from "../../../components/index.js";
import { clientApi, ClientField, useClient } from "../../clients/index.js";
import { useProfile } from "../../profile/index.js";
import { getDefaultPricing } from "../lib/clientDefaults.js";

/** The `clientId` field. Changing to or from a tax-exempt client resets the form's `taxPct`. */
const DocumentClientField = ({ form, isDisabled, onSelect }) => {
  const profile = useProfile();
  const { data: client } = useClient(useWatch({ control: form.control, name: "clientId" }));

  const selectAction = useAction(async (services, { id }) => {
    onSelect?.(id);
    const selectedClient = await clientApi.getClient(services, id);
    if (selectedClient.isTaxExempt === Boolean(client?.isTaxExempt)) return;
    form.setValue("taxPct", getDefaultPricing(profile, selectedClient).taxPct);
  });

  return (
    <>
      <ClientField
        control={form.control}
        name="clientId"
        isDisabled={isDisabled}
        onSelect={selectAction.run}
      />
      {client?.isTaxExempt ? (
        <AppText variant="secondary" color="textMuted">
          This client is tax-exempt.
        </AppText>
      ) : null}
    </>
  );
};

export default DocumentClientField;
