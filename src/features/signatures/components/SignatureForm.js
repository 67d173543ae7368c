import { StyleSheet, View } from "react-native";
import {
  AppText,
  Card,
  FormScreen,
  TextField,
  useValidatedForm,
} from "../../../components/index.js";
import { signatureSchema } from "../lib/signatureSchema.js";
import SignatureField from "./SignatureField.js";

/**
 * The screen that the client holds. `children` states what is signed, and nothing else of the
 * business appears. `onSubmit(services, { signerName, strokes })` stores the signature.
 */
const SignatureForm = ({ title, statement, defaultSignerName, onSubmit, children }) => {
  const form = useValidatedForm({
    schema: signatureSchema,
    defaultValues: { signerName: defaultSignerName, strokes: [] },
    onSubmit,
  });

  return (
    <FormScreen
      form={form}
      title={title}
      backButton="close"
      submitLabel="Accept"
      scrollViewProps={{ bounces: false }}
      secondaryAction={{ label: "Clear", onPress: () => form.resetField("strokes") }}
    >
      <Card gap={12}>
        <View style={styles.summary}>
          {children}
          <AppText variant="secondary" color="textMuted" isCentered>
            {statement}
          </AppText>
        </View>
        <TextField
          control={form.control}
          name="signerName"
          label="Your name"
          type="name"
          enterKeyHint="done"
          selectTextOnFocus
        />
      </Card>
      <SignatureField form={form} name="strokes" />
    </FormScreen>
  );
};

export default SignatureForm;

const styles = StyleSheet.create({ summary: { alignItems: "center", gap: 2 } });
