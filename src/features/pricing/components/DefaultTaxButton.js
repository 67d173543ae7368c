import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { showToast, TextButton, useAction } from "../../../components/index.js";
import { percentageSchema } from "../../../helpers/validation.js";
import { profileApi, useProfile } from "../../profile/index.js";

/** Offers the form's `taxPct` as the profile's default, while the profile has none. */
const DefaultTaxButton = ({ control }) => {
  const { defaultTaxPct } = useProfile();
  const taxPct = percentageSchema.safeParse(useWatch({ control, name: "taxPct" })).data;
  const saveAction = useAction(async (services) => {
    await profileApi.updateProfile(services, { defaultTaxPct: taxPct });
    showToast(`New estimates and invoices start at ${taxPct}%`);
  });
  if (defaultTaxPct > 0 || !taxPct) return null;

  return (
    <TextButton
      label={`Use ${taxPct}% from now on`}
      icon="bookmark-outline"
      onPress={saveAction.run}
      style={styles.button}
    />
  );
};

export default DefaultTaxButton;

const styles = StyleSheet.create({ button: { alignSelf: "flex-start", marginVertical: -10 } });
