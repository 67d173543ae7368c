import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { confirmDiscard } from "../overlays/dialogs.js";

/**
 * Asks before the screen is removed by its back button, a swipe or Android's back button.
 * Navigation passes while `getIsSubmitting()` is true, so a save can leave the screen.
 */
const useDiscardGuard = (hasUnsavedChanges, getIsSubmitting) => {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (getIsSubmitting() || (await confirmDiscard())) navigation.dispatch(data.action);
  });
};

export default useDiscardGuard;
