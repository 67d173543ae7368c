import { zodResolver } from "@hookform/resolvers/zod";
import { useRef } from "react";
import { useForm } from "react-hook-form";
import showToast, { hideToast } from "../feedback/showToast.js";
import useAction from "../feedback/useAction.js";
import { waitForFieldTask } from "./fieldTasks.js";

/**
 * react-hook-form with a zod `schema`. `submit()` validates, then awaits
 * `onSubmit(services, values)`. An AppError with a `field` is shown at that field, any other
 * failure as a toast, and the typed values stay.
 */
const useValidatedForm = ({ schema, defaultValues, onSubmit }) => {
  const form = useForm({ resolver: zodResolver(schema), defaultValues });
  const isSubmittingRef = useRef(false);

  const submitValues = async (services, values) => {
    hideToast();
    isSubmittingRef.current = true;
    try {
      await onSubmit(services, values);
    } catch (error) {
      if (!error.field || !Object.hasOwn(form.getValues(), error.field.split(".")[0])) throw error;
      form.setError(error.field, { message: error.userMessage }, { shouldFocus: true });
    } finally {
      isSubmittingRef.current = false;
    }
  };

  // An invalid picker cannot take focus, and may be scrolled out of view.
  const announceErrors = () => showToast("Not saved yet. Check the fields marked in red.", "error");

  const submitAction = useAction(async (services) => {
    await waitForFieldTask(form.control);
    await form.handleSubmit((values) => submitValues(services, values), announceErrors)();
  });

  return {
    ...form,
    submit: submitAction.run,
    // A getter, so that a form that never reads it does not render when it is submitted.
    get isPending() {
      return submitAction.isPending;
    },
    isDirty: form.formState.isDirty,
    /** Current inside `onSubmit`, before the render that updates `isPending`. */
    getIsSubmitting: () => isSubmittingRef.current,
  };
};

export default useValidatedForm;
