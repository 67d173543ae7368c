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
  useDiscardGuard(form.isDirty, form.getIsSubmitting);

  return (
    <Screen
      hasStickyFooter
      footer={
        <>
          {summary}
          <FormButtons form={form} submitLabel={submitLabel} secondaryAction={secondaryAction} />
        </>
      }
      {...screenProps}
    >
      <ScreenScrollView hasInputs {...scrollViewProps}>
        {children}
      </ScreenScrollView>
    </Screen>
  );
};

export default FormScreen;
