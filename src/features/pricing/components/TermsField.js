import { useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { TextButton, TextField } from "../../../components/index.js";
import { useProfile } from "../../profile/index.js";

/** The `terms` field. While it is null, the document has the profile's default terms. */
const TermsField = ({ form }) => {
  const { defaultTerms } = useProfile();
  if (useWatch({ control: form.control, name: "terms" }) === null) {
    return (
      <TextButton
        label={defaultTerms ? "Change the usual terms" : "Add terms"}
        icon={defaultTerms ? "create-outline" : "add"}
        onPress={() => form.setValue("terms", defaultTerms ?? "")}
        style={styles.button}
      />
    );
  }
  return (
    <TextField
      control={form.control}
      name="terms"
      label="Terms"
      type="multiline"
      placeholder={defaultTerms ?? "Optional"}
      hint="For this document only. Your usual terms are in Invoice settings."
    />
  );
};

export default TermsField;

const styles = StyleSheet.create({ button: { alignSelf: "flex-start", marginVertical: -10 } });
