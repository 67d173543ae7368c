import { StyleSheet, View } from "react-native";
import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  AppText,
  Button,
  Card,
  Footer,
  Row,
  Screen,
  ScreenScrollView,
  TextField,
  useDiscardGuard,
  useValidatedForm,
} from "../../../components/index.js";
import { signatureSchema } from "../lib/signatureSchema.js";
import SignatureField from "./SignatureField.js";

/**
 * The screen that the client holds. `children` states what is signed, and nothing else of the
 * business appears. `onSubmit(services, { signerName, strokes })` stores the signature.
 */
const SignatureForm = ({ title, statement, defaultSignerName, onSubmit, children }) => {
  const insets = useSafeAreaInsets();
  const form = useValidatedForm({
    schema: signatureSchema,
    defaultValues: { signerName: defaultSignerName, strokes: [] },
    onSubmit,
  });
  useDiscardGuard(form.isDirty, form.getIsSubmitting);

  return (
    <Screen title={title} backButton="close" hasBottomInset={false}>
      <ScreenScrollView bounces={false}>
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
      </ScreenScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer>
          <Row>
            <Button
              label="Clear"
              variant="secondary"
              onPress={() => form.resetField("strokes")}
              style={styles.clear}
            />
            <Button
              label="Accept"
              isPending={form.isPending}
              onPress={form.submit}
              style={styles.accept}
            />
          </Row>
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
};

export default SignatureForm;

const styles = StyleSheet.create({
  summary: { alignItems: "center", gap: 2 },
  clear: { flex: 1 },
  accept: { flex: 2 },
});
