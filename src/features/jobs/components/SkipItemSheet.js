import { StyleSheet, View } from "react-native";
import { Chip, FormSheet, TextField, useValidatedForm } from "../../../components/index.js";
import checklistApi from "../api/checklistApi.js";
import { skipSchema } from "../lib/checklistRules.js";

const SUGGESTED_REASONS = ["No access", "Client asked to skip it", "Weather", "Out of supplies"];

const SkipItemSheet = ({ item, onClose }) => {
  const form = useValidatedForm({
    schema: skipSchema,
    defaultValues: { skipReason: item.skipReason ?? "" },
    onSubmit: async (services, values) => {
      await checklistApi.skipItem(services, item.id, values);
      onClose();
    },
  });

  return (
    <FormSheet
      form={form}
      title="Couldn't do"
      subtitle={item.text}
      icon="remove-circle"
      submitLabel="Save reason"
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="skipReason"
        label="Reason"
        hint="Printed with this item in the report."
        placeholder="Gate locked"
        enterKeyHint="done"
        onSubmitEditing={form.submit}
      />
      <View style={styles.chips}>
        {SUGGESTED_REASONS.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            onPress={() => form.setValue("skipReason", reason, { shouldValidate: true })}
          />
        ))}
      </View>
    </FormSheet>
  );
};

export default SkipItemSheet;

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", columnGap: 8 },
});
