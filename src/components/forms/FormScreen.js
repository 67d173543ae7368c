import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Footer from "../layout/Footer.js";
import Screen from "../layout/Screen.js";
import ScreenScrollView from "../layout/ScreenScrollView.js";
import FormButtons from "./FormButtons.js";
import useDiscardGuard from "./useDiscardGuard.js";

/**
 * A full-screen form over the result of useValidatedForm. Its footer, `summary` and the submit
 * button, stays above the keyboard. Navigate away inside the form's `onSubmit`.
 */
const FormScreen = ({
  form,
  submitLabel,
  secondaryAction,
  summary,
  scrollViewProps,
  children,
  ...screenProps
}) => {
  const insets = useSafeAreaInsets();
  useDiscardGuard(form.isDirty, form.getIsSubmitting);

  return (
    <Screen hasBottomInset={false} {...screenProps}>
      <ScreenScrollView {...scrollViewProps}>{children}</ScreenScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <Footer>
          {summary}
          <FormButtons form={form} submitLabel={submitLabel} secondaryAction={secondaryAction} />
        </Footer>
      </KeyboardStickyView>
    </Screen>
  );
};

export default FormScreen;
