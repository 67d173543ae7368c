import { SwitchField } from "../../../components/index.js";
import { useProfile } from "../../profile/index.js";
import { BUSINESS_FIELDS, CLIENT_FIELDS } from "../../pricing/api/parties.js";

const hasChanges = (fields, storedValues, values) =>
  fields.some((field) => (storedValues[field] ?? null) !== values[field]);

/** The `isUpdatingParties` field, shown when the details that an invoice was issued with have changed. */
const UpdatePartiesField = ({ control, invoice: { parties, client, logoFile } }) => {
  const profile = useProfile();
  const changedParts = [
    hasChanges(CLIENT_FIELDS, parties.client, client) && "the client's details",
    (hasChanges(BUSINESS_FIELDS, parties.business, profile) || logoFile !== profile.logoFile) &&
      "your details or terms",
  ].filter(Boolean);
  if (changedParts.length === 0) return null;

  return (
    <SwitchField
      control={control}
      name="isUpdatingParties"
      label="Use the current details"
      hint={`Since it was issued, ${changedParts.join(" and ")} have changed.`}
    />
  );
};

export default UpdatePartiesField;
