import { useNavigation } from "@react-navigation/native";
import { recoverExpenseDraft } from "../../features/expenses/index.js";
import { usePendingCaptureRecovery } from "../../features/media/index.js";
import { recoverPhotoCapture } from "../../features/photos/index.js";
import ROUTES from "../../routes/routeNames.js";

/** Returns the user to the record that was open when Android destroyed the app. */
const useCaptureRecovery = () => {
  const navigation = useNavigation();
  usePendingCaptureRecovery(async (services, capture) => {
    const { expenseDraft, expenseId, jobId, estimateId } = capture.target;
    if (expenseDraft) {
      const draft = await recoverExpenseDraft(services, capture);
      navigation.navigate(ROUTES.EXPENSE_FORM, { expenseId, draft });
    } else if (capture.assets.length > 0) {
      if (jobId) navigation.navigate(ROUTES.JOB_DETAIL, { jobId });
      else navigation.navigate(ROUTES.ESTIMATE_DETAIL, { estimateId });
      await recoverPhotoCapture(services, capture);
    }
  });
};

export default useCaptureRecovery;
